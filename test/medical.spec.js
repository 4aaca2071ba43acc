import { postRecord } from '../backend/test/support/medicalRequests.js';
import { SMALL_JPEG, createPhoneJpeg } from '../backend/test/support/photoFiles.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const openMedicalTab = async (app, member) => {
    await app.tapTab('Clients');
    await app.fillFields({ 'Name, phone or number': member.memberNo });
    await app.tapButton(new RegExp(member.name));
    await app.tapTab('Medical');
};

test('acceptance check 11: medical record', async ({ gym, openApp }) => {
    const physio = await gym.createUser('physio');
    const member = await gym.createMember({ name: 'Inés Díaz' });
    await postRecord(physio, member, { date: '2027-02-01', weightKg: 84 });
    const memberApp = await openApp(member);
    await memberApp.tapTab('Profile');
    const physioApp = await openApp(physio);

    await openMedicalTab(physioApp, member);
    await physioApp.tapButton('New record');
    await physioApp.fillFields({ Note: 'Full range of motion', 'Weight in kg': '82.5' });
    await physioApp.tapButton('Add a photo');
    await physioApp.choosePhotos([await createPhoneJpeg(), SMALL_JPEG]);
    await expect(physioApp.getButton('Remove photo 2')).toBeVisible();
    await expectAccessible(physioApp);
    await physioApp.tapButton('Save');

    await expect(physioApp.getButton('Photo 2 of 2').locator('img')).toBeAttached();
    await expect(
        memberApp.getField('Weight chart with 2 points, most recently 82.5 kg'),
    ).toBeVisible();
});

test('a physio removes a photo, and the earlier version still opens it', async ({
    gym,
    openApp,
}) => {
    const physio = await gym.createUser('physio');
    const member = await gym.createMember();
    await postRecord(physio, member, { photos: [SMALL_JPEG, SMALL_JPEG] });
    const app = await openApp(physio);
    await openMedicalTab(app, member);

    await app.tapButton('Edit');
    await app.tapButton('Remove photo 2');
    await app.tapDialogButton('Remove photo');
    await app.tapButton('Save');
    await expect(app.getButton('Photo 1 of 1')).toBeVisible();
    await app.tapButton('Versions');
    await app.tapButton('Photo 2 of 2');

    await expect(app.page.getByRole('dialog').getByAltText('Photo 2 of 2')).toBeAttached();
});
