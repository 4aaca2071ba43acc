import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import {
    countOutcomes,
    expectFields,
    readItemValues,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

let groupWindow;
let holder;
let heldBooking;

const joinLine = member => member.post(`/group-windows/${groupWindow.id}/waitlist`);
const cancelHeldBooking = () => expectSuccess(holder.post(`/bookings/${heldBooking.id}/cancel`));
const listBookedMemberIds = () =>
    readItemValues(
        gym.staff.get('/bookings', { groupWindowId: groupWindow.id, scope: 'upcoming' }),
        'memberId',
    );

const createWaitingMember = async fields => {
    const member = await gym.createMember(fields);
    await expectSuccess(joinLine(member));
    return member;
};

beforeEach(async () => {
    groupWindow = await gym.createWindow({ capacity: 1 });
    holder = await gym.createMember();
    heldBooking = await gym.bookWindow(holder, groupWindow);
});

test('joining gives the next position, and joining again keeps it', async () => {
    const firstMember = await createWaitingMember();

    await expectFields(joinLine(await gym.createMember()), { position: 2 });
    await expectFields(joinLine(firstMember), { position: 1 });
});

test('leaving moves the others up', async () => {
    const [firstMember, secondMember] = [await createWaitingMember(), await createWaitingMember()];

    await expectSuccess(firstMember.delete(`/group-windows/${groupWindow.id}/waitlist`));

    assert.deepEqual(await readItemValues(secondMember.get('/waitlist'), 'position'), [1]);
});

test('a window that is not full has no waitlist', async () => {
    await cancelHeldBooking();

    await expectError(joinLine(holder), 422, 'INVALID_TRANSITION');
});

test('a member who holds a booking in the window cannot join', async () => {
    await expectError(joinLine(holder), 422, 'MEMBER_OVERLAP');
});

test('a cancellation books, charges and notifies the first waiting member', async () => {
    const member = await createWaitingMember();
    await createWaitingMember();

    await cancelHeldBooking();

    assert.deepEqual(await listBookedMemberIds(), [member.id]);
    assert.deepEqual(await gym.getRemainingCredits(member), [9]);
    assert.match((await gym.readMail(member.email))[0].subject, /You got a place/);
    await expectFields(member.get('/waitlist'), { items: [] });
});

test('a waiting member who no longer passes the rules is passed over', async () => {
    const memberWithoutCredits = await createWaitingMember({ creditCount: 1 });
    await gym.bookSlot(memberWithoutCredits, await gym.createProvider());
    const nextMember = await createWaitingMember();

    await cancelHeldBooking();

    assert.deepEqual(await listBookedMemberIds(), [nextMember.id]);
});

test('after the deadline nobody is charged, and those waiting are told', async () => {
    const member = await createWaitingMember();
    gym.clock.setTime('2027-03-03T06:00:01Z');

    await expectSuccess(gym.staff.post(`/bookings/${heldBooking.id}/cancel`, { reason: 'Ill' }));

    assert.deepEqual(await listBookedMemberIds(), []);
    assert.deepEqual(await readItemValues(member.get('/notifications'), 'kind'), [
        'waitlistOpened',
    ]);
});

test('a larger capacity books as many waiting members as fit', async () => {
    await Promise.all(startConcurrently(3, () => createWaitingMember()));

    await expectFields(gym.staff.patch(`/group-windows/${groupWindow.id}`, { capacity: 3 }), {
        bookedCount: 3,
    });
});

test('a closure that cancels the bookings books nobody from the waitlist', async () => {
    await createWaitingMember();
    const { start, end } = groupWindow;

    await expectSuccess(gym.staff.post('/time-off', { start, end, affected: 'cancel' }));

    assert.deepEqual(await listBookedMemberIds(), []);
});

test('members racing a cancellation cannot overtake the waitlist', async () => {
    const waitingMember = await createWaitingMember();
    const racers = await Promise.all(startConcurrently(8, () => gym.createMember()));

    const [, outcomes] = await Promise.all([
        cancelHeldBooking(),
        countOutcomes(
            racers.map(racer => racer.post('/bookings', { groupWindowId: groupWindow.id })),
        ),
    ]);

    assert.deepEqual(outcomes, { WINDOW_FULL: 8 });
    assert.deepEqual(await listBookedMemberIds(), [waitingMember.id]);
});

test("two concurrent cancellations spend a waiting member's last credit once", async () => {
    const member = await createWaitingMember({ creditCount: 1 });
    const secondWindow = await gym.createWindow({
        capacity: 1,
        start: '2027-03-04T18:00:00Z',
        end: '2027-03-04T19:00:00Z',
    });
    const secondHolder = await gym.createMember();
    const secondBooking = await gym.bookWindow(secondHolder, secondWindow);
    await expectSuccess(member.post(`/group-windows/${secondWindow.id}/waitlist`));

    await Promise.all([
        cancelHeldBooking(),
        expectSuccess(secondHolder.post(`/bookings/${secondBooking.id}/cancel`)),
    ]);

    assert.deepEqual(await readItemValues(member.get('/bookings'), 'status'), ['tentative']);
});

test('a deactivated member leaves the line', async () => {
    const [firstMember, secondMember] = [await createWaitingMember(), await createWaitingMember()];

    await expectSuccess(gym.staff.patch(`/users/${firstMember.id}`, { active: false }));

    assert.deepEqual(await readItemValues(secondMember.get('/waitlist'), 'position'), [1]);
});

test('removing a closure offers the reopened window to the waitlist', async () => {
    const member = await createWaitingMember();
    const closure = await expectSuccess(
        gym.staff.post('/time-off', {
            start: '2027-03-03T18:30:00Z',
            end: '2027-03-03T22:00:00Z',
            affected: 'cancel',
        }),
    );

    await expectSuccess(gym.staff.delete(`/time-off/${closure.id}`));

    assert.deepEqual(await listBookedMemberIds(), [member.id]);
});

test("general Staff list a member's entries", async () => {
    const { id: memberId } = await createWaitingMember();

    assert.deepEqual(
        await readItemValues(gym.staff.get('/waitlist', { memberId }), 'groupWindowId'),
        [groupWindow.id],
    );
});

test("a provider sees a member's entry for a window that they lead", async () => {
    const { id: memberId } = await createWaitingMember();
    const physio = await gym.createUser('physio');
    await expectSuccess(
        gym.staff.patch(`/group-windows/${groupWindow.id}`, { providerId: physio.id }),
    );

    assert.deepEqual(await readItemValues(physio.get('/waitlist', { memberId }), 'groupWindowId'), [
        groupWindow.id,
    ]);
});

test("a provider does not see a member's entry for a window that they do not lead", async () => {
    const { id: memberId } = await createWaitingMember();
    const physio = await gym.createUser('physio');

    assert.deepEqual(await readItemValues(physio.get('/waitlist', { memberId }), 'id'), []);
});

test("a member cannot list another member's entries", async () => {
    const { id: memberId } = await createWaitingMember();

    await expectError(holder.get('/waitlist', { memberId }), 403, 'FORBIDDEN');
});
