import { expect, expectAccessible, test } from './support/fixtures.js';

test('acceptance check 1: first member sign-in', async ({ gym, openApp }) => {
    const member = await gym.createUser('member');
    const app = await openApp(member);

    await app.fillFields({ 'Full name': 'Tom Okafor', Phone: '07700900102' });
    await app.pickValues({ 'Date of birth': '1958-04-12' });
    await expectAccessible(app);
    await app.tapButton('Continue');
    await app.tapButton('Skip for now');
    await expect(app.getButton('Finish')).toBeDisabled();
    await app.page.getByRole('checkbox', { name: 'I accept the health declaration' }).click();
    await app.tapButton('Finish');

    await expect(app.getText('No active membership')).toBeVisible();
    expect((await member.get('/users/me')).body).toMatchObject({
        onboarded: true,
        name: 'Tom Okafor',
        dob: '1958-04-12',
        phone: '+447700900102',
    });
});
