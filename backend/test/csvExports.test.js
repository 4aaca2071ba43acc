import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { eraseMember } from '../app/models/personalData.js';
import { expectSuccess } from './support/apiClient.js';
import {
    applyImport,
    createFilePath,
    expectNoChange,
    runConsole,
    runExport,
} from './support/consoleCommands.js';
import { MEMBER_LIST } from './support/memberLists.js';
import { gym } from './support/sharedGym.js';

const FORMULA_NAMES = ['=1+1', '+Al', '-Bo', '@Cy', '="Di"'];

const readExport = async (...args) => parse(await runExport(...args), { bom: true, columns: true });

const createMembers = async names => {
    for (const name of names) {
        await expectSuccess(
            gym.staff.post('/users', { role: 'member', name, phone: '07700900001' }),
        );
    }
};

const createVariedMembers = async () => {
    await applyImport(MEMBER_LIST);
    await createMembers([...FORMULA_NAMES, "'Ana", "'t Hart", 'Ed; "E"', 'Flo', 'Flo']);
};

test('the member export has the details, the membership and the usable credits', async () => {
    await applyImport(MEMBER_LIST);
    assert.deepEqual((await readExport('export-members'))[0], {
        Name: 'Zoë Marín',
        Email: 'zoe@example.com',
        Phone: "'+447700900201",
        'Date of birth': '1985-07-23',
        'Member number': '0071',
        Plan: 'Annual',
        'Membership start': '2020-02-01',
        'Membership end': '2070-01-31',
        'Membership status': 'active',
        Credits: '6',
        'Credits expire': '2069-11-30',
        Account: 'active',
    });
});

test('a name that starts like a formula is exported as text', async () => {
    await createMembers(FORMULA_NAMES);
    assert.deepEqual(
        (await readExport('export-members')).map(row => row.Name),
        FORMULA_NAMES.map(name => `'${name}`),
    );
});

test('the member export leaves out employees and erased members', async () => {
    const { id } = await gym.createUser('member');
    await eraseMember(gym.db, { id, now: gym.clock.getTime() });
    assert.deepEqual(await readExport('export-members'), []);
});

test('importing our own export changes nothing', async () => {
    await createVariedMembers();
    await gym.bookSlot(await gym.createMember(), await gym.createProvider());
    const content = await runExport('export-members');
    assert.match(await expectNoChange(() => applyImport(content)), /0 rows with a note/);
});

test('our own export is accepted when a stored name looks like a damaged cell', async () => {
    await createMembers(['#REF!', 'Al\u001b[31m', 'B\ufffd', 'Cy\nDi']);
    const content = await runExport('export-members');
    await expectNoChange(() => applyImport(content));
});

test('our own export gives the same members in an empty gym', async () => {
    await createVariedMembers();
    const content = await runExport('export-members');
    await gym.reset();
    await applyImport(content);
    assert.equal(await runExport('export-members'), content);
});

test("the booking export has times in the gym's timezone and names as text", async () => {
    await gym.reset({ timezone: 'America/New_York' });
    const member = await gym.createMember({ name: '=Al' });
    await gym.bookSlot(member, await gym.createProvider({ name: '@Bo' }), '2027-03-03T15:00:00Z');
    assert.deepEqual(await readExport('export-bookings'), [
        {
            Date: '2027-03-03',
            Start: '10:00',
            End: '11:00',
            Member: "'=Al",
            'Member number': member.memberNo,
            Provider: "'@Bo",
            Type: 'one-to-one',
            'Group window': '',
            Status: 'tentative',
            'Credit returned': 'no',
            'Cancellation reason': '',
        },
    ]);
});

test('--from and --to include both dates', async () => {
    const member = await gym.createMember();
    const provider = await gym.createProvider();
    for (const day of [2, 3, 4, 5]) {
        await gym.bookSlot(member, provider, `2027-03-0${day}T10:00:00Z`);
    }
    const rows = await readExport('export-bookings', '--from', '2027-03-03', '--to', '2027-03-04');
    assert.deepEqual(
        rows.map(row => row.Date),
        ['2027-03-03', '2027-03-04'],
    );
});

test('an export does not overwrite a file', async () => {
    const filePath = createFilePath();
    await writeFile(filePath, MEMBER_LIST);
    assert.match((await runConsole('export-members', filePath)).stderr, /already exists/);
    assert.equal(await readFile(filePath, 'utf8'), MEMBER_LIST);
});
