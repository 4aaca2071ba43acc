import { runEntry } from '../backend/test/support/entryProcess.js';
import { finishOnboarding, setPasswordFromMail } from './support/accountSteps.js';
import { openConfirmSheet } from './support/navigationSteps.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const PASSWORD = 'swing clean press';

const addTrainerWithHours = async app => {
    await app.tapButton('Add a trainer or clinician');
    await app.fillFields({
        'Full name': 'Theo Marsh',
        Phone: '07700900301',
        'E-mail': 'theo@example.com',
    });
    await app.tapButton('Save');
    await app.tapButton('Weekly hours');
    await app.tapButton(/Wednesday/);
    await app.tapButton('Add hours');
    await expectAccessible(app);
    await app.tapButton('Save');
    await expect(app.getButton('Edit details and role')).toBeVisible();
};

const addMemberWithCredits = async app => {
    await app.tapTab('Clients');
    await app.tapButton('New member');
    await app.fillFields({
        'Full name': 'Mia Chen',
        Phone: '07700900302',
        'E-mail': 'mia@example.com',
    });
    await app.tapButton('Save');
    await app.tapButton('Add membership');
    await app.fillFields({ Plan: 'Monthly' });
    await app.tapButton('Save');
    await app.tapButton('Add credits');
    await app.fillFields({ 'Number of credits': '8' });
    await app.tapButton('Save');
    await expect(app.getText('8 credits')).toBeVisible();
};

test('an empty gym is set up through the screens and takes its first booking', async ({
    gym,
    openApp,
}) => {
    const acceptInvitation = async email => {
        expect((await gym.readMail(email))[0].text).toContain('First time here?');
        const app = await openApp();
        await app.tapButton('First time here?');
        await setPasswordFromMail(app, gym, { email, password: PASSWORD });
        return app;
    };
    await gym.deleteAllRows();
    const staffOptions =
        '--email owner@example.com --name Owner --timezone Europe/London --country GB';
    await runEntry(['console.js', 'create-staff', ...staffOptions.split(' ')], {
        environment: gym.environment,
        stdin: PASSWORD,
    });

    const staffApp = await openApp({ email: 'owner@example.com', password: PASSWORD });
    await addTrainerWithHours(staffApp);
    await addMemberWithCredits(staffApp);
    await staffApp.tapTab('Today');
    await staffApp.tapButton('Back');
    await expect(staffApp.getText('Set up your gym')).toBeHidden();

    const memberApp = await acceptInvitation('mia@example.com');
    await finishOnboarding(memberApp, '1992-07-01');
    await openConfirmSheet(memberApp, { name: 'Theo Marsh' });
    await memberApp.tapButton('Confirm booking');
    await memberApp.tapButton('Done');
    await memberApp.tapTab('Sessions');
    await expect(memberApp.getText('Tentative')).toBeVisible();

    const trainerApp = await acceptInvitation('theo@example.com');
    await trainerApp.tapButton(/Needs action/);
    await trainerApp.tapButton('Confirm');

    await expect(memberApp.getText('Confirmed')).toBeVisible();
});

test('a form scrolls to a time field that the server refuses', async ({ gym, openApp }) => {
    const app = await openApp(gym.staff, { viewport: { width: 320, height: 400 } });
    await app.tapTab('Profile');
    for (const name of ['Admin', 'Group windows', 'New group window']) {
        await app.tapButton(name);
    }
    await app.pickValues({ From: '06:00' });
    await app.fillFields({ Title: 'Yoga', Places: '12' });

    await app.tapButton('Save');

    await expect(app.getText('Choose a time in the future.')).toBeInViewport();
});
