import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createLogger } from '../app/logger.js';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { subscribeAs } from './support/liveClient.js';
import { postRecord } from './support/medicalRequests.js';
import { SMALL_JPEG } from './support/photoFiles.js';
import { startTestGym } from './support/testGym.js';
import { waitUntil } from './support/waitUntil.js';

const logLines = [];
const gym = await startTestGym({
    logger: createLogger('debug', { write: line => logLines.push(line) }),
});
const auth = createAuthClient(gym);

beforeEach(async () => {
    await gym.reset();
    logLines.length = 0;
});
after(() => gym.stop());

const getRequestId = response => response.headers.get('X-Request-Id');

const listRequestEntries = response =>
    logLines
        .map(line => JSON.parse(line))
        .filter(entry => entry.req?.id === getRequestId(response));

const waitForCompletionEntry = response =>
    waitUntil(() => listRequestEntries(response).find(entry => entry.res));

// A timestamp could contain a numeric secret by chance.
const removeTimestamp = line => JSON.stringify({ ...JSON.parse(line), time: undefined });

const assertNotLogged = async secrets => {
    // Once a later request is logged, so is every earlier one.
    await waitForCompletionEntry(await gym.anonymous.get('/health'));
    const lines = logLines.map(removeTimestamp);
    assert.deepEqual(
        lines.filter(line => secrets.some(secret => line.includes(secret))),
        [],
    );
};

/** Makes PostgreSQL raise an error whose detail quotes the whole row. */
const postFailingRecord = async fields => {
    const physio = await gym.createUser('physio');
    const member = await gym.createUser('member');
    await gym.db.execute(
        sql`ALTER TABLE medical_record_versions ADD CONSTRAINT always_fails CHECK (false)`,
    );
    try {
        return await postRecord(physio, member, fields);
    } finally {
        await gym.db.execute(sql`ALTER TABLE medical_record_versions DROP CONSTRAINT always_fails`);
    }
};

test('a request is logged as JSON with its id, method, route pattern and status', async () => {
    const response = await gym.staff.get(`/users/${gym.staff.id}`);

    const { req, res } = await waitForCompletionEntry(response);

    assert.deepEqual(req, { id: getRequestId(response), method: 'GET' });
    assert.deepEqual(res, { status: 200, route: '/users/:id' });
});

test('each request has its own id', async () => {
    assert.notEqual(
        getRequestId(await gym.anonymous.get('/health')),
        getRequestId(await gym.anonymous.get('/health')),
    );
});

test("a server error's cause is logged under the request id", async () => {
    const response = await postFailingRecord();

    await expectError(response, 500, 'INTERNAL');
    assert.match(listRequestEntries(response)[0].err.message, /always_fails/);
});

test('the row that a database error quotes is not logged', async () => {
    await expectError(postFailingRecord({ note: 'Torn meniscus' }), 500, 'INTERNAL');

    await assertNotLogged(['meniscus']);
});

test('accepted and refused passwords are not logged', async () => {
    const { email, password } = gym.staff;
    const incorrectPassword = randomUUID();
    await expectSuccess(auth.signIn(email, password));
    await expectError(auth.signIn(email, incorrectPassword), 401, 'BAD_CREDENTIALS');

    await assertNotLogged([password, incorrectPassword]);
});

test('a body that is not valid JSON is not logged', async () => {
    const response = await fetch(`${gym.url}/auth/sign-in`, {
        method: 'POST',
        body: '{"password":unquoted}',
    });
    assert.equal(response.status, 400);

    await assertNotLogged(['unquoted']);
});

test('access and refresh tokens are not logged', async () => {
    const tokens = await expectSuccess(auth.signIn(gym.staff.email, gym.staff.password));
    const nextTokens = await expectSuccess(auth.refreshTokens(tokens));
    await expectSuccess(auth.signOut(nextTokens));
    await expectError(auth.getProfile(tokens), 401, 'UNAUTHENTICATED');

    await assertNotLogged([
        tokens.accessToken,
        tokens.refreshToken,
        nextTokens.accessToken,
        nextTokens.refreshToken,
    ]);
});

test("a socket's token is not logged", async () => {
    await subscribeAs(gym.staff, gym.url);

    await assertNotLogged([await gym.staff.getAccessToken()]);
});

test("a calendar feed's token is not logged, even in a path that matches no route", async () => {
    const member = await gym.createUser('member');
    const { pathname } = new URL((await expectSuccess(member.put('/calendar-feed'))).url);
    const [, , token] = pathname.split('/');
    await expectSuccess(gym.anonymous.get(pathname));
    await expectError(gym.anonymous.get(`/calendars/${token}`), 404, 'NOT_FOUND');

    await assertNotLogged([token]);
});

test('a reset code is not logged', async () => {
    const code = await auth.obtainCode(gym.staff.email);
    await expectSuccess(auth.resetPassword(gym.staff.email, code));

    await assertNotLogged([code, NEW_PASSWORD]);
});

test('search text is not logged', async () => {
    await expectSuccess(gym.staff.get('/clients', { q: 'okonkwo' }));

    await assertNotLogged(['okonkwo']);
});

test('medical content is not logged', async () => {
    const physio = await gym.createUser('physio');
    const member = await gym.createUser('member');
    await expectSuccess(
        postRecord(physio, member, {
            note: 'Torn meniscus',
            weightKg: '287.53',
            photos: SMALL_JPEG,
        }),
    );
    await expectSuccess(member.get('/medical'));
    await expectSuccess(member.get('/users/me/data'));

    await assertNotLogged(['meniscus', '287.53', 'photo.jpg', 'base64']);
});
