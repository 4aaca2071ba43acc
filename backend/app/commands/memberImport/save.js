import { EMPLOYEE_ROLES } from '@kettlebook/domain';
import {
    insertImportedRowHashes,
    insertMembers,
    insertMemberships,
    insertOpeningCredits,
    insertUninvitedAccounts,
} from '../../models/memberImport.js';
import { hasChanges } from './plan.js';

const CHUNK_SIZE = 1000;

const listRecords = (rows, key) =>
    rows.filter(row => row[key]).map(row => ({ ...row[key], memberId: row.person.id }));

const saveChunk = async (rows, { db, now }) => {
    const members = rows.filter(row => row.isNewMember).map(row => row.person);
    const accounts = rows.filter(row => row.isNewAccount).map(row => row.person);
    const hashes = rows.map(row => row.hash);
    await insertMembers(db, members, now);
    await insertUninvitedAccounts(db, accounts);
    await insertMemberships(db, listRecords(rows, 'membership'));
    await insertOpeningCredits(db, listRecords(rows, 'credits'), now);
    await insertImportedRowHashes(db, hashes, now);
};

/** @param {import('./plan.js').ImportPlan} plan */
export const savePlan = async (plan, onProgress, context) => {
    if (!plan.rows.some(hasChanges)) {
        return;
    }
    // The file's own numbers are stored first, so that generated numbers skip them.
    const rows = [
        ...plan.rows.filter(row => row.person?.memberNo),
        ...plan.rows.filter(row => !row.person?.memberNo),
    ];
    for (let offset = 0; offset < rows.length; offset += CHUNK_SIZE) {
        const chunk = rows.slice(offset, offset + CHUNK_SIZE);
        await saveChunk(chunk, context);
        onProgress(offset + chunk.length, rows.length);
    }
    context.publish({ event: { type: 'member.changed' }, audience: { roles: EMPLOYEE_ROLES } });
};
