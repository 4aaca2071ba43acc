import sql from 'sql-template-tag';

const COLUMNS = sql`
    id, member_id AS "memberId", plan_name AS "planName", start_date AS "startDate",
    end_date AS "endDate", status, notes`;

export const selectMemberships = memberId =>
    sql`SELECT ${COLUMNS} FROM memberships WHERE member_id = ${memberId}`;

export const findMemberships = (db, memberId) => db.queryRows(selectMemberships(memberId));

export const findMembership = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS} FROM memberships WHERE id = ${id}`);

export const insertMembership = (db, { memberId, planName, startDate, endDate, notes }) =>
    db.queryRow(sql`
        INSERT INTO memberships (member_id, plan_name, start_date, end_date, notes)
        VALUES (${memberId}, ${planName}, ${startDate}, ${endDate}, ${notes})
        RETURNING ${COLUMNS}`);
