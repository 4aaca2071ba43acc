import sql from 'sql-template-tag';
import { assignDefinedColumns } from './fragments.js';

export const MEMBERSHIP_STATUS_COLUMNS = sql`
    plan_name AS "planName", start_date AS "startDate", end_date AS "endDate", status,
    freeze_start_date AS "freezeStartDate", freeze_end_date AS "freezeEndDate"`;

const COLUMNS = sql`id, member_id AS "memberId", ${MEMBERSHIP_STATUS_COLUMNS}, notes, version`;

export const selectMemberships = memberId =>
    sql`SELECT ${COLUMNS} FROM memberships WHERE member_id = ${memberId} ORDER BY start_date`;

export const findMemberships = (db, memberId) => db.queryRows(selectMemberships(memberId));

export const findMembership = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS} FROM memberships WHERE id = ${id}`);

export const insertMembership = (db, { memberId, planName, startDate, endDate, notes }) =>
    db.queryRow(sql`
        INSERT INTO memberships (member_id, plan_name, start_date, end_date, notes)
        VALUES (${memberId}, ${planName}, ${startDate}, ${endDate}, ${notes})
        RETURNING ${COLUMNS}`);

export const updateMembership = (db, id, changes) =>
    db.execute(sql`
        UPDATE memberships SET version = version + 1, ${assignDefinedColumns({
            plan_name: changes.planName,
            start_date: changes.startDate,
            end_date: changes.endDate,
            status: changes.status,
            notes: changes.notes,
            freeze_start_date: changes.freezeStartDate,
            freeze_end_date: changes.freezeEndDate,
            freeze_extensions: changes.freezeExtensions,
        })}
        WHERE id = ${id}`);

/** Moves the end date of membership `id`, and both dates of each renewal. */
export const shiftMembershipDates = (db, { id, renewalIds, dayCount }) =>
    db.execute(sql`
        UPDATE memberships
        SET start_date = start_date + CASE WHEN id = ${id} THEN 0 ELSE ${dayCount} END,
            end_date = end_date + ${dayCount}::integer, version = version + 1
        WHERE id = ANY(${[id, ...renewalIds]})`);

/** @returns {Promise<{isMembershipExtended: boolean, renewalIds: string[], batchIds: string[]}>} */
export const findFreezeExtensions = async (db, id) =>
    (await db.queryRow(sql`SELECT freeze_extensions AS value FROM memberships WHERE id = ${id}`))
        .value;
