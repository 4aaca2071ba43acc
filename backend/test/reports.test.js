import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { assertFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const FIRST_WEEK = { from: '2027-03-01', to: '2027-03-07' };

const readProviderRow = async () =>
    (await expectSuccess(gym.staff.get('/reports/providers', FIRST_WEEK))).items[0];

test('a window is one session, and attendance counts bookings', async () => {
    const [trainer, member] = [await gym.createProvider(), await gym.createMember()];
    const groupWindow = await gym.createWindow({ providerId: trainer.id });
    const bookings = [
        await gym.bookWindow(member, groupWindow),
        await gym.bookWindow(await gym.createMember(), groupWindow),
        await gym.bookSlot(member, trainer, '2027-03-02T10:00:00Z'),
        await gym.bookSlot(member, trainer, '2027-03-07T16:00:00Z'),
    ];
    await gym.bookSlot(member, trainer, '2027-03-08T09:00:00Z');
    gym.clock.setTime('2027-03-09T08:00:00Z');
    for (const [index, booking] of bookings.entries()) {
        await gym.setBookingStatus(booking, 'confirmed');
        await gym.setBookingStatus(booking, index === 0 ? 'no_show' : 'attended');
    }

    assertFields(await readProviderRow(), {
        sessions: 3,
        attended: 3,
        noShows: 1,
        noShowRate: 0.25,
        bookedMinutes: 180,
    });
});

test('time off that overlaps a closure is subtracted from the hours once', async () => {
    const trainer = await gym.createProvider();
    await gym.bookSlot(await gym.createMember(), trainer, '2027-03-01T10:00:00Z');
    await gym.staff.post('/time-off', {
        start: '2027-03-02T00:00:00Z',
        end: '2027-03-03T13:00:00Z',
    });
    await gym.staff.post('/time-off', {
        providerId: trainer.id,
        start: '2027-03-03T00:00:00Z',
        end: '2027-03-04T00:00:00Z',
    });

    assertFields(await readProviderRow(), { availableMinutes: 2400, utilization: 0.025 });
});

test('rates are null, not NaN, for a provider without hours or sessions', async () => {
    await gym.createUser('doctor');

    assertFields(await readProviderRow(), { sessions: 0, noShowRate: null, utilization: null });
});

test('a membership that has been renewed is not listed as expiring', async () => {
    const [endingMember, renewedMember] = [
        await gym.createUser('member'),
        await gym.createUser('member'),
    ];
    const ending = await gym.createMembership(endingMember, { endDate: '2027-03-07' });
    await gym.createMembership(renewedMember, { endDate: '2027-03-07' });
    await gym.createMembership(renewedMember, { startDate: '2027-03-08' });

    assert.deepEqual(
        await readItemValues(gym.staff.get('/reports/expiring-memberships', FIRST_WEEK), 'id'),
        [ending.id],
    );
});

test('expiring credits are those that are unspent and end within the range', async () => {
    const member = await gym.createMember();
    await gym.createBatch(member, { total: 1, validUntil: '2027-03-04' });
    await gym.createBatch(member, { total: 3, validUntil: '2027-03-05' });
    await gym.bookSlot(member, await gym.createProvider());

    assert.deepEqual(
        await readItemValues(gym.staff.get('/reports/expiring-credits', FIRST_WEEK), 'remaining'),
        [3],
    );
});
