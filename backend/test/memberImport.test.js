import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertAccount } from '../app/models/accounts.js';
import { expectSuccess } from './support/apiClient.js';
import {
    applyImport,
    expectImportRefusal,
    expectNoChange,
    expectOutput,
    findMembers,
    runImport,
} from './support/consoleCommands.js';
import { dumpTables } from './support/databaseDump.js';
import { flushEvents, subscribeAs } from './support/liveClient.js';
import { MEMBER_LIST } from './support/memberLists.js';
import { assertFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const AMBIGUOUS_LIST = 'Name,Date of birth\nAl Wood,05/06/1990';

test('an import creates the members', async () => {
    await applyImport(MEMBER_LIST);
    assert.deepEqual(
        (await findMembers()).map(({ id, ...details }) => Object.values(details)),
        [
            ['Zoë Marín', 'zoe@example.com', '+447700900201', '1985-07-23', '0071'],
            ['Raj Patel', 'raj@example.com', '+447700900202', '1961-05-09', '0072'],
            ['Park, Ji-ho', null, '+447700900203', null, '100001'],
        ],
    );
});

test('an import creates the memberships', async () => {
    await applyImport(MEMBER_LIST);
    const [{ id }] = await findMembers();
    const { membership } = await expectSuccess(gym.staff.get('/membership', { memberId: id }));
    assertFields(membership, {
        planName: 'Annual',
        startDate: '2020-02-01',
        endDate: '2070-01-31',
    });
});

test('opening credits have a ledger entry and no creator', async () => {
    await applyImport(MEMBER_LIST);
    const dump = await dumpTables(gym.db);
    const [batch] = dump.credit_batches;
    assertFields(batch, { remaining: 6, valid_until: '2069-11-30', created_by: null });
    assertFields(dump.credit_ledger[0], { batch_id: batch.id, kind: 'grant', delta: 6 });
});

test('a dry run shows the columns and rows, and saves nothing', async () => {
    const output = await expectNoChange(() => expectOutput(runImport('Client,ID,Locker\nAl,07,3')));
    assert.match(output, /"ID" -> Member number\n {2}"Locker" -> not imported/);
    assert.match(output, /Line 2: new member "Al" \(number 07\)/);
});

test('a member who shares an e-mail gets no login, and the report says so', async () => {
    const output = await applyImport(`${MEMBER_LIST}Mia Patel,RAJ@example.com,,,0073,,,,,`);
    assert.match(output, /Line 5: .*Shares raj@example.com with "Raj Patel" \(line 3\).*no login/);
    assertFields((await findMembers())[2], { name: 'Mia Patel', email: null });
});

test('an account without a profile is attached to the member with its e-mail', async () => {
    await insertAccount(gym.db, { email: 'zoe@example.com', passwordHash: 'hash' });
    await applyImport(MEMBER_LIST);
    assertFields((await findMembers())[0], { name: 'Zoë Marín', email: 'zoe@example.com' });
});

test('generated numbers skip imported ones, also those of later rows', async () => {
    const lastNumber = Number((await gym.createUser('member')).memberNo);
    await applyImport(
        `Name,Phone,ID\nAl,07700900001,\nBo,,${lastNumber + 1}\nCy,,${lastNumber + 3}`,
    );
    await gym.createUser('member', { name: 'Di' });
    assert.deepEqual(
        (await findMembers()).slice(1).map(member => member.name),
        ['Bo', 'Al', 'Cy', 'Di'],
    );
});

test('employees get one live event', async () => {
    const client = await subscribeAs(gym.staff, gym.url);
    await applyImport(MEMBER_LIST);
    await flushEvents(gym, [client]);
    assert.deepEqual(client.listEvents('member.changed'), [{ type: 'member.changed' }]);
});

test('--date-order decides an ambiguous date', async () => {
    await applyImport(AMBIGUOUS_LIST, { dateOrder: 'mdy' });
    assert.equal((await findMembers())[0].dob, '1990-05-06');
});

test('control characters from a file are escaped on the terminal', async () => {
    const { stdout, stderr } = await runImport('Name,ID,\u001b[2J\n\u001b[31mAl,1,');
    assert.match(stdout, /"\\u001b\[2J"/);
    assert.match(stderr, /"\\u001b\[31mAl"/);
});

for (const [description, content, expectedMessage] of [
    [
        'bad rows',
        `${MEMBER_LIST}Al,al@,,,,,,,,\nBo,,12,,,,,,,`,
        /Line 5: Email "al@".*\nLine 6: Phone "12"/,
    ],
    ['an ambiguous date', AMBIGUOUS_LIST, /Line 2: .*"05\/06\/1990".*--date-order/],
    ['Latin-1 text', Buffer.from(MEMBER_LIST, 'latin1'), /not UTF-8.*"CSV UTF-8"/],
    ['UTF-16 text', Buffer.from(AMBIGUOUS_LIST, 'utf16le'), /"CSV UTF-8"/],
    ['more than 25 MB', Buffer.alloc(25 * 1024 * 1024 + 1, 'a'), /larger than 25 MB/],
]) {
    test(`a file with ${description} is refused and nothing is saved`, () =>
        expectImportRefusal(content, expectedMessage));
}

test('a bad row after the first chunk rolls back the earlier rows', () => {
    const rows = Array.from({ length: 1500 }, (_, index) => `Al,${index},`);
    return expectImportRefusal(['Name,ID,Email', ...rows, 'Bo,,bo@'].join('\n'), /Line 1502/);
});

test('an import before create-staff is refused', async () => {
    await gym.deleteAllRows();
    await expectImportRefusal(MEMBER_LIST, /Run create-staff first/);
});

test('the console saves with --apply and exits with 0', async () => {
    await expectOutput(
        runImport(
            'Name,Phone,Date of birth\nSam Reid,07700 900105,03/04/1990',
            '--apply',
            '--date-order',
            'mdy',
        ),
    );
    assert.equal((await findMembers())[0].dob, '1990-03-04');
});

test('the console reports a refused file on standard error and exits with 1', async () => {
    const { exitCode, stderr } = await runImport(
        'Name,Phone,Date of birth\nSam Reid,07700 900105,03/04/1990',
        '--apply',
    );
    assert.equal(exitCode, 1);
    assert.match(stderr, /--date-order/);
});
