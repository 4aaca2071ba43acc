import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { publishToEveryone } from '../../live/events.js';
import {
    generateMemberNumbers,
    insertImportedRowHashes,
    insertMembers,
    insertMemberships,
    insertOpeningCredits,
    insertUninvitedAccounts,
} from '../../models/memberImport.js';
import { hasChanges } from './plan.js';

const CHUNK_SIZE = 1000;

/** Skips the file's own numbers, some of which are not stored yet. */
const assignMemberNumbers = async (members, reservedNumbers, db) => {
    const requiredCount = members.filter(member => !member.memberNo).length;
    const numbers = [];
    while (numbers.length < requiredCount) {
        const candidates = await generateMemberNumbers(db, requiredCount - numbers.length);
        numbers.push(...candidates.filter(number => !reservedNumbers.has(number)));
    }
    return members.map(member => ({ ...member, memberNo: member.memberNo ?? numbers.shift() }));
};

const listRecords = (rows, key) =>
    rows.filter(row => row[key]).map(row => ({ memberId: row.person.id, ...row[key] }));

const saveChunk = async (rows, reservedNumbers, { db, now }) => {
    const members = rows
        .filter(row => row.isNewMember)
        .map(({ person: { id, name, phone, dob, memberNo } }) => ({
            id,
            name,
            phone,
            dob,
            memberNo,
        }));
    const accounts = rows
        .filter(row => row.isNewAccount)
        .map(({ person: { id, email } }) => ({ id, email }));
    await insertMembers(db, await assignMemberNumbers(members, reservedNumbers, db), now);
    await insertUninvitedAccounts(db, accounts);
    await insertMemberships(db, listRecords(rows, 'membership'));
    await insertOpeningCredits(db, listRecords(rows, 'credits'), now);
};

async function* generateChunks(rows) {
    let chunk = [];
    for (const row of rows) {
        chunk.push(row);
        if (chunk.length === CHUNK_SIZE) {
            yield chunk;
            chunk = [];
        }
        // Lets the statements of the previous chunk proceed.
        await yieldToEventLoop();
    }
    yield chunk;
}

/**
 * Stops writing at the first bad row, after which the caller must roll the transaction back.
 * @param {Iterable<import('./plan.js').ImportRow>} plannedRows
 * @returns {Promise<import('./plan.js').ImportRow[]>} Every row, including the bad ones.
 */
export const saveRows = async (plannedRows, reservedNumbers, context) => {
    const rows = [];
    // The stream reads ahead, so Node validates the next chunk while PostgreSQL writes this one.
    for await (const chunk of Readable.from(generateChunks(plannedRows))) {
        rows.push(...chunk);
        if (!rows.some(row => row.errors)) {
            await saveChunk(chunk, reservedNumbers, context);
        }
    }
    if (rows.some(hasChanges) && !rows.some(row => row.errors)) {
        // A row that was only reported stays importable, for when its conflict has been resolved.
        const hashes = rows
            .filter(row => hasChanges(row) || row.notes.length === 0)
            .map(row => row.hash);
        await insertImportedRowHashes(context.db, hashes, context.now);
        for (const type of ['member.changed', 'membership.changed', 'credits.changed']) {
            publishToEveryone({ type }, context);
        }
    }
    return rows;
};
