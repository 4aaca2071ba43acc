import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { parseMemberList } from '../app/commands/memberImport/parseMemberList.js';
import { HEADER, MEMBER_LIST } from './support/memberLists.js';

const OPTIONS = { country: 'GB', timezone: 'Europe/London', today: '2027-03-01' };

const parseList = text => {
    const rows = [...parseMemberList(text, OPTIONS).rows];
    return { goodRows: rows.filter(row => row.values), badRows: rows.filter(row => row.errors) };
};
const parseValues = text => {
    const { goodRows, badRows } = parseList(text);
    assert.deepEqual(badRows, []);
    return goodRows.map(row => row.values);
};
const editList = (text, replacement) => MEMBER_LIST.replace(text, replacement);
const rewriteList = options => stringify(parse(MEMBER_LIST), options);

for (const [description, text] of Object.entries({
    semicolons: rewriteList({ delimiter: ';' }),
    tabs: rewriteList({ delimiter: '\t' }),
    'mixed line endings': editList('\n', '\r\n'),
    'an apostrophe before each cell': rewriteList({ cast: { string: cell => `'${cell}` } }),
    'a number written as a formula': editList('0071', '="0071"'),
    'a title, empty rows and a footer': `Members, March\n\n${MEMBER_LIST},,,\nTotal records: 3\n`,
    'a totals row': `${MEMBER_LIST}Total,,,,,,,,6,\n`,
    'a repeated header': editList('Raj', `${HEADER}\nRaj`),
    placeholders: editList('0072,,,,,', '0072,None,N/A,-,0,null'),
    'a phone saved as a decimal': editList('07700 900201', '7700900201.0'),
    'credits with a unit': editList(',6,', ',6 sessions,'),
    'full-width digits': editList(',6,', ',６,'),
    'other header words': editList(
        HEADER,
        'CLIENT NAME,e-mail_address,Cell Phone,DOB (dd/mm/yyyy),Member #,Pricing Option,Activation Date,Expiration Date,Visits Remaining,Credit expiry',
    ),
})) {
    test(`a list with ${description} gives the same members`, () => {
        assert.deepEqual(parseValues(text), parseValues(MEMBER_LIST));
    });
}

for (const spelling of [
    '23/07/1985',
    '7/23/1985 12:00:00 AM',
    '23.7.85',
    '1985/7/23',
    '19850723',
    '23-Jul-85',
    'Tuesday, July 23rd, 1985',
    '1985-07-23T00:00:00.000Z',
]) {
    test(`"${spelling}" is read as 1985-07-23`, () => {
        assert.equal(parseValues(editList('1985-07-23', `"${spelling}"`))[0].dob, '1985-07-23');
    });
}

test('one unambiguous date decides the order of the others', () => {
    assert.equal(parseValues('Name,DOB\nAl,05/06/1990\nBo,12/31/1990')[0].dob, '1990-05-06');
});

test('the mobile number is preferred, and the home number is the fallback', () => {
    const rows = parseValues('Name,Home phone,Mobile\nAl,02079460001,07700900001\nBo,02079460002,');
    assert.deepEqual(
        rows.map(row => row.phone),
        ['+447700900001', '+442079460002'],
    );
});

test('"Name" beside "Surname" is the first name', () => {
    assert.equal(parseValues('Name,Surname,ID\nAl,Null,1')[0].name, 'Al Null');
});

for (const [text, expectedStatus] of Object.entries({
    'On hold': 'frozen',
    CANCELED: 'cancelled',
    Inactive: 'cancelled',
})) {
    test(`the status "${text}" of an unfinished membership is read as ${expectedStatus}`, () => {
        const [row] = parseValues(`Name,Plan,Start,End,Status\nAl,A,2027-01-01,2027-12-31,${text}`);
        assert.equal(row.membership.status, expectedStatus);
    });
}

test('rows with the same invalid membership are each reported', () => {
    const { badRows } = parseList('Name,Plan,Start\nAl,A,2027-01-01\nBo,A,2027-01-01');
    assert.deepEqual(badRows[1], { ...badRows[0], line: 3 });
});

test('line numbers count titles, empty rows and line breaks inside cells', () => {
    const { goodRows } = parseList('Title\r\n\r\nName,ID,Notes\r\nAl,1,"a\r\nb"\r\n,,\r\nBo,2,');
    assert.deepEqual(
        goodRows.map(row => row.line),
        [4, 7],
    );
});

for (const [text, replacement, expectedError] of [
    ['zoe@example.com', 'zoe@', /Email "zoe@" must be a valid email/],
    ['07700 900201', '4.477E+11', /Phone "4.477E\+11" is in scientific notation/],
    ['1985-07-23', '31/02/1985', /"31\/02\/1985" is not a date/],
    ['1985-07-23', '31251', /"31251" is not a date/],
    ['1985-07-23', '1985-07-22T23:00:00Z', /is not a date/],
    ['1985-07-23', '2030-01-01', /must not be in the future/],
    ['2070-01-31', '2019-01-31', /"2019-01-31" is before Membership start/],
    ['Annual', '', /Plan is missing/],
    ['0071', '#REF!', /"#REF!" is a spreadsheet error/],
    [',6,', ',1.000,', /Credits "1.000" is not a plain whole number/],
    [',6,', ',-2,', /Credits "-2" must be greater/],
    ['2069-11-30', '', /Credits expire is missing/],
    ['Zoë Marín', 'Marín, Zoë', /"2069-11-30" is beyond the last column/],
    [/Zoë.*/, 'Juniors', /"Juniors" has no other details/],
]) {
    test(`replacing ${text} with "${replacement}" makes only that row bad`, () => {
        const { goodRows, badRows } = parseList(editList(text, replacement));
        assert.equal(goodRows.length, 2);
        assert.equal(badRows[0].line, 2);
        assert.match(badRows[0].errors.join(), expectedError);
    });
}

for (const [description, text, expectedError] of [
    ['no header', 'Al,al@example.com', /No header row/],
    ['no rows', HEADER, /no members/],
    ['two columns for one field', 'Name,Email,E-mail\nAl,,', /"Email" and "E-mail" could both be/],
    ['both date orders', 'Name,DOB\nAl,23/07/1985\nBo,07/23/1985', /Line 2 .* but line 3/],
    ['a year that could be a day', 'Name,DOB\nAl,15-09-01', /Line 2: .*"15-09-01".*--date-order/],
    ['an unclosed quote', 'Name,ID\n\n"Al,1\nBo,2', /Line 3: .* quotation mark/],
    ['a quote that a later row closes', 'Name,ID,Notes\nAl,1,"a\nBo,2,"b"', /Line 2: .* quotation/],
    ['a very long line', `Name,ID\nAl${','.repeat(64000)}`, /Line 2 is longer than 64,000/],
    ['too many rows', `Name,ID\n${'Al,1\n'.repeat(60001)}`, /more than 60,000 rows/],
]) {
    test(`a file with ${description} is refused`, () => {
        assert.throws(() => parseList(text), expectedError);
    });
}
