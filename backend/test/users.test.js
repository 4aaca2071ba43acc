import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError, expectSuccess } from './support/apiClient.js';
import { expectFields, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const postUser = fields =>
    gym.staff.post('/users', {
        role: 'member',
        name: 'Ana Díaz',
        phone: '07700 900123',
        ...fields,
    });
const patchUser = (user, changes, caller = gym.staff) => caller.patch(`/users/${user.id}`, changes);

test('a new member is active and not onboarded', async () => {
    await expectFields(postUser(), {
        role: 'member',
        name: 'Ana Díaz',
        active: true,
        onboarded: false,
        createdAt: '2027-03-01T08:00:00.000Z',
    });
});

test('members created concurrently get distinct member numbers', async () => {
    const members = await Promise.all(startConcurrently(5, () => expectSuccess(postUser())));
    assert.equal(new Set(members.map(member => member.memberNo)).size, 5);
});

test('an employee gets a member number only on becoming a member', async () => {
    const trainer = await expectSuccess(postUser({ role: 'trainer' }));
    const member = await expectSuccess(patchUser(trainer, { role: 'member' }));
    assert.equal(trainer.memberNo, null);
    assert.match(member.memberNo, /^\d+$/);
});

test("a phone number is parsed in the gym's country unless it starts with +", async () => {
    await expectSuccess(gym.staff.patch('/settings', { country: 'US' }));
    await expectFields(postUser({ phone: '(415) 555-0134' }), { phone: '+14155550134' });
    await expectFields(postUser({ phone: '+44 7700 900123' }), { phone: '+447700900123' });
});

test('PATCH changes only the given fields', async () => {
    const physio = await expectSuccess(postUser({ role: 'physio', speciality: 'Knees' }));
    assert.deepEqual(await expectSuccess(patchUser(physio, { name: 'Ana Ruiz' })), {
        ...physio,
        name: 'Ana Ruiz',
    });
});

test('Staff cannot change their own role, even when another Staff user exists', async () => {
    await gym.createUser('staff');
    await expectError(patchUser(gym.staff, { role: 'doctor' }), 403, 'FORBIDDEN');
});

test('the last active Staff user cannot be deactivated', async () => {
    await expectSuccess(patchUser(await gym.createUser('staff'), { active: false }));
    await expectError(patchUser(gym.staff, { active: false }), 403, 'FORBIDDEN');
});

for (const [action, changes] of [
    ['demote', { role: 'trainer' }],
    ['deactivate', { active: false }],
]) {
    test(`one Staff user remains when two ${action} each other concurrently`, async () => {
        const otherStaff = await gym.createUser('staff');
        await Promise.all([
            patchUser(otherStaff, changes),
            patchUser(gym.staff, changes, otherStaff),
        ]);
        const rows = await gym.db.queryRows(sql`SELECT FROM users WHERE role = 'staff' AND active`);
        assert.equal(rows.length, 1);
    });
}
