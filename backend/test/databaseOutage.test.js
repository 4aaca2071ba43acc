import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createLogger } from '../app/logger.js';
import { connectDatabase } from '../database/connection.js';
import { createLocalEnvironment } from '../dev/environment.js';
import { startMailInbox } from '../dev/mailInbox.js';
import { createTemporaryDatabase } from '../dev/temporaryDatabase.js';
import { createApiClient, expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { sendBlockedRequest, waitForBlockedQuery } from './support/blockedRequest.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { runEntry, startServerProcess } from './support/entryProcess.js';
import { openSocket } from './support/liveClient.js';
import { expectFields, readItemValues } from './support/responses.js';
import { waitUntil } from './support/waitUntil.js';

const CLOSE_TRY_AGAIN_LATER = 1013;
const EMAIL = 'ana@example.com';
const CREATE_STAFF_COMMAND = `console.js create-staff --email ${EMAIL} --name Ana --timezone UTC --country GB`;

// One server process for every test, and the only one on its database: nothing else can run its jobs.
const database = await createTemporaryDatabase('test');
const db = connectDatabase(database.url, createLogger('silent'));
const proxy = await startDatabaseProxy(database.url);
const inbox = await startMailInbox();
const environment = createLocalEnvironment({ databaseUrl: proxy.url, smtpUrl: inbox.smtpUrl });
await runEntry(CREATE_STAFF_COMMAND.split(' '), { environment, stdin: NEW_PASSWORD });
const server = await startServerProcess(environment);

const anonymous = createApiClient(server.url);
const auth = createAuthClient({ url: server.url, anonymous });
const tokens = await expectSuccess(auth.signIn(EMAIL, NEW_PASSWORD));
const staff = createApiClient(server.url, () => tokens.accessToken);

const waitForHealthStatus = status =>
    waitUntil(async () => (await anonymous.get('/health')).status === status);

const startOutage = async () => {
    proxy.startOutage();
    await waitForHealthStatus(503);
};

const endOutage = async () => {
    proxy.endOutage();
    await waitForHealthStatus(200);
};

/** Reconnects until the server sends `ready`, as the app does. */
const subscribeWithRetries = () =>
    waitUntil(async () => {
        const client = await openSocket(server.url);
        const { socket, messages } = client;
        client.sendMessage({ type: 'auth', token: tokens.accessToken });
        await waitUntil(() => messages.length > 0 || socket.readyState === socket.CLOSED);
        return messages.length > 0 && client;
    });

beforeEach(endOutage);
after(async () => {
    await server.stop('SIGKILL');
    await Promise.all([proxy.stop(), inbox.stop(), db.close()]);
    await database.drop();
});

for (const [description, sendRequest] of Object.entries({
    'a read': () => staff.get('/bookings'),
    'a write': () => staff.patch('/settings', { autoConfirm: true }),
    'a sign-in': () => auth.signIn(EMAIL, NEW_PASSWORD),
    'a token refresh': () => auth.refreshTokens(tokens),
})) {
    test(`${description} gives UNAVAILABLE during an outage, and succeeds unchanged after it`, async () => {
        await startOutage();
        await expectError(sendRequest(), 503, 'UNAVAILABLE');

        await endOutage();
        await expectSuccess(sendRequest());
    });
}

test('a write that loses its connection gives UNAVAILABLE, and its retry is applied once', async () => {
    const interval = { start: '2100-01-01T09:00:00Z', end: '2100-01-01T17:00:00Z' };
    const headers = { 'Idempotency-Key': randomUUID() };
    const sendRequest = () => staff.post('/time-off', interval, headers);

    await expectError(
        sendBlockedRequest(db, { sendRequest, whileBlocked: startOutage }),
        503,
        'UNAVAILABLE',
    );
    await endOutage();
    const { id } = await expectSuccess(sendRequest());

    assert.deepEqual(await readItemValues(staff.get('/time-off'), 'id'), [id]);
});

test('an outage closes sockets with a code that asks for a retry, not a sign-in', async () => {
    const client = await subscribeWithRetries();

    await startOutage();

    assert.equal(await client.waitForClose(), CLOSE_TRY_AGAIN_LATER);
});

test('a socket that authenticates during an outage is asked to retry', async () => {
    await startOutage();
    const client = await openSocket(server.url);

    client.sendMessage({ type: 'auth', token: tokens.accessToken });

    assert.equal(await client.waitForClose(), CLOSE_TRY_AGAIN_LATER);
});

test('a reconnected client refetches the change that it missed and receives later events', async () => {
    await startOutage();
    await db.execute(sql`UPDATE settings SET cancel_lead_hours = 48`);
    await endOutage();

    const client = await subscribeWithRetries();

    await expectFields(staff.get('/settings'), { cancelLeadHours: 48 });
    await expectSuccess(staff.patch('/settings', { cancelLeadHours: 24 }));
    await client.waitForEvent('settings.changed');
});

test('the job worker sends mail after an outage', async () => {
    await startOutage();
    await endOutage();

    await expectSuccess(auth.requestCode(EMAIL));

    assert.equal((await waitUntil(() => inbox.messages[0])).to, EMAIL);
});

test('an outage during a job neither stops the server nor loses the job', async () => {
    inbox.messages.length = 0;
    await db.runTransaction(async transaction => {
        // Blocks the job where it stores the reset code.
        await transaction.execute(sql`LOCK TABLE verification_codes`);
        await expectSuccess(auth.requestCode(EMAIL));
        await waitForBlockedQuery(db, 'relation');
        await startOutage();
    });

    await endOutage();

    assert.equal((await waitUntil(() => inbox.messages[0])).to, EMAIL);
});
