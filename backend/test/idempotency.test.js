import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { dumpTables } from './support/databaseDump.js';
import {
    countOutcomes,
    expectFields,
    expectInvalidField,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

const INTERVAL = { start: '2027-03-03T10:00:00Z', end: '2027-03-03T11:00:00Z' };
const HEADERS = { 'Idempotency-Key': randomUUID() };
let trainer;
let member;

const BODY_FACTORIES_BY_PATH = {
    '/users': () => ({
        role: 'member',
        name: 'Ana',
        phone: '07700 900123',
        email: 'ana@example.com',
    }),
    '/memberships': () => ({
        memberId: member.id,
        planName: 'Annual',
        startDate: '2028-01-01',
        endDate: '2028-12-31',
    }),
    '/credits': () => ({
        memberId: member.id,
        total: 5,
        validFrom: '2027-03-01',
        validUntil: '2027-03-31',
    }),
    '/time-off': () => INTERVAL,
    '/group-windows': () => ({ ...INTERVAL, title: 'Circuits', capacity: 5 }),
    '/bookings': () => ({ memberId: member.id, providerId: trainer.id, start: INTERVAL.start }),
};

const postWithKey = (caller, path, fields) =>
    caller.post(path, { ...BODY_FACTORIES_BY_PATH[path](), ...fields }, HEADERS);

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
});

for (const path of Object.keys(BODY_FACTORIES_BY_PATH)) {
    const createRecord = () => expectSuccess(postWithKey(gym.staff, path));

    test(`a repeated POST ${path} returns the first record and changes nothing`, async () => {
        const record = await createRecord();
        const dump = await dumpTables(gym.db);
        assert.deepEqual(await createRecord(), record);
        assert.deepEqual(await dumpTables(gym.db), dump);
    });

    test(`concurrent repeats of POST ${path} return one record`, async () => {
        const records = await Promise.all(startConcurrently(5, createRecord));
        assert.equal(new Set(records.map(record => record.id)).size, 1);
    });
}

test('more concurrent repeats than pooled connections spend one credit', async () => {
    const responses = startConcurrently(25, () => postWithKey(member, '/bookings'));
    assert.deepEqual(await countOutcomes(responses), { 201: 25 });
    assert.deepEqual(await gym.getRemainingCredits(member), [9]);
});

test('a repeat sends no second invitation', async () => {
    await Promise.all(startConcurrently(2, () => postWithKey(gym.staff, '/users')));
    assert.equal((await gym.readMail('ana@example.com')).length, 1);
});

test("a repeat returns the record's current state", async () => {
    const booking = await expectSuccess(postWithKey(member, '/bookings'));
    await expectSuccess(cancelBooking(member, booking));
    await expectFields(postWithKey(member, '/bookings'), { id: booking.id, status: 'cancelled' });
});

test('a repeat is refused once the caller cannot read the record', async () => {
    const employee = await gym.createUser('staff');
    await expectSuccess(postWithKey(employee, '/bookings'));
    await expectSuccess(gym.staff.patch(`/users/${employee.id}`, { role: 'trainer' }));
    await expectError(postWithKey(employee, '/bookings'), 403, 'FORBIDDEN');
});

test('two callers can use the same key', async () => {
    await expectSuccess(postWithKey(gym.staff, '/credits'));
    await expectSuccess(postWithKey(await gym.createUser('staff'), '/credits'));
    assert.deepEqual(await gym.getRemainingCredits(member), [5, 5, 10]);
});

test('a refused request does not consume its key', async () => {
    await expectError(
        postWithKey(member, '/bookings', { start: '2027-02-28T10:00:00Z' }),
        422,
        'NOT_BOOKABLE',
    );
    await expectFields(postWithKey(member, '/bookings'), { status: 'tentative' });
});

test('a key cannot be reused on another route', async () => {
    await expectSuccess(postWithKey(gym.staff, '/credits'));
    await expectInvalidField(postWithKey(gym.staff, '/bookings'), 'Idempotency-Key');
});

test('a key must be a UUID', async () => {
    await expectInvalidField(
        gym.staff.post('/time-off', INTERVAL, { 'Idempotency-Key': '42' }),
        'Idempotency-Key',
    );
});

test('concurrent repeats of a credit adjustment apply it once', async () => {
    const adjustBatch = () =>
        gym.staff.post(
            `/credits/${member.batch.id}/adjustments`,
            { delta: 2, reason: 'Goodwill' },
            HEADERS,
        );

    assert.deepEqual(await countOutcomes(startConcurrently(5, adjustBatch)), { 201: 5 });
    assert.deepEqual(await gym.getRemainingCredits(member), [12]);
});
