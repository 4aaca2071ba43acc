import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { expectSuccess } from './support/apiClient.js';
import { startConcurrently } from './support/responses.js';
import { assertScheduleInvariants } from './support/scheduleInvariants.js';
import { operationArbitrary, runOperations, toHourInterval } from './support/scheduleOperations.js';
import { gym } from './support/sharedGym.js';

// The seed fixes the operations, but not the order in which concurrent ones commit.
const SEED = Number(process.env.PROPERTY_SEED ?? 20270301);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 5);
const MEMBER_COUNT = 5;
const OPERATIONS_PER_ROUND = 16;
const MIN_SUCCESS_RATE = 0.25;

// The last two are after the first day's cancellation deadline, and after its sessions have started.
const ROUND_TIMES = [
    '2027-03-01T09:00:00Z',
    '2027-03-01T10:00:00Z',
    '2027-03-02T09:00:00Z',
    '2027-03-02T10:00:00Z',
    '2027-03-03T06:00:00Z',
    '2027-03-03T11:30:00Z',
];

const roundArbitrary = fc.array(operationArbitrary, {
    minLength: OPERATIONS_PER_ROUND,
    maxLength: OPERATIONS_PER_ROUND,
});
const scenarioArbitrary = fc.record({
    autoConfirm: fc.boolean(),
    rounds: fc.tuple(
        ...ROUND_TIMES.map(time =>
            fc.record({ time: fc.constant(time), operations: roundArbitrary }),
        ),
    ),
});

// The second batch covers only the first week, so moving a booking can change its batch.
const createMemberWithTwoBatches = async () => {
    const member = await gym.createMember({ creditCount: 3 });
    await gym.createBatch(member, { total: 1, validUntil: '2027-03-05' });
    return member;
};

const createWindowWithWaitlist = async ({ provider, start, bookedMember, waitingMembers }) => {
    const groupWindow = await gym.createWindow({
        ...toHourInterval(start),
        providerId: provider.id,
        capacity: 1,
    });
    await gym.bookWindow(bookedMember, groupWindow);
    for (const member of waitingMembers) {
        await expectSuccess(member.post(`/group-windows/${groupWindow.id}/waitlist`));
    }
};

const createInitialSchedule = async autoConfirm => {
    await gym.reset();
    await expectSuccess(gym.staff.patch('/settings', { autoConfirm }));
    const providers = await Promise.all(startConcurrently(2, () => gym.createProvider()));
    const members = await Promise.all(startConcurrently(MEMBER_COUNT, createMemberWithTwoBatches));

    // Each booked member waits for the other's window, so that cancellations lock the same members.
    await createWindowWithWaitlist({
        provider: providers[0],
        start: '2027-03-03T09:00:00Z',
        bookedMember: members[0],
        waitingMembers: [members[1], members[2]],
    });
    await createWindowWithWaitlist({
        provider: providers[1],
        start: '2027-03-03T10:00:00Z',
        bookedMember: members[1],
        waitingMembers: [members[2], members[0]],
    });
    await gym.createWindow({ ...toHourInterval('2027-03-03T11:00:00Z'), capacity: 1 });
    await gym.bookSlot(members[3], providers[0]);
    return { gym, members, providers };
};

test('concurrent schedule changes keep every invariant and never deadlock', async () => {
    const statuses = [];

    const runScenario = async ({ autoConfirm, rounds }) => {
        const schedule = await createInitialSchedule(autoConfirm);
        for (const { time, operations } of rounds) {
            gym.clock.setTime(time);
            for (const { name, status } of await runOperations(operations, schedule)) {
                // A deadlock or a constraint violation is a 500.
                assert.ok(status < 500, `${name} responded ${status} in the round at ${time}`);
                statuses.push(status);
            }
            await assertScheduleInvariants(gym);
        }
    };
    await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
        seed: SEED,
        numRuns: RUN_COUNT,
        unbiased: true,
        // A race does not reproduce reliably enough to shrink.
        endOnFailure: true,
    });

    // Refusing every operation would keep the invariants too.
    const successRate = statuses.filter(status => status < 300).length / statuses.length;
    assert.ok(successRate > MIN_SUCCESS_RATE, `The success rate was only ${successRate}`);
});
