import sql from 'sql-template-tag';
import { DELETED_MEMBER_NAME } from '../storedTexts.js';
import { queryPage } from './fragments.js';
import { replaceProfilePhoto } from './photos.js';
import { MEMBER_JSON } from './users.js';

export const findHealthDeclaration = (db, memberId) =>
    db.queryRow(sql`
        SELECT text, accepted_at AS "acceptedAt" FROM health_declarations WHERE member_id = ${memberId}`);

export const findDeletionRequestPage = (db, page) =>
    queryPage(
        db,
        sql`SELECT id, ${MEMBER_JSON} AS member, deletion_requested_at AS "requestedAt"
            FROM users AS member WHERE deletion_requested_at IS NOT NULL
            ORDER BY deletion_requested_at, id`,
        page,
    );

/** Removes personal details and free text. Counted rows and medical records stay, under `member_no`. */
export const eraseMember = async (db, { id, now }) => {
    const statements = [
        sql`DELETE FROM accounts WHERE id = ${id}`,
        sql`DELETE FROM calendar_feeds WHERE user_id = ${id}`,
        sql`DELETE FROM health_declarations WHERE member_id = ${id}`,
        sql`DELETE FROM notifications WHERE user_id = ${id} OR details->>'memberId' = ${id}`,
        sql`DELETE FROM waitlist_entries WHERE member_id = ${id}`,
        sql`UPDATE memberships SET notes = NULL WHERE member_id = ${id}`,
        sql`UPDATE bookings SET cancel_reason = NULL WHERE member_id = ${id}`,
        sql`UPDATE credit_ledger SET reason = NULL
            WHERE batch_id IN (SELECT id FROM credit_batches WHERE member_id = ${id})`,
        sql`UPDATE users
            SET name = ${DELETED_MEMBER_NAME}, phone = NULL, dob = NULL, speciality = NULL, active = false,
                deletion_requested_at = NULL, deleted_at = ${now}
            WHERE id = ${id}`,
    ];
    for (const statement of statements) {
        await db.execute(statement);
    }
    await replaceProfilePhoto(db, id, null);
};
