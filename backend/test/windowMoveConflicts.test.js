import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { freezeMembership } from './support/membershipRequests.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const NEXT_DAY = { start: '2027-03-04T10:00:00.000Z', end: '2027-03-04T11:00:00.000Z' };
let trainer;
let member;

const createFreeze = fields =>
    expectSuccess(freezeMembership(gym.staff, member.membership, fields));
const moveWindow = groupWindow => gym.staff.patch(`/group-windows/${groupWindow.id}`, NEXT_DAY);

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
});

test('moving a window lists every booking that "cancel" would cancel', async () => {
    const groupWindow = await gym.createWindow({ providerId: trainer.id });
    await gym.bookWindow(member, groupWindow);
    await gym.bookSlot(member, await gym.createProvider(), NEXT_DAY.start);
    await gym.bookSlot(await gym.createMember(), trainer, NEXT_DAY.start);
    const { bookings } = await expectError(moveWindow(groupWindow), 409, 'AFFECTS_BOOKINGS');
    assert.deepEqual(bookings.map(({ type }) => type).sort(), ['group', 'trainer']);
});

test('a booking moves with its window when a freeze covers today but not the new date', async () => {
    const groupWindow = await gym.createWindow();
    await gym.bookWindow(member, groupWindow);
    await createFreeze({ startDate: '2027-03-01', endDate: '2027-03-02' });
    await expectFields(moveWindow(groupWindow), { bookedCount: 1 });
});
