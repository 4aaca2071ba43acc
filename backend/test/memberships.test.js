import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, requestSlot } from './support/bookingRequests.js';
import { assertFields, expectFields, expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;

const createMembership = (startDate, endDate) =>
    gym.createMembership(member, { startDate, endDate });
const getMembership = async (caller = member) =>
    (await expectSuccess(caller.get('/membership', { memberId: member.id }))).membership;
const storeStatus = status => gym.db.execute(sql`UPDATE memberships SET status = ${status}`);
const expectBookingRefused = () =>
    expectError(requestSlot(member, trainer), 422, 'NO_ACTIVE_MEMBERSHIP');

// Today is 2027-03-01, and the requested session is on 2027-03-03.
beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ hasMembership: false });
});

test('membership is null when the member has none', async () => {
    assert.deepEqual(await expectSuccess(member.get('/membership')), { membership: null });
});

test('a membership reads as expired on the day after endDate', async () => {
    await createMembership('2027-02-01', '2027-03-01');
    assert.equal((await getMembership()).status, 'active');
    gym.clock.setTime('2027-03-02T00:00:00Z');
    assert.equal((await getMembership()).status, 'expired');
});

test('an early renewal becomes current on its startDate', async () => {
    await createMembership('2027-03-01', '2027-03-10');
    await createMembership('2027-03-11', '2027-04-10');
    assert.equal((await getMembership()).endDate, '2027-03-10');
    gym.clock.setTime('2027-03-11T00:00:00Z');
    assert.equal((await getMembership()).endDate, '2027-04-10');
});

test("a membership cannot start on another's endDate", async () => {
    await createMembership('2027-03-01', '2027-03-10');
    const renewal = {
        memberId: member.id,
        planName: 'Monthly',
        startDate: '2027-03-10',
        endDate: '2027-04-10',
    };
    await expectInvalidField(gym.staff.post('/memberships', renewal), 'startDate');
});

test('a new membership can overlap a cancelled one', async () => {
    await gym.createMembership(member);
    await storeStatus('cancelled');
    const { id } = await createMembership('2027-03-01', '2027-03-31');
    assertFields(await getMembership(), { id, status: 'active' });
});

test('notes are returned to employees only', async () => {
    await gym.createMembership(member, { notes: 'Pays by cheque' });
    assert.equal((await getMembership(gym.staff)).notes, 'Pays by cheque');
    assert.equal((await getMembership(member)).notes, undefined);
});

test('booking requires a membership that covers the session date', async () => {
    await createMembership('2027-03-01', '2027-03-02');
    await expectBookingRefused();
});

test('booking requires a membership that is active today', async () => {
    await createMembership('2027-03-02', '2027-03-31');
    await expectBookingRefused();
});

test('different memberships can cover today and the session date', async () => {
    await createMembership('2027-03-01', '2027-03-01');
    await createMembership('2027-03-03', '2027-03-03');
    await expectSuccess(requestSlot(member, trainer));
});

for (const status of ['frozen', 'cancelled']) {
    test(`a member whose membership is ${status} can cancel but not book`, async () => {
        await gym.createMembership(member);
        const booking = await gym.bookSlot(member, trainer);
        await storeStatus(status);
        await expectFields(cancelBooking(member, booking), { creditRestored: true });
        await expectBookingRefused();
    });
}

test('the latest membership is not a cancelled one that its replacement outlasted', async () => {
    const member = await gym.createMember({ hasMembership: false });
    await gym.createMembership(member, { startDate: '2026-06-01', endDate: '2026-06-30' });
    await gym.db.execute(sql`UPDATE memberships SET status = 'cancelled'`);
    await gym.createMembership(member, { startDate: '2026-01-01', endDate: '2026-12-31' });
    const { membership } = await expectSuccess(member.get('/membership'));
    assertFields(membership, { status: 'expired', endDate: '2026-12-31' });
});
