import { createHash } from 'node:crypto';
import {
    findAccountsWithoutProfile,
    findImportedRowHashes,
    findUsersForImport,
} from '../../models/memberImport.js';
import { planCredits, planMembership } from './entitlements.js';
import { planMember } from './memberPlan.js';
import { createPersonIndex } from './personIndex.js';

/**
 * @typedef {object} PlannedRow
 * @property {number} line
 * @property {object} values
 * @property {string} hash
 * @property {string[]} notes
 * @property {import('./personIndex.js').Person} [person] Absent if the row was imported before.
 * @property {boolean} [isNewMember]
 * @property {boolean} [isNewAccount]
 * @property {object} [membership] The membership to add.
 * @property {object} [credits] The batch to add.
 *
 * @typedef {PlannedRow | import('./parseMemberList.js').BadRow} ImportRow
 */

export const hasChanges = row => Boolean(row.isNewMember || row.membership || row.credits);

// Leaves out `status` and `validFrom`, which depend on the date of the import.
const hashRow = ({ name, email, phone, dob, memberNo, membership = {}, credits = {} }) => {
    const content = [
        [name.toUpperCase(), email, phone, dob, memberNo],
        [membership.planName, membership.startDate, membership.endDate],
        [credits.total, credits.validUntil],
    ];
    return createHash('sha256').update(JSON.stringify(content)).digest('base64');
};

// Later rows are compared with what this one adds.
const registerRow = ({ line, person, isNewMember, membership, credits }, personIndex) => {
    if (isNewMember) {
        personIndex.addPerson(person);
    }
    if (membership) {
        person.memberships = person.memberships.concat({ line, ...membership });
    }
    if (credits) {
        person.plannedBatches = (person.plannedBatches ?? []).concat({ line, ...credits });
    }
};

const planRow = (row, state) => {
    const { line, values } = row;
    const hash = hashRow(values);
    if (state.importedHashes.has(hash)) {
        return { line, values, hash, notes: [] };
    }
    const { person, isNewMember, isNewAccount, notes, error } = planMember(row, state);
    if (error) {
        return { line, errors: [error] };
    }
    const membershipPlan = planMembership(values.membership, person);
    if (membershipPlan.error) {
        return { line, errors: [membershipPlan.error] };
    }
    const creditsPlan = planCredits(values.credits, person, state.today);
    return {
        line,
        values,
        hash,
        person,
        isNewMember,
        isNewAccount,
        membership: membershipPlan.membership,
        credits: creditsPlan.credits,
        notes: [...notes, membershipPlan.note, creditsPlan.note].filter(Boolean),
    };
};

function* planRows(parsedRows, state) {
    for (const parsedRow of parsedRows) {
        const row = parsedRow.errors ? parsedRow : planRow(parsedRow, state);
        registerRow(row, state.personIndex);
        yield row;
    }
}

/** @returns {Promise<Iterable<ImportRow>>} What each row would do, computed lazily. Writes nothing. */
export const planImport = async (parsedRows, { db, today }) => {
    const accounts = await findAccountsWithoutProfile(db);
    return planRows(parsedRows, {
        today,
        personIndex: createPersonIndex(await findUsersForImport(db)),
        accountIdsByEmail: new Map(accounts.map(({ email, id }) => [email, id])),
        importedHashes: new Set(await findImportedRowHashes(db)),
    });
};
