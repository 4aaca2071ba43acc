import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';
import { openAdminScreen } from './support/navigationSteps.js';

const openPersonalData = async app => {
    await app.tapTab('Profile');
    await app.tapButton('Your data');
};

test('a member saves a copy of their data', async ({ gym, openApp }) => {
    const member = await gym.createMember();
    const app = await openApp(member);
    await openPersonalData(app);

    const downloadPromise = app.page.waitForEvent('download');
    await app.tapButton('Save a copy');

    const copy = JSON.parse(await readFile(await (await downloadPromise).path()));
    expect(copy.profile.email).toBe(member.email);
});

test('general Staff carry out a deletion request, which signs the member out', async ({
    gym,
    openApp,
}) => {
    const member = await gym.createMember();
    const memberApp = await openApp(member);
    await openPersonalData(memberApp);
    await memberApp.tapButton('Ask to delete my account');
    await memberApp.tapDialogButton('Send request');
    const staffApp = await openApp(gym.staff);

    await openAdminScreen(staffApp, 'Deletion requests');
    await staffApp.tapButton(new RegExp(member.name));
    await expect(staffApp.getText('Clinical records are kept')).toBeVisible();
    await staffApp.tapButton('Delete account');
    await staffApp.tapDialogButton('Delete account');

    await expect(staffApp.getText('No requests')).toBeVisible();
    await expect(memberApp.getButton('Sign in')).toBeVisible();
});
