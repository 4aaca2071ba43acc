import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { dumpTables } from './support/databaseDump.js';
import {
    SMALL_JPEG,
    createFormData,
    createImage,
    createPhoneJpeg,
    readImageMetadata,
} from './support/photoFiles.js';
import { assertFields, expectFields, expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const uploadPhoto = (user, photo, fileName) =>
    user.put('/users/me/photo', createFormData({ photo }, fileName));

test('a rotated phone photo is stored upright at 1200×1600 with no metadata', async () => {
    const { photoUrl } = await expectSuccess(uploadPhoto(gym.staff, await createPhoneJpeg()));

    const metadata = await readImageMetadata(await expectSuccess(gym.staff.get(photoUrl)));

    assertFields(metadata, { width: 1200, height: 1600, exif: undefined, orientation: undefined });
});

test('size=small is at most 320 px', async () => {
    const { photoUrl } = await expectSuccess(
        uploadPhoto(gym.staff, await createImage(800, 400).png().toBuffer()),
    );

    const bytes = await expectSuccess(gym.staff.get(photoUrl, { size: 'small' }));

    assertFields(await readImageMetadata(bytes), { format: 'jpeg', width: 320, height: 160 });
});

test('JPEG bytes named a.heic are accepted', async () => {
    assert.equal((await uploadPhoto(gym.staff, SMALL_JPEG, 'a.heic')).status, 200);
});

const UNDECODABLE_FILES = {
    text: Buffer.from('not an image'),
    'an empty file': Buffer.alloc(0),
    'a truncated JPEG': (await createPhoneJpeg()).subarray(0, 9000),
    SVG: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
};

for (const [name, bytes] of Object.entries(UNDECODABLE_FILES)) {
    test(`${name} is refused and the previous photo is kept`, async () => {
        const { photoUrl } = await expectSuccess(uploadPhoto(gym.staff, SMALL_JPEG));

        await expectInvalidField(uploadPhoto(gym.staff, bytes), 'photo');

        await expectFields(gym.staff.get('/users/me'), { photoUrl });
    });
}

test('a file over 25 MiB is refused', async () => {
    await expectError(uploadPhoto(gym.staff, Buffer.alloc(25 * 1024 * 1024 + 1)), 413, 'TOO_LARGE');
});

test('an image over 120 megapixels is refused', async () => {
    const hugeJpeg = await createImage(11000, 11000).jpeg({ optimiseCoding: false }).toBuffer();

    await expectError(uploadPhoto(gym.staff, hugeJpeg), 413, 'TOO_LARGE');
});

test("a member's photo is served only to those who can see the member", async () => {
    const [member, ownTrainer] = [await gym.createMember(), await gym.createProvider()];
    await gym.bookSlot(member, ownTrainer);
    const { photoUrl } = await expectSuccess(uploadPhoto(member, SMALL_JPEG));
    const callers = [
        member,
        ownTrainer,
        gym.staff,
        await gym.createMember(),
        await gym.createProvider(),
        gym.anonymous,
    ];

    const responses = await Promise.all(callers.map(caller => caller.get(photoUrl)));

    assert.deepEqual(
        responses.map(response => response.status),
        [200, 200, 200, 403, 403, 401],
    );
});

test('a replaced or removed photo is deleted', async () => {
    await expectSuccess(uploadPhoto(gym.staff, SMALL_JPEG));
    await expectSuccess(uploadPhoto(gym.staff, SMALL_JPEG));

    await expectFields(gym.staff.delete('/users/me/photo'), { photoUrl: null });

    assert.equal((await dumpTables(gym.db)).photos, undefined);
});
