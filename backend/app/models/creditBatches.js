import sql from 'sql-template-tag';
import { includeIf } from './fragments.js';

const COLUMNS = sql`
    id, member_id AS "memberId", total, remaining, valid_from AS "validFrom",
    valid_until AS "validUntil", created_by AS "createdBy", created_at AS "createdAt"`;

export const selectCreditBatches = memberId =>
    sql`SELECT ${COLUMNS} FROM credit_batches WHERE member_id = ${memberId}`;

export const selectUnexpiredBatches = (memberId, today) =>
    sql`${selectCreditBatches(memberId)} AND valid_until >= ${today}`;

export const findCreditBatches = (db, memberId) =>
    db.queryRows(
        sql`${selectCreditBatches(memberId)} ORDER BY valid_until, valid_from, created_at, id`,
    );

/** Batches with credits left. A member who has not onboarded could not turn the e-mail off. */
export const findExpiringBatches = (db, { firstDate, lastDate }) =>
    db.queryRows(sql`
        SELECT ${COLUMNS} FROM credit_batches
        WHERE has_remaining AND valid_until BETWEEN ${firstDate} AND ${lastDate}
            AND member_id IN (SELECT id FROM users WHERE role = 'member' AND active AND onboarded)`);

export const findCreditBatch = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS} FROM credit_batches WHERE id = ${id}`);

export const insertCreditBatch = (db, { memberId, total, validFrom, validUntil, actorId, now }) =>
    db.queryRow(sql`
        WITH batch AS (
            INSERT INTO credit_batches
                (member_id, total, remaining, valid_from, valid_until, created_by, created_at)
            VALUES (${memberId}, ${total}, ${total}, ${validFrom}, ${validUntil}, ${actorId}, ${now})
            RETURNING *
        ), ledger_entry AS (
            INSERT INTO credit_ledger (batch_id, kind, delta, created_by, created_at)
            SELECT id, 'grant', total, created_by, created_at FROM batch
        )
        SELECT ${COLUMNS} FROM batch`);

// Summed from the ledger, because `total` stays at 1 when an adjustment empties an unused batch.
const selectAdjustedTotal = (batchId, delta) => sql`(
    SELECT greatest(1, sum(delta) + ${delta}) FROM credit_ledger
    WHERE batch_id = ${batchId} AND kind IN ('grant', 'adjustment'))`;

/** The only statement that changes a batch, so every change has a ledger entry. */
export const applyCreditChange = (
    db,
    { batchId, kind, delta, validUntil, booking, reason, actorId, now },
) =>
    db.enqueue(sql`
        WITH batch AS (
            UPDATE credit_batches
            SET remaining = remaining + ${delta},
                ${includeIf(kind === 'adjustment', sql`total = ${selectAdjustedTotal(batchId, delta)},`)}
                valid_until = coalesce(${validUntil}, valid_until)
            WHERE id = ${batchId}
        )
        INSERT INTO credit_ledger (batch_id, kind, delta, booking_id, session_starts_at, valid_until,
            reason, created_by, created_at)
        VALUES (${batchId}, ${kind}, ${delta}, ${booking?.id}, ${booking?.start}, ${validUntil},
            ${reason}, ${actorId}, ${now})`);
