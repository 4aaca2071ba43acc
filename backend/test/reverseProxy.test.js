import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { startServer } from '../app/startServer.js';
import { loadConfig } from '../config/environment.js';
import { IP_LIMIT } from '../routes/rateLimits.js';
import { createApiClient, expectError } from './support/apiClient.js';
import { gym } from './support/sharedGym.js';

// The tests connect from loopback and send the header that a reverse proxy there would.
// Each attempt has a new e-mail, so that only the limit per IP address applies.
const signInFrom = (forwardedFor, client = gym.anonymous) =>
    client.post(
        '/auth/sign-in',
        { email: `${randomUUID()}@example.com`, password: randomUUID() },
        { 'X-Forwarded-For': forwardedFor },
    );

const expectAllowed = response => expectError(response, 401, 'BAD_CREDENTIALS');
const expectLimited = response => expectError(response, 429, 'TOO_MANY_REQUESTS');

/** Makes one attempt, then raises its counter to the limit instead of making hundreds more. */
const exhaustLimit = async (forwardedFor, client) => {
    await expectAllowed(signInFrom(forwardedFor, client));
    await gym.db.execute(sql`UPDATE rate_limits SET points = ${IP_LIMIT.maxAttempts}`);
};

const startServerWithTrustProxy = async (trustProxy, testContext) => {
    const config = loadConfig({ ...gym.environment, TRUST_PROXY: trustProxy });
    const server = await startServer({ ...gym.dependencies, config });
    testContext.after(server.stop);
    return createApiClient(`http://127.0.0.1:${server.port}`);
};

test('each client behind the proxy has its own limit', async () => {
    await exhaustLimit('203.0.113.1');

    await expectLimited(signInFrom('203.0.113.1'));
    await expectAllowed(signInFrom('203.0.113.2'));
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
    await exhaustLimit('203.0.113.1');

    await expectLimited(signInFrom('203.0.113.2, 203.0.113.1'));
});

test('the client is identified through a chain of trusted proxies', async context => {
    const client = await startServerWithTrustProxy('loopback, 192.0.2.0/24', context);
    await exhaustLimit('203.0.113.1, 192.0.2.1', client);

    await expectLimited(signInFrom('203.0.113.1, 192.0.2.2', client));
    await expectAllowed(signInFrom('203.0.113.2, 192.0.2.1', client));
});

test('X-Forwarded-For is ignored from a peer that TRUST_PROXY does not list', async context => {
    const client = await startServerWithTrustProxy('192.0.2.1', context);
    await exhaustLimit('203.0.113.1', client);

    await expectLimited(signInFrom('203.0.113.2', client));
});
