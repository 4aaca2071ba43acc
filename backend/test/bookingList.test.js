import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;
let booking;

const listIds = (query, caller = member) => readItemValues(caller.get('/bookings', query), 'id');

const findMatchingScopes = async () => {
    const matchingScopes = [];
    for (const scope of ['upcoming', 'past', 'all']) {
        if ((await listIds({ scope })).includes(booking.id)) {
            matchingScopes.push(scope);
        }
    }
    return matchingScopes;
};

/** They all have the same start, so their order depends on the tie-breaker. */
const createCancelledBookings = async count => {
    for (let index = 0; index < count; index += 1) {
        const newBooking = await gym.bookSlot(member, trainer, '2027-03-04T10:00:00Z');
        await expectSuccess(cancelBooking(member, newBooking));
    }
};

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
    booking = await gym.bookSlot(member, trainer);
});

test('a booking in progress is upcoming', async () => {
    gym.clock.setTime('2027-03-03T10:59:59Z');
    assert.deepEqual(await findMatchingScopes(), ['upcoming', 'all']);
});

test('an unmarked booking is past once it ends', async () => {
    gym.clock.setTime('2027-03-03T11:00:00Z');
    assert.deepEqual(await findMatchingScopes(), ['past', 'all']);
});

test('a marked booking is past before it ends', async () => {
    gym.clock.setTime('2027-03-03T10:05:00Z');
    await gym.setBookingStatus(booking, 'confirmed');
    await gym.setBookingStatus(booking, 'attended');
    assert.deepEqual(await findMatchingScopes(), ['past', 'all']);
});

test('a cancelled future booking is neither upcoming nor past', async () => {
    await expectSuccess(cancelBooking(member, booking));
    assert.deepEqual(await findMatchingScopes(), ['all']);
});

test('upcoming bookings are listed earliest first', async () => {
    const earlierBooking = await gym.bookSlot(member, trainer, '2027-03-02T10:00:00Z');
    assert.deepEqual(await listIds({ scope: 'upcoming' }), [earlierBooking.id, booking.id]);
});

test('past bookings are listed latest first', async () => {
    const laterBooking = await gym.bookSlot(member, trainer, '2027-03-04T10:00:00Z');
    gym.clock.setTime('2027-03-05T00:00:00Z');
    assert.deepEqual(await listIds({ scope: 'past' }), [laterBooking.id, booking.id]);
});

test('the date, status and memberId filters combine', async () => {
    await gym.bookSlot(member, trainer, '2027-03-04T10:00:00Z');
    await gym.bookSlot(await gym.createMember(), trainer, '2027-03-03T11:00:00Z');
    await gym.setBookingStatus(
        await gym.bookSlot(member, trainer, '2027-03-03T12:00:00Z'),
        'confirmed',
    );
    const query = { date: '2027-03-03', status: 'tentative', memberId: member.id };
    assert.deepEqual(await listIds(query, gym.staff), [booking.id]);
});

test('members and providers list their own bookings, and Staff list all', async () => {
    const otherBooking = await gym.bookWindow(await gym.createMember(), await gym.createWindow());
    const query = { scope: 'upcoming' };
    assert.deepEqual(await listIds(query, member), [booking.id]);
    assert.deepEqual(await listIds(query, trainer), [booking.id]);
    assert.deepEqual(await listIds(query, gym.staff), [booking.id, otherBooking.id]);
});

test('an exactly full page has hasMore false', async () => {
    await createCancelledBookings(19);
    const { items, hasMore } = await expectSuccess(member.get('/bookings'));
    assert.deepEqual([items.length, hasMore], [20, false]);
});

test('pages start at 1 and contain each booking once', async () => {
    await createCancelledBookings(22);
    const pages = await Promise.all(
        [1, 2, 3].map(page => expectSuccess(member.get('/bookings', { page }))),
    );
    assert.deepEqual(
        pages.map(page => page.items.length),
        [20, 3, 0],
    );
    assert.deepEqual(
        pages.map(page => page.hasMore),
        [true, false, false],
    );
    assert.equal(new Set(pages.flatMap(page => page.items).map(item => item.id)).size, 23);
});
