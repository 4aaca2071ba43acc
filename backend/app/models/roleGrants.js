import sql from 'sql-template-tag';

export const insertRoleGrant = (db, { userId, role, actorId, now }) =>
    db.execute(sql`
        INSERT INTO clinical_role_grants (user_id, role, granted_by, created_at)
        VALUES (${userId}, ${role}, ${actorId}, ${now})`);

/** Includes each change of the user's sign-in e-mail, which gives that address their role. */
export const findRoleGrants = (db, userId) =>
    db.queryRows(sql`
        SELECT action || ':' || entry.id AS id, action, entry.role, name AS "grantedByName",
            entry.created_at AS "createdAt"
        FROM (
            SELECT id, 'grant' AS action, role, granted_by, created_at
            FROM clinical_role_grants WHERE user_id = ${userId}
            UNION ALL
            SELECT id, action, NULL, actor_id, created_at
            FROM medical_access_log WHERE member_id = ${userId} AND action = 'set_email'
        ) AS entry
        JOIN users ON users.id = granted_by
        ORDER BY entry.created_at DESC, entry.id DESC`);
