import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { flushEvents, subscribeAs } from './support/liveClient.js';
import { assertFields, expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const getDetail = member => gym.staff.get(`/clients/${member.id}`);
const readFirstRow = async () => (await expectSuccess(gym.staff.get('/clients'))).items[0];

test("a new member's row has no photo, membership or credits", async () => {
    await gym.createUser('member');
    assertFields(await readFirstRow(), { photoUrl: null, membership: null, usableCredits: 0 });
});

test("a row has the membership's status as of today", async () => {
    await gym.createMember();
    gym.clock.setTime('2028-01-01T08:00:00Z');
    assert.equal((await readFirstRow()).membership.status, 'expired');
});

test("a row's usableCredits excludes expired and future batches", async () => {
    const member = await gym.createMember({ creditCount: 3 });
    await gym.createBatch(member, { total: 2, validUntil: '2027-03-01' });
    await gym.createBatch(member, { validUntil: '2027-02-28' });
    await gym.createBatch(member, { validFrom: '2027-03-02' });
    assertFields(await readFirstRow(), { usableCredits: 5 });
});

test('a deactivated member stays listed', async () => {
    const member = await gym.createMember();
    await expectSuccess(gym.staff.patch(`/users/${member.id}`, { active: false }));
    assertFields(await readFirstRow(), { id: member.id, active: false });
});

test("the detail contains the member's profile", async () => {
    const member = await gym.createMember({ name: 'Ana Reed', email: 'ana@example.com' });
    await expectFields(getDetail(member), {
        name: 'Ana Reed',
        email: 'ana@example.com',
        phone: '+447700900000',
        dob: '1990-01-01',
        memberNo: member.memberNo,
    });
});

test("a member's cancellation notifies Staff, who then read 5 credits instead of 4", async () => {
    const staffClient = await subscribeAs(gym.staff, gym.url);
    const member = await gym.createMember({ creditCount: 5 });
    const booking = await gym.bookSlot(member, await gym.createProvider());
    await expectFields(getDetail(member), { usableCredits: 4 });
    await flushEvents(gym, [staffClient]);
    staffClient.messages.length = 0;

    await expectSuccess(cancelBooking(member, booking));

    assert.equal((await staffClient.waitForEvent('credits.changed')).memberId, member.id);
    await expectFields(getDetail(member), { usableCredits: 5 });
});
