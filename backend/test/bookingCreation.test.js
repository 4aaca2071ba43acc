import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { requestSlot, requestWindow } from './support/bookingRequests.js';
import { assertFields, expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
});

test('booking a slot responds 201 with a tentative booking', async () => {
    const { status, body } = await requestSlot(member, trainer);
    assert.equal(status, 201);
    assertFields(body, {
        memberId: member.id,
        providerId: trainer.id,
        groupWindowId: null,
        start: '2027-03-03T10:00:00.000Z',
        end: '2027-03-03T11:00:00.000Z',
        type: 'trainer',
        status: 'tentative',
        creditBatchId: member.batch.id,
        creditRestored: false,
        cancelledBy: null,
        cancelReason: null,
        updatedAt: '2027-03-01T08:00:00.000Z',
    });
});

test('autoConfirm confirms both types of booking', async () => {
    await expectSuccess(gym.staff.patch('/settings', { autoConfirm: true }));
    await expectFields(requestSlot(member, trainer), { status: 'confirmed' });
    await expectFields(requestWindow(member, await gym.createWindow()), { status: 'confirmed' });
});

for (const [description, start] of [
    ['in the past', '2027-02-28T10:00:00Z'],
    ['between two slot starts', '2027-03-03T10:30:00Z'],
    ['outside the availability rules', '2027-03-03T17:00:00Z'],
]) {
    test(`a start ${description} is NOT_BOOKABLE`, async () => {
        await expectError(requestSlot(member, trainer, { start }), 422, 'NOT_BOOKABLE');
    });
}

test('a member cannot book two providers at the same time', async () => {
    await gym.bookSlot(member, await gym.createProvider({ role: 'doctor' }));
    await expectError(requestSlot(member, trainer), 422, 'MEMBER_OVERLAP');
});

test('a member cannot book a group window that partly overlaps their slot', async () => {
    await gym.bookSlot(member, trainer);
    const groupWindow = await gym.createWindow({ start: '2027-03-03T10:59:00Z' });
    await expectError(requestWindow(member, groupWindow), 422, 'MEMBER_OVERLAP');
});

test('a member can book consecutive slots', async () => {
    await gym.bookSlot(member, trainer);
    await expectSuccess(requestSlot(member, trainer, { start: '2027-03-03T11:00:00Z' }));
});

test('Staff book for a member who has no e-mail and has not onboarded', async () => {
    const newMember = await expectSuccess(
        gym.staff.post('/users', { role: 'member', name: 'Ana', phone: '07700 900123' }),
    );
    await gym.createMembership(newMember);
    const batch = await gym.createBatch(newMember);
    await expectFields(requestSlot(gym.staff, trainer, { memberId: newMember.id }), {
        memberId: newMember.id,
        creditBatchId: batch.id,
    });
});

test('the booking rules also apply when Staff book', async () => {
    const { id: memberId } = await gym.createMember({ creditCount: 0 });
    await expectError(requestSlot(gym.staff, trainer, { memberId }), 422, 'NO_VALID_CREDITS');
});

test('Staff book at most 366 days ahead', async () => {
    await gym.createMembership(member, { startDate: '2028-01-01', endDate: '2028-12-31' });
    await gym.createBatch(member, { validUntil: '2028-12-31' });
    const requestAsStaff = start => requestSlot(gym.staff, trainer, { memberId: member.id, start });
    await expectSuccess(requestAsStaff('2028-03-01T16:00:00Z'));
    await expectError(requestAsStaff('2028-03-02T09:00:00Z'), 422, 'NOT_BOOKABLE');
});
