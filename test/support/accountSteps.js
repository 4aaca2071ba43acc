import { expect, expectAccessible } from './fixtures.js';

/** From the Request code screen: reads the code from the inbox, sets the password and signs in. */
export const setPasswordFromMail = async (app, gym, { email, password }) => {
    await app.fillFields({ 'E-mail': email });
    await app.tapButton('Send code');
    await expect(app.getField('8-digit code')).toBeVisible();
    await app.fillFields({
        '8-digit code': await gym.readLatestCode(email),
        'New password': password,
    });
    await app.tapButton('Set password');
};

export const finishOnboarding = async (app, dob) => {
    await app.pickValues({ 'Date of birth': dob });
    await expectAccessible(app);
    await app.tapButton('Continue');
    await app.tapButton('Skip for now');
    await expect(app.getButton('Finish')).toBeDisabled();
    await app.page.getByRole('checkbox', { name: 'I accept the health declaration' }).click();
    await app.tapButton('Finish');
};
