import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { HOUR_MS } from '@kettlebook/domain';
import sql from 'sql-template-tag';
import { updatePasswordHash } from '../app/models/accounts.js';
import { expectSuccess } from './support/apiClient.js';
import { applyImport, expectOutput, findMembers, runConsole } from './support/consoleCommands.js';
import { MEMBER_LIST, createList } from './support/memberLists.js';
import { gym } from './support/sharedGym.js';

const sendInvitations = (...options) => expectOutput(runConsole('send-invitations', ...options));
const sendAtMaximumRate = () => sendInvitations('--per-hour', '36000');
const editUser = (id, fields) => expectSuccess(gym.staff.patch(`/users/${id}`, fields));

const listRecipients = async () => {
    await gym.waitForJobs();
    return gym.inbox.messages.map(message => message.to).sort();
};

// The next reset waits for an empty queue.
afterEach(() =>
    gym.db.execute(sql`
        SELECT graphile_worker.complete_jobs(
            ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()))`),
);

test('an import sends no mail', async () => {
    await applyImport(MEMBER_LIST);
    assert.deepEqual(await listRecipients(), []);
});

test('each imported member with a login is invited once, however often the command runs', async () => {
    await applyImport(MEMBER_LIST);
    await Promise.all([sendAtMaximumRate(), sendAtMaximumRate()]);
    await gym.waitForJobs();
    await sendAtMaximumRate();
    assert.deepEqual(await listRecipients(), ['raj@example.com', 'zoe@example.com']);
});

test('--limit leaves the other members uninvited', async () => {
    await applyImport(MEMBER_LIST);
    await sendInvitations('--limit', '1');
    assert.deepEqual(await listRecipients(), ['zoe@example.com']);
});

test('jobs are spaced by the rate, also across runs', async () => {
    await applyImport(`${MEMBER_LIST}Al,al@example.com`);
    await sendInvitations('--per-hour', '1', '--limit', '2');
    await sendInvitations('--per-hour', '1');
    const jobs = await gym.db.queryRows(sql`
        SELECT run_at AS "runAt" FROM graphile_worker.jobs WHERE run_at > now() ORDER BY run_at`);
    assert.equal(jobs.length, 2);
    assert.equal(jobs[1].runAt - jobs[0].runAt, HOUR_MS);
});

for (const [description, changeMember] of Object.entries({
    'has set a password': id => updatePasswordHash(gym.db, id, 'hash'),
    'was deactivated': id => editUser(id, { active: false }),
    'was invited at a corrected address': id => editUser(id, { email: 'other@example.com' }),
})) {
    test(`a member who ${description} is not invited`, async () => {
        await applyImport(createList('Al,al@example.com'));
        await changeMember((await findMembers())[0].id);
        assert.match(await sendInvitations(), /No imported member is waiting/);
    });
}
