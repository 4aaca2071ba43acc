import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { openSocket, subscribeAs } from './support/liveClient.js';
import { gym } from './support/sharedGym.js';

const CLOSE_UNAUTHENTICATED = 4401;
const CLOSE_MESSAGE_TOO_BIG = 1009;

const REVOCATIONS = {
    'sign-out': user => user.post('/auth/sign-out'),
    deactivation: user => gym.staff.patch(`/users/${user.id}`, { active: false }),
    'a role change': user => gym.staff.patch(`/users/${user.id}`, { role: 'trainer' }),
};

for (const [name, revoke] of Object.entries(REVOCATIONS)) {
    test(`${name} closes the open socket`, async () => {
        const physio = await gym.createUser('physio');
        const client = await subscribeAs(physio, gym.url);

        await expectSuccess(revoke(physio));

        assert.equal(await client.waitForClose(), CLOSE_UNAUTHENTICATED);
    });
}

for (const firstMessage of ['{"type":"auth","token":"forged"}', '{"type":"ping"}', 'null', '{']) {
    test(`a first message of ${firstMessage} closes the socket`, async () => {
        const client = await openSocket(gym.url);

        client.socket.send(firstMessage);

        assert.equal(await client.waitForClose(), CLOSE_UNAUTHENTICATED);
    });
}

test('a socket that never authenticates receives nothing and is closed', async () => {
    const client = await openSocket(gym.url);

    await gym.staff.patch('/settings', {});

    assert.equal(await client.waitForClose(), CLOSE_UNAUTHENTICATED);
    assert.deepEqual(client.messages, []);
});

test('a message over 4096 bytes closes the socket', async () => {
    const client = await subscribeAs(gym.staff, gym.url);

    client.socket.send('x'.repeat(4097));

    assert.equal(await client.waitForClose(), CLOSE_MESSAGE_TOO_BIG);
});

test('a ping is answered with a pong', async () => {
    const client = await subscribeAs(gym.staff, gym.url);

    client.sendMessage({ type: 'ping' });

    assert.deepEqual(await client.waitForEvent('pong'), { type: 'pong' });
});
