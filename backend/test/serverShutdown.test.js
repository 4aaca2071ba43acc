import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MAX_DATE, MIN_DATE, addMilliseconds } from '@kettlebook/domain';
import { createApiClient, expectSuccess } from './support/apiClient.js';
import { sendBlockedRequest } from './support/blockedRequest.js';
import { startServerProcess } from './support/entryProcess.js';
import { countOutcomes, startConcurrently } from './support/responses.js';
import { assertScheduleInvariants } from './support/scheduleInvariants.js';
import { startTestGym } from './support/testGym.js';
import { waitUntil } from './support/waitUntil.js';

const MEMBER_COUNT = 10;
const WINDOW_COUNT = 5;
const RESPONSES_BEFORE_KILL = 20;

// Each test stops a second server on this gym's database. That server reads the system clock.
const gym = await startTestGym();
await gym.reset({ now: new Date() });
after(() => gym.stop());

const createMember = async () => {
    const member = await gym.createMember({ hasMembership: false, creditCount: 0 });
    await gym.createMembership(member, { startDate: MIN_DATE, endDate: MAX_DATE });
    await gym.createBatch(member, { total: 10, validFrom: MIN_DATE, validUntil: MAX_DATE });
    return member;
};

const createWindow = dayIndex => {
    const start = addMilliseconds(gym.clock.getTime(), (dayIndex + 1) * DAY_MS);
    return gym.createWindow({
        start,
        end: addMilliseconds(start, HOUR_MS),
        capacity: MEMBER_COUNT,
    });
};

const createRequest = (member, groupWindow) => ({ member, groupWindow, key: randomUUID() });

const postBooking = (serverUrl, { member, groupWindow, key }) =>
    createApiClient(serverUrl, member.getAccessToken).post(
        '/bookings',
        { groupWindowId: groupWindow.id },
        { 'Idempotency-Key': key },
    );

describe('after SIGKILL during concurrent bookings', () => {
    const acknowledgedBookings = [];
    let members;
    let requestsPerMember;

    before(async () => {
        members = await Promise.all(startConcurrently(MEMBER_COUNT, createMember));
        const groupWindows = await Promise.all(startConcurrently(WINDOW_COUNT, createWindow));
        requestsPerMember = members.map(member =>
            groupWindows.map(groupWindow => createRequest(member, groupWindow)),
        );
        const server = await startServerProcess(gym.environment);

        const bookUntilKilled = async requests => {
            for (const request of requests) {
                acknowledgedBookings.push(await expectSuccess(postBooking(server.url, request)));
                if (acknowledgedBookings.length >= RESPONSES_BEFORE_KILL) {
                    return;
                }
            }
        };
        try {
            // The other members' requests are still in flight when the first member returns.
            await Promise.race(requestsPerMember.map(bookUntilKilled));
        } finally {
            await server.stop('SIGKILL');
        }
    });

    test('every acknowledged booking is stored', async () => {
        for (const booking of acknowledgedBookings) {
            assert.deepEqual(
                await expectSuccess(gym.staff.get(`/bookings/${booking.id}`)),
                booking,
            );
        }
    });

    test('no booking is partly written', () => assertScheduleInvariants(gym));

    test('retrying every request charges each booking once', async () => {
        const responses = requestsPerMember.flat().map(request => postBooking(gym.url, request));

        assert.deepEqual(await countOutcomes(responses), { 201: MEMBER_COUNT * WINDOW_COUNT });
        for (const member of members) {
            assert.deepEqual(await gym.getRemainingCredits(member), [10 - WINDOW_COUNT]);
        }
    });
});

test('SIGTERM finishes the booking in flight before the server exits with 0', async context => {
    const request = createRequest(await createMember(), await createWindow(0));
    const server = await startServerProcess(gym.environment);
    context.after(() => server.stop('SIGKILL'));
    const isRefusingConnections = () =>
        createApiClient(server.url)
            .get('/health')
            .then(
                () => false,
                () => true,
            );
    let exitCodePromise;

    const response = await sendBlockedRequest(gym.db, {
        sendRequest: () => postBooking(server.url, request),
        whileBlocked: async () => {
            exitCodePromise = server.stop('SIGTERM');
            await waitUntil(isRefusingConnections);
        },
    });

    assert.equal(response.status, 201);
    assert.equal(await exitCodePromise, 0);
});

test('SIGTERM to `npm start` reaches the server, which exits with 0', async () => {
    const server = await startServerProcess(gym.environment, [
        'npm',
        'start',
        '--silent',
        '--prefix',
        '..',
    ]);

    assert.equal(await server.stop('SIGTERM'), 0);
});
