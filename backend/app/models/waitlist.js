import sql from 'sql-template-tag';
import { includeIf } from './fragments.js';
import { MEMBER_JSON, PROVIDER_JSON } from './users.js';

/** The entries for windows that can still take place, by window start and then by position. */
export const findWaitlistEntries = (db, { id, groupWindowId, memberId, providerId, now }) =>
    db.queryRows(sql`
        SELECT entry.id, group_window_id AS "groupWindowId", member_id AS "memberId",
            ${MEMBER_JSON} AS member, title, starts_at AS start, ends_at AS end,
            ${PROVIDER_JSON} AS provider,
            (SELECT count(*)::integer FROM waitlist_entries
             WHERE group_window_id = entry.group_window_id AND id <= entry.id) AS position
        FROM waitlist_entries AS entry
        JOIN users AS member ON member.id = member_id
        JOIN group_windows ON group_windows.id = group_window_id
        LEFT JOIN users AS provider ON provider.id = provider_id
        WHERE NOT cancelled AND starts_at > ${now}
            ${includeIf(id, sql`AND entry.id = ${id}`)}
            ${includeIf(groupWindowId, sql`AND group_window_id = ${groupWindowId}`)}
            ${includeIf(memberId, sql`AND member_id = ${memberId}`)}
            ${includeIf(providerId, sql`AND provider_id = ${providerId}`)}
        ORDER BY starts_at, entry.id`);

export const insertWaitlistEntry = (db, { groupWindowId, memberId }) =>
    db.execute(sql`
        INSERT INTO waitlist_entries (group_window_id, member_id)
        VALUES (${groupWindowId}, ${memberId})
        ON CONFLICT DO NOTHING`);

export const deleteWaitlistEntry = (db, { groupWindowId, memberId }) =>
    db.execute(sql`
        DELETE FROM waitlist_entries
        WHERE group_window_id = ${groupWindowId} AND member_id = ${memberId}`);
