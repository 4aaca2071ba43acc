import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import {
    editMembership,
    freezeMembership,
    unfreezeMembership,
} from './support/membershipRequests.js';
import {
    assertFields,
    countOutcomes,
    expectFields,
    expectInvalidField,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

const RENEWAL_DATES = { startDate: '2028-01-01', endDate: '2028-12-31' };
let member;

const patchMembership = fields => editMembership(gym.staff, member.membership, fields);
const readClient = () => expectSuccess(gym.staff.get(`/clients/${member.id}`));

beforeEach(async () => {
    member = await gym.createMember();
});

test('PATCH changes only the given fields', async () => {
    await expectFields(patchMembership({ planName: 'Off-peak' }), {
        planName: 'Off-peak',
        startDate: '2027-01-01',
        endDate: '2027-12-31',
        status: 'active',
    });
});

test('blank notes clear the stored notes', async () => {
    const edited = await expectSuccess(patchMembership({ notes: 'Pays in cash' }));
    await expectFields(editMembership(gym.staff, edited, { notes: '' }), { notes: null });
});

for (const [field, date] of [
    ['endDate', '2026-12-31'],
    ['startDate', '2028-01-01'],
]) {
    test(`${field} alone cannot reverse the order of the dates`, async () => {
        await expectInvalidField(patchMembership({ [field]: date }), 'endDate');
    });
}

test('a later endDate makes an expired membership active', async () => {
    gym.clock.setTime('2028-01-05T08:00:00Z');
    await expectFields(patchMembership({ endDate: '2028-01-31' }), { status: 'active' });
});

test('an edit requires the version', async () => {
    await expectInvalidField(patchMembership({ version: undefined, planName: 'Gold' }), 'version');
});

test('the later of two saves is STALE_EDIT and is not stored', async () => {
    await expectSuccess(patchMembership({ planName: 'Off-peak' }));
    await expectError(patchMembership({ planName: 'Gold' }), 409, 'STALE_EDIT');
    assertFields((await readClient()).membership, { planName: 'Off-peak' });
});

test('a stale save succeeds with the version that STALE_EDIT returns', async () => {
    await expectSuccess(patchMembership({ planName: 'Off-peak' }));
    const { current } = await expectError(patchMembership({ planName: 'Gold' }), 409, 'STALE_EDIT');
    await expectFields(editMembership(gym.staff, current, { planName: 'Gold' }), {
        planName: 'Gold',
    });
});

test('one of several concurrent saves succeeds', async () => {
    const responses = startConcurrently(4, index => patchMembership({ planName: `Plan ${index}` }));
    assert.deepEqual(await countOutcomes(responses), { 200: 1, STALE_EDIT: 3 });
});

test('a freeze makes the previous version stale', async () => {
    await expectSuccess(freezeMembership(gym.staff, member.membership));
    await expectError(patchMembership({ planName: 'Gold' }), 409, 'STALE_EDIT');
});

for (const [action, sendRequest] of Object.entries({
    freezing: freezeMembership,
    unfreezing: unfreezeMembership,
})) {
    test(`${action} with a stale version is STALE_EDIT`, async () => {
        await expectSuccess(patchMembership({ planName: 'Gold' }));
        await expectError(sendRequest(gym.staff, member.membership), 409, 'STALE_EDIT');
    });
}

test("the client's detail lists a renewal after the current membership", async () => {
    const renewal = await gym.createMembership(member, RENEWAL_DATES);
    const { memberships } = await readClient();
    assert.deepEqual(
        memberships.map(({ id }) => id),
        [member.membership.id, renewal.id],
    );
});

test('an edit cannot overlap the renewal', async () => {
    await gym.createMembership(member, RENEWAL_DATES);
    await expectError(patchMembership({ endDate: '2028-01-01' }), 400, 'INVALID_INPUT');
});

test('a cancelled membership cannot be reactivated over its replacement', async () => {
    const cancelled = await expectSuccess(patchMembership({ status: 'cancelled' }));
    await gym.createMembership(member);
    await expectError(
        editMembership(gym.staff, cancelled, { status: 'active' }),
        400,
        'INVALID_INPUT',
    );
});
