import sql from 'sql-template-tag';
import { selectUnexpiredBatches } from './creditBatches.js';
import { aggregateRows } from './fragments.js';
import { selectMemberships } from './memberships.js';
import { USER_COLUMNS } from './users.js';

/** A provider's clients are the members who have a non-cancelled booking with them. */
const CLIENT_RELATIONS = sql`(
    SELECT member_id, provider_id FROM bookings WHERE status <> 'cancelled') AS client_relations`;

export const isClientOfProvider = async (db, { memberId, providerId }) =>
    Boolean(
        await db.queryRow(sql`
            SELECT FROM ${CLIENT_RELATIONS}
            WHERE member_id = ${memberId} AND provider_id = ${providerId} LIMIT 1`),
    );

export const findProviderIdsOfMember = async (db, memberId) => {
    const rows = await db.queryRows(sql`
        SELECT DISTINCT provider_id AS id FROM ${CLIENT_RELATIONS} WHERE member_id = ${memberId}`);
    return rows.map(row => row.id);
};

const MAX_LISTED_CLIENT_COUNT = 500;

/**
 * A condition on `users.id`. A provider's few clients are listed by id, because a scan in name order
 * would read every member to find them. With many clients, that scan soon fills a page.
 */
export const loadClientCondition = async (db, providerId) => {
    const clientIds = sql`SELECT member_id FROM ${CLIENT_RELATIONS} WHERE provider_id = ${providerId}`;
    const clientIdRow = await db.queryRow(sql`
        SELECT array_agg(member_id) AS ids
        FROM (${clientIds} GROUP BY member_id LIMIT ${MAX_LISTED_CLIENT_COUNT + 1}) AS clients
        HAVING count(*) <= ${MAX_LISTED_CLIENT_COUNT}`);
    return clientIdRow ? sql`id = ANY(${clientIdRow.ids})` : sql`id IN (${clientIds})`;
};

const selectMembershipsAndBatches = today => sql`
    ${aggregateRows(selectMemberships(sql`users.id`))} AS memberships,
    ${aggregateRows(selectUnexpiredBatches(sql`users.id`, today))} AS batches`;

export const findClient = (db, { id, today }) =>
    db.queryRow(sql`
        SELECT ${USER_COLUMNS}, accepted_at AS "declarationAcceptedAt",
            ${selectMembershipsAndBatches(today)}
        FROM users LEFT JOIN accounts USING (id) LEFT JOIN health_declarations ON member_id = id
        WHERE id = ${id}`);
