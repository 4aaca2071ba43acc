import { formatCount, printError, printLine, quoteText } from '../terminal.js';
import { describeCredits, describeMembership } from './entitlements.js';
import { FIELD_LABELS } from './headerNames.js';
import { describePerson } from './personIndex.js';
import { hasChanges } from './plan.js';

const PROGRESS_INTERVAL_ROWS = 5000;
const DATE_ORDER_LABELS = { dmy: 'day, month, year', mdy: 'month, day, year' };

/** Yields `rows`. Progress goes to standard error, so it stays visible if the report is redirected. */
export function* trackProgress({ rows, rowCount }) {
    let processedCount = 0;
    for (const row of rows) {
        yield row;
        processedCount += 1;
        if (processedCount % PROGRESS_INTERVAL_ROWS === 0) {
            printError(
                `Processed ${processedCount.toLocaleString('en')} of ${formatCount(rowCount, 'row')}`,
            );
        }
    }
}

/** @param {import('./parseMemberList.js').MemberList} memberList */
export const printFileLayout = ({ columns, dateOrder, skippedRecords }) => {
    printLine('Columns:');
    for (const { index, header, field } of columns) {
        const source = header ? quoteText(header) : `Column ${index + 1}, which has no header`;
        printLine(`  ${source} -> ${FIELD_LABELS[field] ?? 'not imported'}`);
    }
    if (dateOrder) {
        printLine(`Dates are read as ${DATE_ORDER_LABELS[dateOrder]}.`);
    }
    for (const { line, cells } of skippedRecords) {
        const text = quoteText(cells.filter(Boolean).join(' '));
        printLine(`Line ${line} is passed over as a title, header or footer: ${text}`);
    }
    printLine('');
};

const describeNewMember = ({ name, email, phone, dob, memberNo }) => {
    const details = [
        memberNo ? `number ${memberNo}` : 'next free number',
        email,
        phone,
        dob && `born ${dob}`,
    ];
    return `new member ${quoteText(name)} (${details.filter(Boolean).join(', ')})`;
};

const describeRow = row => {
    const { values, person, isNewMember, membership, credits } = row;
    if (!person) {
        return `${quoteText(values.name)} was imported before; no change`;
    }
    const parts = [
        isNewMember ? describeNewMember(values) : `matches ${describePerson(person)}`,
        membership && `add ${describeMembership(membership)}`,
        credits && `add ${describeCredits(credits)}`,
        !hasChanges(row) && 'no change',
    ];
    return parts.filter(Boolean).join('; ');
};

/** @param {import('./plan.js').PlannedRow[]} rows */
export const printRows = rows => {
    for (const row of rows) {
        printLine([`Line ${row.line}: ${describeRow(row)}.`, ...row.notes].join(' Note: '));
    }
};

export const printBadRows = badRows => {
    for (const { line, errors } of badRows.toSorted((first, second) => first.line - second.line)) {
        errors.forEach(error => printError(`Line ${line}: ${error}`));
    }
};

export const printSummary = (rows, { isSaved }) => {
    const countRows = (predicate, noun) => formatCount(rows.filter(predicate).length, noun);
    const members = countRows(row => row.isNewMember, 'member');
    const memberships = countRows(row => row.membership, 'membership');
    const creditCount = rows.reduce((sum, row) => sum + (row.credits?.total ?? 0), 0);

    printLine(
        `${isSaved ? 'Added' : 'Would add'} ${members}, ${memberships} and ${formatCount(creditCount, 'credit')}.`,
    );
    printLine(
        `${countRows(row => !hasChanges(row), 'row')} with no change, ${countRows(row => row.notes.length > 0, 'row')} with a note.`,
    );
    if (!isSaved) {
        printLine('This was a dry run, and nothing was saved. Add --apply to import.');
    } else if (rows.some(row => row.isNewAccount)) {
        const logins = countRows(row => row.isNewAccount, 'member');
        printLine(`No mail was sent. Run send-invitations to invite ${logins}.`);
    }
};
