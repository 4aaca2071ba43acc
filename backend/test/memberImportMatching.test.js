import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseMember } from '../app/models/personalData.js';
import { expectSuccess } from './support/apiClient.js';
import {
    applyImport,
    expectImportRefusal,
    expectNoChange,
    findMembers,
} from './support/consoleCommands.js';
import { dumpTables } from './support/databaseDump.js';
import { MEMBER_LIST, createList } from './support/memberLists.js';
import { gym } from './support/sharedGym.js';

test('a rerun changes nothing', async () => {
    await applyImport(MEMBER_LIST);
    await expectNoChange(() => applyImport(MEMBER_LIST));
});

test('a rerun changes nothing after a member with no e-mail or number was edited', async () => {
    await applyImport(MEMBER_LIST);
    const { id } = (await findMembers())[2];
    await expectSuccess(gym.staff.patch(`/users/${id}`, { name: 'Jo', phone: '07700 900999' }));
    await expectNoChange(() => applyImport(MEMBER_LIST));
});

test('a rerun does not restore an erased member', async () => {
    await applyImport(MEMBER_LIST);
    await eraseMember(gym.db, { id: (await findMembers())[2].id, now: gym.clock.getTime() });
    await expectNoChange(() => applyImport(MEMBER_LIST));
});

test('concurrent imports of one file create each member once', async () => {
    await Promise.all([applyImport(MEMBER_LIST), applyImport(MEMBER_LIST)]);
    assert.equal((await findMembers()).length, 3);
});

for (const [description, cells] of Object.entries({
    'number and name': '"PATEL, Raj",,,,0072',
    'a number without its leading zeros': 'Raj Patel,,,,72',
    'name and e-mail': 'Raj Patel,raj@example.com,,,',
    'name and phone': 'raj patel,,07700900202,,',
})) {
    test(`credits go to the member who matches by ${description}`, async () => {
        await applyImport(MEMBER_LIST);
        await applyImport(createList(`${cells},,,,4,2069-01-01`));
        assert.deepEqual(await gym.getRemainingCredits((await findMembers())[1]), [4]);
    });
}

for (const [description, row, expectedMessage] of [
    ["another member's number", 'Mia Patel,raj@example.com,,,0072', /belongs to "Raj Patel"/],
    [
        'a known name and e-mail but another birthday',
        'Raj Patel,raj@example.com,,1999-01-01',
        /may or may not be/,
    ],
    [
        'a known name and no detail to compare',
        '"Park, Ji-ho",park@example.com',
        /may or may not be/,
    ],
    ['another name for the same details', 'Rajesh Patel,raj@example.com', /may or may not be/],
    ['a new number for a known member', 'Raj Patel,raj@example.com,,,9', /details are those of/],
]) {
    test(`a row with ${description} is refused`, async () => {
        await applyImport(MEMBER_LIST);
        await expectImportRefusal(createList(row), expectedMessage);
    });
}

test('a row that matches two members is refused', async () => {
    await applyImport(createList('Al Wood,,07700900001,,1', 'Al Wood,,07700900001,,2'));
    await expectImportRefusal(createList('Al Wood,,07700900001'), /may or may not be/);
});

test('the same name with other details is another member', async () => {
    await applyImport(createList('Al Wood,,07700900001', 'Al Wood,,07700900002'));
    assert.equal((await findMembers()).length, 2);
});

test("a row with an employee's e-mail becomes a separate member without a login", async () => {
    await applyImport(createList(`${gym.staff.name},${gym.staff.email}`));
    assert.equal((await findMembers())[0].email, null);
});

test('a second row of one member adds its membership and does not repeat the credits', async () => {
    await applyImport(
        createList(
            'Al Wood,,,,1,Monthly,2060-01-01,2060-01-31,4,2060-12-31',
            'Al Wood,,,,1,Monthly,2060-02-01,2060-02-28,4,2060-12-31',
        ),
    );
    const dump = await dumpTables(gym.db);
    assert.equal(dump.memberships.length, 2);
    assert.equal(dump.credit_batches.length, 1);
});

test('overlapping memberships in one file are refused', () =>
    expectImportRefusal(
        createList('Al,,,,1,Annual,2060-01-01,2060-12-31', 'Al,,,,1,Monthly,2060-02-01,2060-02-28'),
        /Line 3: .* overlaps .* on line 2/,
    ));

for (const [description, row, expectedNote] of [
    ['phone', 'Zoë Marín,,07700900999,,0071', /Phone "\+447700900999" is not saved/],
    ['membership', 'Zoë Marín,,,,0071,Annual,2021-01-01,2021-12-31', /overlaps .* is not added/],
    ['credit balance', 'Zoë Marín,,,,0071,,,,9,2069-11-30', /Not added: 9 credits/],
]) {
    test(`a different ${description} is reported and the stored one is kept`, async () => {
        await applyImport(MEMBER_LIST);
        assert.match(await expectNoChange(() => applyImport(createList(row))), expectedNote);
    });
}
