// Prints the member list that the figures in docs/import-and-export.md were measured with.
import { addDays } from '@kettlebook/domain';
import { stringify } from 'csv-stringify/sync';

const DEFAULT_ROW_COUNT = 50000;
const FIRST_NAMES = 'Inés Tom Min-jun Ada Zoë Łukasz Олена 美咲 Amir Siobhán Sam'.split(' ');
const NAME_PREFIXES = "O'B Dí Oka Mül Ngu Pat Kow Fer Van Mac Ros Ash Hol".split(' ');
const NAME_SUFFIXES = 'az for ler yen el ski son ton berg ley ini ova escu ford man ez ich'.split(
    ' ',
);
const PLANS = ['Annual', 'Monthly', 'Off-peak, student', 'Family; 2 adults'];

const selectItem = (items, index) => items[index % items.length];

const formatDate = (date, index) => (index % 2 ? date : date.split('-').reverse().join('/'));

const createMembershipCells = index => ({
    Plan: selectItem(PLANS, index),
    'Start date': formatDate(addDays('2026-01-01', index % 359), index),
    'End date': formatDate(addDays('2027-01-01', (index % 359) + 30 * (index % 7)), index),
});

const createCreditCells = index => ({
    'Sessions left': 1 + (index % 20),
    'Credits expire': formatDate(addDays('2027-06-01', index % 397), index),
});

const createRow = index => ({
    'First name': selectItem(FIRST_NAMES, index),
    'Last name': selectItem(NAME_PREFIXES, index) + selectItem(NAME_SUFFIXES, index),
    Email: index % 10 === 3 ? '' : `Member${index % 50 === 1 ? index - 1 : index}@Example.com`,
    Mobile: `${index % 3 ? '0' : '+44 '}7700 ${100000 + index}`,
    Birthday: formatDate(addDays('1950-01-01', (index * 37) % 21001), index),
    ID: index % 5 === 4 ? '' : String(index).padStart(6, '0'),
    Notes: index % 7 ? '' : 'Prefers "early" slots,\nasks for a locker',
    ...(index % 10 !== 9 && createMembershipCells(index)),
    ...(index % 3 !== 2 && createCreditCells(index)),
});

const rowCount = Number(process.argv[2] ?? DEFAULT_ROW_COUNT);
const rows = Array.from({ length: rowCount }, (_, index) => createRow(index));
process.stdout.write(stringify(rows, { header: true, record_delimiter: 'windows' }));
