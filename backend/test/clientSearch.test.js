import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readItemValues } from './support/responses.js';
import { startTestGym } from './support/testGym.js';

const PHONES_BY_NAME = {
    'Ana Díaz': '+1 (415) 555-0134',
    'Ana Reed': '07700 900123',
    "Seán O'Brien": '020 7946 0958',
    'Mary-Jane Smith': '07700 900201',
    'Łukasz Weiß': '07700 900202',
    'Zoe\u0308 Novak': '07700 900203',
    'Ольга Петрова': '07700 900204',
    王小明: '07700 900205',
    'محمد علي': '07700 900206',
    'प्रिया शर्मा': '07700 900207',
};

// No test writes, so the tests share one set of members.
const gym = await startTestGym();
await gym.reset();
const membersByName = {};
for (const [name, phone] of Object.entries(PHONES_BY_NAME)) {
    membersByName[name] = await gym.createUser('member', { name, phone });
}
after(() => gym.stop());

const searchNames = searchText =>
    readItemValues(gym.staff.get('/clients', { q: searchText }), 'name');

const CASES_BY_RULE = {
    'ignores case': [
        ['REED', 'Ana Reed'],
        ['DÍAZ', 'Ana Díaz'],
        ['ПЕТРОВА', 'Ольга Петрова'],
    ],
    'ignores accents': [
        ['diaz', 'Ana Díaz'],
        ['dí', 'Ana Díaz'],
        ['réed', 'Ana Reed'],
        ['lukasz weiss', 'Łukasz Weiß'],
    ],
    'ignores the Unicode normalization form': [
        ['di\u0301az', 'Ana Díaz'],
        ['zo\u00eb', 'Zoe\u0308 Novak'],
    ],
    'ignores punctuation': [
        ['obrien', "Seán O'Brien"],
        ["o'brien", "Seán O'Brien"],
        ['O’Brien', "Seán O'Brien"],
        ['mary jane', 'Mary-Jane Smith'],
        ['maryjane', 'Mary-Jane Smith'],
    ],
    'ignores word order': [
        ['diaz ana', 'Ana Díaz'],
        ['Reed,  Ana', 'Ana Reed'],
    ],
    'matches a non-Latin name': [
        ['ольга', 'Ольга Петрова'],
        ['小明', '王小明'],
        ['محمد', 'محمد علي'],
        ['शर्मा', 'प्रिया शर्मा'],
    ],
    'matches a foreign phone number': [
        ['4155550134', 'Ana Díaz'],
        ['555-01', 'Ana Díaz'],
        ['+1 (415) 555-0134', 'Ana Díaz'],
        ['001 415 555 0134', 'Ana Díaz'],
    ],
    'matches a national phone number': [
        ['07700 900123', 'Ana Reed'],
        ['+44 7700 900123', 'Ana Reed'],
        ['+44 (0)7700 900123', 'Ana Reed'],
        ['0044 7700 900123', 'Ana Reed'],
        ['900.123', 'Ana Reed'],
        ['(020) 79', "Seán O'Brien"],
        ['0958', "Seán O'Brien"],
    ],
};

for (const [rule, cases] of Object.entries(CASES_BY_RULE)) {
    for (const [searchText, expectedName] of cases) {
        test(`search ${rule}: "${searchText}" finds ${expectedName}`, async () => {
            assert.deepEqual(await searchNames(searchText), [expectedName]);
        });
    }
}

test('a member number finds its member', async () => {
    assert.deepEqual(await searchNames(membersByName['Ana Reed'].memberNo), ['Ana Reed']);
});

test('every word must match the same member', async () => {
    assert.deepEqual(await searchNames('ana smith'), []);
});

test('an employee is not found', async () => {
    assert.deepEqual(await searchNames('Front Desk'), []);
});

// As a LIKE pattern, none of these would match the name.
for (const searchText of ['reed%ana', '______reed', 'reed\\']) {
    test(`the LIKE metacharacters in "${searchText}" are ignored as punctuation`, async () => {
        assert.deepEqual(await searchNames(searchText), ['Ana Reed']);
    });
}
