import { setPasswordFromMail } from './support/accountSteps.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('a member resets their password with a code from a real e-mail', async ({ gym, openApp }) => {
    const { email } = await gym.createMember();
    const password = 'swing clean press';
    const app = await openApp();

    await expectAccessible(app);
    await app.tapButton('Forgot password?');
    await setPasswordFromMail(app, gym, { email, password });

    await expect(app.getTab('Book')).toBeVisible();
    expect((await gym.anonymous.post('/auth/sign-in', { email, password })).status).toBe(200);
});

test('a member stays signed in after the access token expires', async ({ gym, openApp }) => {
    const trainer = await gym.createProvider();
    const app = await openApp(await gym.createMember());
    await app.tapTab('Book');
    await expect(app.getText(trainer.name)).toBeVisible();

    gym.clock.setTime('2027-03-01T08:20:00Z');
    await app.tapButton(new RegExp(trainer.name));

    await expect(app.getButton('09:00')).toBeVisible();
});
