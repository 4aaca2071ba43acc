import sql from 'sql-template-tag';
import { includeIf, queryPage } from './fragments.js';

/**
 * A batch's ledger, newest first. A booking that has moved to another batch keeps its earlier start here.
 * @param {{providerScope?: string}} query Hides the sessions of every other provider.
 */
export const findLedgerPage = (db, { batchId, providerScope, page }) =>
    queryPage(
        db,
        sql`SELECT credit_ledger.id, kind, delta, reason, credit_ledger.created_at AS "createdAt",
                valid_until AS "validUntil",
                CASE WHEN bookings.credit_batch_id <> batch_id THEN session_starts_at
                    ELSE bookings.starts_at END AS "sessionStart",
                coalesce(group_windows.title, provider.name) AS "sessionTitle"
            FROM credit_ledger
            LEFT JOIN bookings ON bookings.id = booking_id
                ${includeIf(providerScope, sql`AND bookings.provider_id = ${providerScope}`)}
            LEFT JOIN group_windows ON group_windows.id = group_window_id
            LEFT JOIN users AS provider ON provider.id = bookings.provider_id
            WHERE batch_id = ${batchId}
            ORDER BY credit_ledger.id DESC`,
        page,
    );

export const findMemberLedger = (db, memberId) =>
    db.queryRows(sql`
        SELECT batch_id AS "batchId", booking_id AS "bookingId", kind, delta, reason,
            created_at AS "createdAt"
        FROM credit_ledger
        WHERE batch_id IN (SELECT id FROM credit_batches WHERE member_id = ${memberId})
        ORDER BY id`);
