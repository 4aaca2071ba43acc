import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, requestSlot } from './support/bookingRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

// Tonga is at UTC+13, so each of the gym's dates starts at 11:00Z on the previous UTC date.
const END_OF_MARCH_1 = '2027-03-01T10:59:59Z';
const START_OF_MARCH_2 = '2027-03-01T11:00:00Z';
const MARCH_3_SLOT = { start: '2027-03-02T20:00:00.000Z' };
let trainer;

const setTimezone = timezone => expectSuccess(gym.staff.patch('/settings', { timezone }));

beforeEach(async () => {
    await setTimezone('Pacific/Tongatapu');
    trainer = await gym.createProvider();
});

test("a member's 14-day horizon advances at the gym's midnight", async () => {
    const member = await gym.createMember();
    const march15Slot = { start: '2027-03-15T03:00:00Z' };
    gym.clock.setTime(END_OF_MARCH_1);
    await expectError(requestSlot(member, trainer, march15Slot), 422, 'NOT_BOOKABLE');
    gym.clock.setTime(START_OF_MARCH_2);
    await expectSuccess(requestSlot(member, trainer, march15Slot));
});

for (const [role, lastDate, nextDate] of [
    ['member', '2027-03-14', '2027-03-15'],
    ['physio', '2028-03-01', '2028-03-02'],
]) {
    test(`role ${role} sees slots through ${lastDate}`, async () => {
        const caller = await gym.createUser(role);
        const listStarts = date =>
            readItemValues(caller.get('/slots', { providerId: trainer.id, date }), 'start');
        assert.equal((await listStarts(lastDate)).length, 8);
        assert.deepEqual(await listStarts(nextDate), []);
    });
}

test("a membership expires at the gym's midnight", async () => {
    const member = await gym.createMember({ hasMembership: false });
    await gym.createMembership(member, { endDate: '2027-03-01' });
    const getStatus = async () =>
        (await expectSuccess(member.get('/membership'))).membership.status;
    gym.clock.setTime(END_OF_MARCH_1);
    assert.equal(await getStatus(), 'active');
    gym.clock.setTime(START_OF_MARCH_2);
    assert.equal(await getStatus(), 'expired');
});

test("a membership must cover the session's date in the gym's timezone", async () => {
    const member = await gym.createMember({ hasMembership: false });
    await gym.createMembership(member, { endDate: '2027-03-02' });
    await expectError(requestSlot(member, trainer, MARCH_3_SLOT), 422, 'NO_ACTIVE_MEMBERSHIP');
});

test("a batch must cover the session's date in the gym's timezone", async () => {
    const member = await gym.createMember({ creditCount: 0 });
    await gym.createBatch(member, { validUntil: '2027-03-02' });
    await expectError(requestSlot(member, trainer, MARCH_3_SLOT), 422, 'NO_VALID_CREDITS');
});

for (const [now, creditRestored] of [
    ['2027-03-03T10:59:59Z', true],
    ['2027-03-03T11:00:00Z', false],
]) {
    test(`creditRestored is ${creditRestored} at ${now} for a batch that ends on March 3`, async () => {
        const member = await gym.createMember({ creditCount: 0 });
        await gym.createBatch(member, { validUntil: '2027-03-03' });
        const booking = await gym.bookSlot(member, trainer, MARCH_3_SLOT.start);
        gym.clock.setTime(now);
        await expectFields(cancelBooking(gym.staff, booking, { reason: 'Unwell' }), {
            creditRestored,
        });
    });
}

for (const path of ['/bookings', '/group-windows']) {
    test(`the date filter of ${path} uses the gym's timezone`, async () => {
        const groupWindow = await gym.createWindow({
            ...MARCH_3_SLOT,
            end: '2027-03-02T21:00:00Z',
        });
        await gym.bookWindow(await gym.createMember(), groupWindow);
        const listStarts = date => readItemValues(gym.staff.get(path, { date }), 'start');
        assert.deepEqual(await listStarts('2027-03-02'), []);
        assert.deepEqual(await listStarts('2027-03-03'), ['2027-03-02T20:00:00.000Z']);
    });
}

test("changing the timezone keeps a booking's instants", async () => {
    const member = await gym.createMember();
    const { id } = await gym.bookSlot(member, trainer, MARCH_3_SLOT.start);
    await setTimezone('America/Los_Angeles');
    await expectFields(member.get(`/bookings/${id}`), {
        start: '2027-03-02T20:00:00.000Z',
        end: '2027-03-02T21:00:00.000Z',
    });
});

test('a date of birth is independent of the timezone', async () => {
    const member = await gym.createMember();
    for (const timezone of ['Pacific/Tongatapu', 'America/Los_Angeles']) {
        await setTimezone(timezone);
        const { name, phone, dob } = await expectSuccess(member.get('/users/me'));
        await expectFields(member.put('/users/me', { name, phone, dob }), { dob: '1990-01-01' });
    }
});
