import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { dumpTables } from './support/databaseDump.js';
import { postRecord } from './support/medicalRequests.js';
import { SMALL_JPEG, createPhoneJpeg, readImageMetadata } from './support/photoFiles.js';
import {
    assertFields,
    expectFields,
    expectInvalidField,
    readItemValues,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

let physio;
let member;

beforeEach(async () => {
    physio = await gym.createUser('physio');
    member = await gym.createUser('member');
});

test("a record defaults to today and appears in the member's list", async () => {
    await expectSuccess(postRecord(physio, member, { note: 'Line 1\nLine 2', weightKg: 82.5 }));

    const { items } = await expectSuccess(member.get('/medical'));

    assertFields(items[0], {
        date: '2027-03-01',
        note: 'Line 1\nLine 2',
        weightKg: 82.5,
        authorId: physio.id,
        photoUrls: [],
    });
});

for (const [text, expectedWeight] of [
    ['82,5', 82.5],
    [' 82.5 kg', 82.5],
    ['20', 20],
    ['300', 300],
    ['', null],
]) {
    test(`the weight "${text}" is stored as ${expectedWeight}`, async () => {
        await expectFields(postRecord(physio, member, { weightKg: text }), {
            weightKg: expectedWeight,
        });
    });
}

const INVALID_FIELDS = [
    ['weightKg', '19.99'],
    ['weightKg', '300,1'],
    ['weightKg', '82,500'],
    ['weightKg', '180 lb'],
    ['date', '2027-03-02'],
    ['note', ' '],
    ['note', 'x'.repeat(20001)],
];
for (const [field, value] of INVALID_FIELDS) {
    test(`${field} "${value.slice(0, 10)}" is refused`, async () => {
        await expectInvalidField(postRecord(physio, member, { [field]: value }), field);
    });
}

test('five photos are accepted and six are refused', async () => {
    const { photoUrls } = await expectSuccess(
        postRecord(physio, member, { photos: Array(5).fill(SMALL_JPEG) }),
    );

    assert.equal(photoUrls.length, 5);
    await expectInvalidField(
        postRecord(physio, member, { photos: Array(6).fill(SMALL_JPEG) }),
        'photos',
    );
});

test('a photo is stored upright with no metadata', async () => {
    const { photoUrls } = await expectSuccess(
        postRecord(physio, member, { photos: await createPhoneJpeg() }),
    );

    const metadata = await readImageMetadata(await expectSuccess(member.get(photoUrls[0])));

    assertFields(metadata, { width: 1200, height: 1600, exif: undefined });
});

test('one undecodable photo leaves no half-saved record', async () => {
    const rowsBefore = await dumpTables(gym.db);

    await expectInvalidField(
        postRecord(physio, member, { photos: [SMALL_JPEG, Buffer.from('text')] }),
        'photos',
    );

    assert.deepEqual(await dumpTables(gym.db), rowsBefore);
});

test('concurrent retries save one record and one set of photos', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };

    await Promise.all(
        startConcurrently(4, () =>
            expectSuccess(postRecord(physio, member, { photos: SMALL_JPEG }, headers)),
        ),
    );

    const { medical_records: records, photos } = await dumpTables(gym.db);
    assert.deepEqual([records.length, photos.length], [1, 1]);
});

test('records are listed newest first and weights oldest first', async () => {
    for (const [date, weightKg] of [
        ['2027-02-01', 81],
        ['2027-02-20', ''],
        ['2027-01-10', 83],
    ]) {
        await expectSuccess(postRecord(physio, member, { date, weightKg }));
    }

    assert.deepEqual(await readItemValues(member.get('/medical'), 'date'), [
        '2027-02-20',
        '2027-02-01',
        '2027-01-10',
    ]);
    assert.deepEqual(await readItemValues(member.get('/medical/weights'), 'weightKg'), [83, 81]);
});
