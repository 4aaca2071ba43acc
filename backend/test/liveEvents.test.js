import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../app/startServer.js';
import { expectError } from './support/apiClient.js';
import { flushEvents, subscribeAs } from './support/liveClient.js';
import { gym } from './support/sharedGym.js';

const subscribe = user => subscribeAs(user, gym.url);

test('a booking sends slots.changed, which names no member, to other members', async () => {
    const trainer = await gym.createProvider();
    const observer = await subscribe(await gym.createMember());

    await gym.bookSlot(await gym.createMember(), trainer);
    await flushEvents(gym, [observer]);

    assert.deepEqual(observer.messages.slice(1, -1), [
        { type: 'slots.changed', providerId: trainer.id, date: '2027-03-03' },
    ]);
});

test('booking.changed reaches only the member, the provider and general Staff', async () => {
    const [member, trainer] = [await gym.createMember(), await gym.createProvider()];
    const others = [await gym.createMember(), await gym.createProvider({ role: 'doctor' })];
    const clients = await Promise.all([member, trainer, gym.staff, ...others].map(subscribe));

    await gym.bookSlot(member, trainer);
    await flushEvents(gym, clients);

    assert.deepEqual(
        clients.map(client => client.listEvents('booking.changed').length),
        [1, 1, 1, 0, 0],
    );
});

test("credits.changed reaches the member's trainer and no other trainer", async () => {
    const [member, trainer] = [await gym.createMember(), await gym.createProvider()];
    await gym.bookSlot(member, trainer);
    const [ownTrainer, otherTrainer] = await Promise.all(
        [trainer, await gym.createProvider()].map(subscribe),
    );

    await gym.createBatch(member);

    assert.equal((await ownTrainer.waitForEvent('credits.changed')).memberId, member.id);
    await flushEvents(gym, [otherTrainer]);
    assert.deepEqual(otherTrainer.listEvents('credits.changed'), []);
});

test('a transaction that rolls back sends no event', async () => {
    const member = await gym.createMember();
    const client = await subscribe(member);
    await flushEvents(gym, [client]);
    client.messages.length = 0;

    const overlappingMembership = {
        memberId: member.id,
        planName: 'Monthly',
        startDate: '2027-03-01',
        endDate: '2027-03-31',
    };
    await expectError(gym.staff.post('/memberships', overlappingMembership), 400, 'INVALID_INPUT');
    await flushEvents(gym, [client]);

    assert.deepEqual(client.listEvents('membership.changed'), []);
});

test('an event reaches a socket on another server', async testContext => {
    const secondServer = await startServer(gym.dependencies);
    testContext.after(secondServer.stop);
    const member = await gym.createMember({ hasMembership: false });
    const client = await subscribeAs(member, `http://127.0.0.1:${secondServer.port}`);

    await gym.createMembership(member);

    assert.equal((await client.waitForEvent('membership.changed')).memberId, member.id);
});
