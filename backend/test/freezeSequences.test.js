import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import {
    editMembership,
    freezeMembership,
    unfreezeMembership,
} from './support/membershipRequests.js';
import { gym } from './support/sharedGym.js';

const TEN_DAYS = { startDate: '2027-03-03', endDate: '2027-03-12' };
let member;

const createFreeze = fields =>
    expectSuccess(freezeMembership(gym.staff, member.membership, fields));
const readClient = () => expectSuccess(gym.staff.get(`/clients/${member.id}`));

beforeEach(async () => {
    member = await gym.createMember();
});

test('a dated freeze still ends after an edit resubmits the status that it read', async () => {
    const frozen = await createFreeze({ startDate: '2027-03-01', endDate: '2027-03-02' });
    await expectSuccess(
        editMembership(gym.staff, frozen, { planName: 'Gold', status: frozen.status }),
    );
    gym.clock.setTime('2027-03-03T08:00:00Z');
    assert.equal((await readClient()).membership.status, 'active');
});

for (const startDate of ['2028-01-05', '2028-01-11']) {
    test(`ending a freeze before it starts leaves a renewal at ${startDate}`, async () => {
        await gym.createMembership(member, { startDate, endDate: '2028-06-30' });
        const frozen = await createFreeze({ ...TEN_DAYS, extendMembership: true });
        await expectSuccess(unfreezeMembership(gym.staff, frozen));
        assert.equal((await readClient()).memberships[1].startDate, startDate);
    });
}

test('freezing the same past dates twice extends the membership once', async () => {
    const pastFreeze = { startDate: '2027-02-01', endDate: '2027-02-10', extendMembership: true };
    await freezeMembership(gym.staff, await createFreeze(pastFreeze), pastFreeze);
    assert.equal((await readClient()).membership.endDate, '2028-01-10');
});
