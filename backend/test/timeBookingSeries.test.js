import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { dumpTables } from './support/databaseDump.js';
import { expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;
let series;

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ creditCount: 2 });
    series = {
        memberId: member.id,
        providerId: trainer.id,
        start: '2027-03-16T10:00:00Z',
        weekCount: 4,
    };
    const rival = await gym.createMember();
    await expectSuccess(
        gym.staff.post('/bookings', {
            memberId: rival.id,
            providerId: trainer.id,
            start: '2027-03-23T10:00:00Z',
        }),
    );
});

test("the preview gives each week's result at the same local time", async () => {
    const { items } = await expectSuccess(gym.staff.get('/booking-series/preview', series));

    assert.deepEqual(items, [
        { start: '2027-03-16T10:00:00.000Z', errorCode: null },
        { start: '2027-03-23T10:00:00.000Z', errorCode: 'SLOT_TAKEN' },
        { start: '2027-03-30T09:00:00.000Z', errorCode: null },
        { start: '2027-04-06T09:00:00.000Z', errorCode: 'NO_VALID_CREDITS' },
    ]);
});

test('the preview marks the weeks after the membership ends', async () => {
    const shortTermMember = await gym.createMember({ hasMembership: false });
    await gym.createMembership(shortTermMember, { endDate: '2027-03-31' });

    const { items } = await expectSuccess(
        gym.staff.get('/booking-series/preview', { ...series, memberId: shortTermMember.id }),
    );

    assert.deepEqual(
        items.map(week => week.errorCode),
        [null, 'SLOT_TAKEN', null, 'NO_ACTIVE_MEMBERSHIP'],
    );
});

test('a series whose start is not a slot is refused', async () => {
    await expectError(
        gym.staff.post('/booking-series', { ...series, start: '2027-03-16T10:10:00Z' }),
        422,
        'NOT_BOOKABLE',
    );
});

test('a series moves to the next batch when one is empty', async () => {
    await gym.createBatch(member, { total: 5, validUntil: '2028-06-30' });

    await expectSuccess(gym.staff.post('/booking-series', series));

    assert.deepEqual(await gym.getRemainingCredits(member), [0, 4]);
});

test('the preview changes nothing', async () => {
    const rowsBefore = await dumpTables(gym.db);

    await expectSuccess(gym.staff.get('/booking-series/preview', series));

    assert.deepEqual(await dumpTables(gym.db), rowsBefore);
});

test('the series books the free weeks and sends the member one e-mail', async () => {
    const { bookings } = await expectSuccess(gym.staff.post('/booking-series', series));

    assert.deepEqual(
        bookings.map(booking => booking.start),
        ['2027-03-16T10:00:00.000Z', '2027-03-30T09:00:00.000Z'],
    );
    assert.equal((await gym.readMail(member.email)).length, 1);
});

test('a repeat with the same Idempotency-Key returns the same series', async () => {
    const postSeries = () =>
        expectSuccess(gym.staff.post('/booking-series', series, { 'Idempotency-Key': member.id }));

    assert.deepEqual(await postSeries(), await postSeries());
});

test('a series is at most 26 weeks', async () => {
    await expectInvalidField(
        gym.staff.post('/booking-series', { ...series, weekCount: 27 }),
        'weekCount',
    );
});

test("a provider cannot book a series in another provider's schedule", async () => {
    const physio = await gym.createUser('physio');

    await expectError(physio.post('/booking-series', series), 403, 'FORBIDDEN');
});

for (const [confirm, expectedStatus] of [
    [undefined, 'tentative'],
    [true, 'confirmed'],
]) {
    test(`with confirm ${confirm}, the bookings are ${expectedStatus}`, async () => {
        const { bookings } = await expectSuccess(
            gym.staff.post('/booking-series', { ...series, confirm }),
        );

        assert.deepEqual(
            bookings.map(booking => booking.status),
            [expectedStatus, expectedStatus],
        );
    });
}
