import { test } from 'node:test';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const NO_PROGRESS = {
    provider: false,
    hours: false,
    member: false,
    membership: false,
    credits: false,
};

const expectProgress = completedSteps =>
    expectFields(gym.staff.get('/setup-progress'), { ...NO_PROGRESS, ...completedSteps });

test('an empty gym has completed no step', async () => {
    await expectProgress({});
});

test('a provider without availability rules leaves hours incomplete', async () => {
    await gym.createUser('physio');
    await expectProgress({ provider: true });
});

test('availability rules complete hours', async () => {
    await gym.createProvider();
    await expectProgress({ provider: true, hours: true });
});

test('a membership does not complete credits', async () => {
    await gym.createMember({ creditCount: 0 });
    await expectProgress({ member: true, membership: true });
});

test('a credit batch does not complete membership', async () => {
    await gym.createMember({ hasMembership: false });
    await expectProgress({ member: true, credits: true });
});
