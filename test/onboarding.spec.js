import { finishOnboarding } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';

test('acceptance check 1: first member sign-in', async ({ gym, openApp }) => {
    const member = await gym.createUser('member');
    const app = await openApp(member);

    await app.fillFields({ 'Full name': 'Tom Okafor', Phone: '07700900102' });
    await finishOnboarding(app, '1958-04-12');

    await expect(app.getText('No active membership')).toBeVisible();
    expect((await member.get('/users/me')).body).toMatchObject({
        onboarded: true,
        name: 'Tom Okafor',
        dob: '1958-04-12',
        phone: '+447700900102',
    });
});
