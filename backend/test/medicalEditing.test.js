import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { postRecord, postRecordVersion } from './support/medicalRequests.js';
import { SMALL_JPEG } from './support/photoFiles.js';
import {
    countOutcomes,
    expectFields,
    expectInvalidField,
    readItemValues,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

let physio;
let member;
let record;

const retractRecord = () =>
    expectSuccess(physio.post(`/medical/${record.id}/retract`, { reason: 'Meant for Tom' }));

beforeEach(async () => {
    physio = await gym.createUser('physio');
    member = await gym.createUser('member');
    record = await expectSuccess(
        postRecord(physio, member, { weightKg: 80, photos: [SMALL_JPEG, SMALL_JPEG] }),
    );
});

test('an edit keeps the earlier version, with who saved each and when', async () => {
    const doctor = await gym.createUser('doctor');
    gym.clock.setTime('2027-03-02T09:00:00Z');

    await expectSuccess(postRecordVersion(doctor, record, { note: 'Hip pain' }));

    const { items } = await expectSuccess(physio.get(`/medical/${record.id}/versions`));
    assert.deepEqual(
        items.map(({ note, editorName, editedAt }) => [note, editorName, editedAt]),
        [
            ['Hip pain', doctor.name, '2027-03-02T09:00:00.000Z'],
            ['Knee pain', physio.name, '2027-03-01T08:00:00.000Z'],
        ],
    );
});

test('an edit keeps the fields and photos that it leaves out', async () => {
    await expectFields(postRecordVersion(physio, record, { note: 'Hip pain' }), {
        weightKg: 80,
        photoUrls: record.photoUrls,
    });
});

test('an edit can remove the weight and every photo', async () => {
    await expectFields(postRecordVersion(physio, record, { weightKg: '', keptPhotoUrls: '' }), {
        weightKg: null,
        photoUrls: [],
    });
});

test('a removed photo stays readable by clinicians only', async () => {
    const [keptUrl, removedUrl] = record.photoUrls;

    await expectSuccess(postRecordVersion(physio, record, { keptPhotoUrls: keptUrl }));

    await expectSuccess(physio.get(removedUrl));
    await expectError(member.get(removedUrl), 404, 'NOT_FOUND');
});

test('kept and new photos together cannot exceed five', async () => {
    await expectInvalidField(
        postRecordVersion(physio, record, { photos: Array(4).fill(SMALL_JPEG) }),
        'photos',
    );
});

test('of two concurrent edits, one is refused as stale', async () => {
    const outcomes = await countOutcomes(
        startConcurrently(2, index => postRecordVersion(physio, record, { note: `Edit ${index}` })),
    );

    assert.deepEqual(outcomes, { 201: 1, STALE_EDIT: 1 });
});

test("a retracted record leaves the member's list, chart and photos", async () => {
    await retractRecord();

    await expectFields(member.get('/medical'), { items: [] });
    await expectFields(member.get('/medical/weights'), { items: [], recordCount: 0 });
    await expectError(member.get(record.photoUrls[0]), 404, 'NOT_FOUND');
});

test("a retraction's reason is shown to clinicians and not to the member", async () => {
    await retractRecord();

    assert.deepEqual(
        await readItemValues(physio.get('/medical/access-log', { memberId: member.id }), 'reason'),
        ['Meant for Tom', null],
    );
    assert.deepEqual(await readItemValues(member.get('/medical/access-log'), 'reason'), [
        null,
        null,
    ]);
});
