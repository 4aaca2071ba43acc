import sql from 'sql-template-tag';

export const insertRoleGrant = (db, { userId, role, actorId, now }) =>
    db.execute(sql`
        INSERT INTO clinical_role_grants (user_id, role, granted_by, created_at)
        VALUES (${userId}, ${role}, ${actorId}, ${now})`);

export const findRoleGrants = (db, userId) =>
    db.queryRows(sql`
        SELECT id, role, (SELECT name FROM users WHERE id = granted_by) AS "grantedByName",
            created_at AS "createdAt"
        FROM clinical_role_grants WHERE user_id = ${userId} ORDER BY id DESC`);
