import sql from 'sql-template-tag';
import { queryPage } from './fragments.js';

export const insertAccessLogEntry = (db, { memberId, actor, action, recordId, now }) =>
    db.execute(sql`
        INSERT INTO medical_access_log (member_id, actor_id, actor_role, action, record_id, created_at)
        VALUES (${memberId}, ${actor.id}, ${actor.role}, ${action}, ${recordId}, ${now})
        ON CONFLICT DO NOTHING`);

/** @param {{includesReasons: boolean}} query A retraction's reason can name another member. */
const selectAccessLog = ({ memberId, includesReasons }) => sql`
    SELECT entry.id, action, actor.name AS "actorName", actor_role AS "actorRole",
        entry.created_at AS "createdAt",
        CASE WHEN ${includesReasons} AND action = 'retract' THEN retraction_reason END AS reason
    FROM medical_access_log AS entry
    JOIN users AS actor ON actor.id = actor_id
    LEFT JOIN medical_records ON medical_records.id = record_id
    WHERE entry.member_id = ${memberId}
    ORDER BY entry.id DESC`;

export const findAccessLog = (db, query) => db.queryRows(selectAccessLog(query));

export const findAccessLogPage = (db, { page, ...query }) =>
    queryPage(db, selectAccessLog(query), page);
