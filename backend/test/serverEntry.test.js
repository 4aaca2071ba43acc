import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createLogger } from '../app/logger.js';
import { connectDatabase } from '../database/connection.js';
import { createLocalEnvironment } from '../dev/environment.js';
import { startMailInbox } from '../dev/mailInbox.js';
import { createTemporaryDatabase } from '../dev/temporaryDatabase.js';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD } from './support/authClient.js';
import { dumpTables } from './support/databaseDump.js';
import { runEntry, runWithServer } from './support/entryProcess.js';
import { startConcurrently } from './support/responses.js';

const inbox = await startMailInbox();
let database;
let environment;

const expectHealthy = client => expectSuccess(client.get('/health'));

beforeEach(async () => {
    database = await createTemporaryDatabase('test');
    environment = createLocalEnvironment({ databaseUrl: database.url, smtpUrl: inbox.smtpUrl });
});
afterEach(() => database?.drop());
after(() => inbox.stop());

for (const [name, value] of [
    ['DATABASE_URL', undefined],
    ['TOKEN_SECRET', undefined],
    ['TOKEN_SECRET', 'only-31-characters-in-this-text'],
    ['SMTP_URL', undefined],
    ['MAIL_FROM', undefined],
    ['PUBLIC_URL', undefined],
]) {
    test(`the server refuses to start and names ${name} when it is ${value ?? 'missing'}`, async () => {
        const { exitCode, stderr } = await runEntry(['server.js'], {
            environment: { ...environment, [name]: value },
        });
        assert.equal(exitCode, 1);
        assert.deepEqual(
            Object.keys(environment).filter(key => stderr.includes(key)),
            [name],
        );
    });
}

test('the server migrates a new database and stores no records', async () => {
    await runWithServer(environment, expectHealthy);
    const db = connectDatabase(database.url, createLogger('silent'));
    try {
        assert.deepEqual(await db.queryRows(sql`SELECT FROM bookings`), []);
        assert.deepEqual(await dumpTables(db), {});
    } finally {
        await db.close();
    }
});

test('two servers start concurrently on a new database and exit with 0 on SIGTERM', async () => {
    const exitCodes = await Promise.all(
        startConcurrently(2, () => runWithServer(environment, expectHealthy)),
    );
    assert.deepEqual(exitCodes, [0, 0]);
});

test('a Staff account created on an unmigrated database can sign in', async () => {
    const command =
        'console.js create-staff --email ana@example.com --name Ana --timezone UTC --country GB';
    await runEntry(command.split(' '), { environment, stdin: NEW_PASSWORD });
    await runWithServer(environment, client =>
        expectSuccess(
            client.post('/auth/sign-in', { email: 'ana@example.com', password: NEW_PASSWORD }),
        ),
    );
});

test('/health gives UNAVAILABLE once the database is gone', async () => {
    await runWithServer(environment, async client => {
        await expectHealthy(client);
        await database.drop();
        database = null;
        await expectError(client.get('/health'), 503, 'UNAVAILABLE');
    });
});

test('the server names an invalid TRUST_PROXY', async () => {
    const { stderr } = await runEntry(['server.js'], {
        environment: { ...environment, TRUST_PROXY: 'true' },
    });
    assert.match(stderr, /TRUST_PROXY/);
});
