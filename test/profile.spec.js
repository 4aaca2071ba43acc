import { createPhoneJpeg, readImageMetadata } from '../backend/test/support/photoFiles.js';
import { expect, test } from './support/fixtures.js';

test('a phone photo becomes an upright profile photo of 1600 px', async ({ gym, openApp }) => {
    const member = await gym.createMember();
    const app = await openApp(member);

    await app.tapTab('Profile');
    await app.tapButton('Add a photo');
    await app.choosePhotos([await createPhoneJpeg()]);

    await expect(app.page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
    const { photoUrl } = (await member.get('/users/me')).body;
    expect(await readImageMetadata((await member.get(photoUrl)).body)).toMatchObject({
        width: 1200,
        height: 1600,
    });
});

test('a birthday saved on phones in Tonga and Los Angeles does not shift', async ({
    gym,
    openApp,
}) => {
    const member = await gym.createMember();

    for (const timezoneId of ['Pacific/Tongatapu', 'America/Los_Angeles']) {
        const app = await openApp(member, { timezoneId });
        await app.tapTab('Profile');
        await app.tapButton('Edit details');
        await app.tapButton('Date of birth: 1 Jan 1990');
        await app.tapButton('OK');
        await app.tapButton('Save');
        await expect(app.getText('Born 1 Jan 1990')).toBeVisible();
    }

    expect((await member.get('/users/me')).body.dob).toBe('1990-01-01');
});

test('a member changes their e-mail with a code sent to the new address', async ({
    gym,
    openApp,
}) => {
    const member = await gym.createMember();
    const app = await openApp(member);

    await app.tapTab('Profile');
    await app.tapButton('Change e-mail');
    await app.fillFields({ 'New e-mail': 'new@example.com', 'Current password': member.password });
    await app.tapButton('Send code');
    await expect(app.getField('8-digit code')).toBeVisible();
    await app.fillFields({ '8-digit code': await gym.readLatestCode('new@example.com') });
    await app.tapButton('Confirm e-mail');

    await expect(app.getText('new@example.com')).toBeVisible();
});
