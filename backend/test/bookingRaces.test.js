import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { expectSuccess } from './support/apiClient.js';
import {
    cancelBooking,
    cancelWindow,
    changeStatus,
    requestSlot,
    requestWindow,
} from './support/bookingRequests.js';
import { assertFields, countOutcomes, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const createMembers = count => Promise.all(startConcurrently(count, () => gym.createMember()));
const createProviders = count => Promise.all(startConcurrently(count, () => gym.createProvider()));

const getTotals = () =>
    gym.db.queryRow(sql`
        SELECT (SELECT count(*)::int FROM bookings WHERE status <> 'cancelled') AS bookings,
            (SELECT sum(total - remaining)::int FROM credit_batches) AS "spentCredits",
            (SELECT coalesce(sum(booked_count), 0)::int FROM group_windows) AS "bookedCount"`);

test('20 members request one slot: one booking, 19 conflicts, one credit spent', async () => {
    const trainer = await gym.createProvider();
    const responses = (await createMembers(20)).map(member => requestSlot(member, trainer));
    assert.deepEqual(await countOutcomes(responses), { 201: 1, SLOT_TAKEN: 19 });
    assertFields(await getTotals(), { bookings: 1, spentCredits: 1 });
});

test('8 members request a window of capacity 3: three bookings', async () => {
    const groupWindow = await gym.createWindow({ capacity: 3 });
    const responses = (await createMembers(8)).map(member => requestWindow(member, groupWindow));
    assert.deepEqual(await countOutcomes(responses), { 201: 3, WINDOW_FULL: 5 });
    assert.deepEqual(await getTotals(), { bookings: 3, spentCredits: 3, bookedCount: 3 });
});

test('one member requests 4 providers for the same time: one booking', async () => {
    const member = await gym.createMember();
    const responses = (await createProviders(4)).map(provider => requestSlot(member, provider));
    assert.deepEqual(await countOutcomes(responses), { 201: 1, MEMBER_OVERLAP: 3 });
    assertFields(await getTotals(), { bookings: 1, spentCredits: 1 });
});

test('4 concurrent requests spend the last credit once', async () => {
    const member = await gym.createMember({ creditCount: 1 });
    const responses = (await createProviders(4)).map((provider, index) =>
        requestSlot(member, provider, { start: `2027-03-03T${10 + index}:00:00Z` }),
    );
    assert.deepEqual(await countOutcomes(responses), { 201: 1, NO_VALID_CREDITS: 3 });
    assertFields(await getTotals(), { bookings: 1, spentCredits: 1 });
});

test('concurrent cancellations restore one credit', async () => {
    const member = await gym.createMember();
    const booking = await gym.bookWindow(member, await gym.createWindow());
    const responses = [member, gym.staff, member, gym.staff].map(caller =>
        cancelBooking(caller, booking, { reason: 'Unwell' }),
    );
    assert.deepEqual(await countOutcomes(responses), { 200: 1, INVALID_TRANSITION: 3 });
    assert.deepEqual(await getTotals(), { bookings: 0, spentCredits: 0, bookedCount: 0 });
});

test('a concurrent confirmation does not overwrite a cancellation', async () => {
    const member = await gym.createMember();
    const booking = await gym.bookWindow(member, await gym.createWindow());
    await Promise.all([
        expectSuccess(cancelBooking(member, booking)),
        changeStatus(gym.staff, booking, 'confirmed'),
    ]);
    assert.deepEqual(await getTotals(), { bookings: 0, spentCredits: 0, bookedCount: 0 });
});

test('a window cancelled while members book it keeps no booking', async () => {
    const groupWindow = await gym.createWindow();
    const responses = (await createMembers(5)).map(member => requestWindow(member, groupWindow));
    await Promise.all([...responses, expectSuccess(cancelWindow(gym.staff, groupWindow))]);
    assert.deepEqual(await getTotals(), { bookings: 0, spentCredits: 0, bookedCount: 0 });
});

test('a booking and a new window for the same provider and time do not both succeed', async () => {
    const trainer = await gym.createProvider();
    const member = await gym.createMember();
    const responses = await Promise.all([
        requestSlot(member, trainer),
        gym.staff.post('/group-windows', {
            title: 'Circuits',
            capacity: 5,
            providerId: trainer.id,
            start: '2027-03-03T10:00:00Z',
            end: '2027-03-03T11:00:00Z',
        }),
    ]);
    assert.deepEqual(responses.map(response => response.status).sort(), [201, 409]);
});
