import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createLogger } from '../app/logger.js';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, cancelWindow, requestSlot } from './support/bookingRequests.js';
import { dumpTables } from './support/databaseDump.js';
import { readItemValues } from './support/responses.js';
import { startTestGym } from './support/testGym.js';

// One test causes a 500, which the server logs as an error.
const gym = await startTestGym({ logger: createLogger('silent') });
let trainer;
let member;

const readLedger = () =>
    gym.db.queryRows(sql`
        SELECT kind, delta, booking_id AS "bookingId", created_by AS "actorId"
        FROM credit_ledger WHERE batch_id = ${member.batch.id} ORDER BY id`);

beforeEach(async () => {
    await gym.reset();
    trainer = await gym.createProvider();
    member = await gym.createMember();
});
after(() => gym.stop());

test('a grant, a booking and a refund each write one entry', async () => {
    const booking = await gym.bookSlot(member, trainer);
    await expectSuccess(cancelBooking(trainer, booking, { reason: 'Unwell' }));
    assert.deepEqual(await readLedger(), [
        { kind: 'grant', delta: 10, bookingId: null, actorId: gym.staff.id },
        { kind: 'booking', delta: -1, bookingId: booking.id, actorId: member.id },
        { kind: 'refund', delta: 1, bookingId: booking.id, actorId: trainer.id },
    ]);
});

test('a cancellation without a refund writes no entry', async () => {
    const booking = await gym.bookSlot(member, trainer);
    await expectSuccess(cancelBooking(trainer, booking, { reason: 'Late', restoreCredit: false }));
    assert.deepEqual(
        (await readLedger()).map(entry => entry.delta),
        [10, -1],
    );
});

test('cancelling a group window writes a refund entry', async () => {
    const groupWindow = await gym.createWindow();
    await gym.bookWindow(member, groupWindow);
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    assert.deepEqual(
        (await readLedger()).map(entry => entry.delta),
        [10, -1, 1],
    );
});

test('a booking is rolled back when its entry cannot be written', async testContext => {
    await gym.db.execute(
        sql`ALTER TABLE credit_ledger ADD CONSTRAINT no_charges CHECK (delta > 0)`,
    );
    testContext.after(() =>
        gym.db.execute(sql`ALTER TABLE credit_ledger DROP CONSTRAINT no_charges`),
    );
    const dump = await dumpTables(gym.db);
    await expectError(requestSlot(member, trainer), 500, 'INTERNAL');
    assert.deepEqual(await dumpTables(gym.db), dump);
});

test('the ledger route lists entries newest first, with their sessions', async () => {
    const [client, physio] = [
        await gym.createMember(),
        await gym.createProvider({ role: 'physio' }),
    ];
    await gym.bookSlot(client, physio);

    const { items } = await expectSuccess(client.get(`/credits/${client.batch.id}/ledger`));

    assert.deepEqual(
        items.map(({ kind, delta, sessionTitle }) => [kind, delta, sessionTitle]),
        [
            ['booking', -1, physio.name],
            ['grant', 10, null],
        ],
    );
});

test("the ledger route hides other providers' sessions from a provider", async () => {
    const [client, coach] = [await gym.createMember(), await gym.createProvider()];
    await gym.bookSlot(client, coach);
    await gym.bookSlot(
        client,
        await gym.createProvider({ role: 'doctor' }),
        '2027-03-04T10:00:00Z',
    );

    const titles = await readItemValues(
        coach.get(`/credits/${client.batch.id}/ledger`),
        'sessionTitle',
    );

    assert.deepEqual(titles, [null, coach.name, null]);
});

test('a move to another batch keeps the start that each entry was written for', async () => {
    const shortBatch = await gym.createBatch(member, { validUntil: '2027-03-03' });
    const { id } = await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');

    await expectSuccess(
        member.post(`/bookings/${id}/reschedule`, { start: '2027-03-05T10:00:00Z' }),
    );

    const { items } = await expectSuccess(member.get(`/credits/${shortBatch.id}/ledger`));
    assert.deepEqual(
        items.map(entry => [entry.kind, entry.sessionStart, entry.reason]),
        [
            ['refund', '2027-03-03T10:00:00.000Z', 'Session moved'],
            ['booking', '2027-03-03T10:00:00.000Z', null],
            ['grant', null, null],
        ],
    );
});

test('a change of expiry records the new date', async () => {
    const path = `/credits/${member.batch.id}`;

    await expectSuccess(
        gym.staff.post(`${path}/adjustments`, { validUntil: '2028-01-31', reason: 'Injury' }),
    );

    assert.deepEqual(await readItemValues(member.get(`${path}/ledger`), 'validUntil'), [
        '2028-01-31',
        null,
    ]);
});

test('a move within the batch shows the new start', async () => {
    const { id } = await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');

    await expectSuccess(
        member.post(`/bookings/${id}/reschedule`, { start: '2027-03-05T10:00:00Z' }),
    );

    assert.deepEqual(
        await readItemValues(member.get(`/credits/${member.batch.id}/ledger`), 'sessionStart'),
        ['2027-03-05T10:00:00.000Z', null],
    );
});

test("the ledger route hides the start of another provider's session", async () => {
    await gym.bookSlot(
        member,
        await gym.createProvider({ role: 'doctor' }),
        '2027-03-04T10:00:00Z',
    );
    await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');

    assert.deepEqual(
        await readItemValues(trainer.get(`/credits/${member.batch.id}/ledger`), 'sessionStart'),
        ['2027-03-03T10:00:00.000Z', null, null],
    );
});
