import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { startServer } from '../app/startServer.js';
import { connectDatabase } from '../database/connection.js';
import { createTemporaryDatabase } from '../dev/temporaryDatabase.js';
import { createApiClient, expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, requestSlot } from './support/bookingRequests.js';
import { dumpTables } from './support/databaseDump.js';
import { CANCELLATION_SUBJECT } from './support/mailMessages.js';
import { postRecord } from './support/medicalRequests.js';
import { SMALL_JPEG, createFormData } from './support/photoFiles.js';
import { startTestGym } from './support/testGym.js';
import { waitUntil } from './support/waitUntil.js';

const runProgram = promisify(execFile);

const gym = await startTestGym();
await gym.reset();
const { staff } = gym;
const physio = await gym.createProvider({ role: 'physio' });
const member = await gym.createMember({ name: 'Inés Díaz' });
const otherMember = await gym.createMember();
const booking = await gym.bookSlot(member, physio);
await gym.bookWindow(member, await gym.createWindow());
const record = await expectSuccess(
    postRecord(physio, member, { weightKg: '82.5', photos: SMALL_JPEG }),
);
const profile = await expectSuccess(
    member.put('/users/me/photo', createFormData({ photo: SMALL_JPEG })),
);
const feed = await expectSuccess(member.put('/calendar-feed'));

const dumpDirectory = await mkdtemp(path.join(tmpdir(), 'kettlebook-backup-'));
const restoredDatabase = await createTemporaryDatabase('test');
const restoredDb = connectDatabase(restoredDatabase.url, gym.dependencies.logger);
let restoredServer;

/** Sends the access token that was issued before the dump. */
const createRestoredClient = user =>
    createApiClient(`http://127.0.0.1:${restoredServer.port}`, user.getAccessToken);

before(async () => {
    const dumpPath = path.join(dumpDirectory, 'gym.dump');
    await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, gym.database.url]);
    await runProgram('pg_restore', [
        '--no-owner',
        '--single-transaction',
        '--dbname',
        restoredDatabase.url,
        dumpPath,
    ]);
    restoredServer = await startServer({
        ...gym.dependencies,
        config: { ...gym.dependencies.config, databaseUrl: restoredDatabase.url },
    });
});

after(async () => {
    await Promise.all([restoredServer?.stop(), restoredDb.close(), gym.stop()]);
    await restoredDatabase.drop();
    await rm(dumpDirectory, { recursive: true });
});

test('the restored database holds the same rows', async () => {
    assert.deepEqual(await dumpTables(restoredDb), await dumpTables(gym.db));
});

for (const [description, user, requestPath] of [
    ['settings', staff, '/settings'],
    ['membership', member, '/membership'],
    ['credits', member, '/credits'],
    ['bookings', member, '/bookings'],
    ['free slots', member, `/slots?providerId=${physio.id}&date=2027-03-03`],
    ['search results', staff, '/clients?q=ines'],
    ['notifications', physio, '/notifications'],
    ['calendar feed', member, new URL(feed.url).pathname],
    ['medical records', member, '/medical'],
    ['medical photo', member, record.photoUrls[0]],
    ['profile photo', member, profile.photoUrl],
]) {
    test(`the restored server serves the same ${description}`, async () => {
        assert.deepEqual(
            await expectSuccess(createRestoredClient(user).get(requestPath)),
            await expectSuccess(user.get(requestPath)),
        );
    });
}

// The remaining tests write to the restored database, so they follow the comparisons.

test('a restored password signs in', async () => {
    const { email, password } = member;
    await expectSuccess(
        createRestoredClient(gym.anonymous).post('/auth/sign-in', { email, password }),
    );
});

test('a restored booking still takes its slot', async () => {
    await expectError(requestSlot(createRestoredClient(otherMember), physio), 409, 'SLOT_TAKEN');
});

test('member numbers continue from the restored sequence', async () => {
    const { memberNo } = await expectSuccess(
        createRestoredClient(staff).post('/users', {
            role: 'member',
            name: 'Ana',
            phone: '07700 900123',
        }),
    );
    assert.equal(Number(memberNo), Number(otherMember.memberNo) + 1);
});

test('the restored job queue sends mail', async () => {
    await expectSuccess(cancelBooking(createRestoredClient(staff), booking, { reason: 'Unwell' }));

    const { subject } = await waitUntil(() => gym.inbox.messages[0]);
    assert.ok(subject.endsWith(CANCELLATION_SUBJECT));
});
