import sql, { join } from 'sql-template-tag';
import { selectUnexpiredBatches } from './creditBatches.js';
import { aggregateRows, includeIf, queryPage } from './fragments.js';
import { selectMemberships } from './memberships.js';
import { USER_COLUMNS, selectPhotoUrl } from './users.js';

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

const selectClientIds = providerId =>
    sql`SELECT member_id FROM ${CLIENT_RELATIONS} WHERE provider_id = ${providerId}`;

const selectMembershipsAndBatches = today => sql`
    ${aggregateRows(selectMemberships(sql`users.id`))} AS memberships,
    ${aggregateRows(selectUnexpiredBatches(sql`users.id`, today))} AS batches`;

export const findClient = (db, { id, today }) =>
    db.queryRow(sql`
        SELECT ${USER_COLUMNS}, accepted_at AS "declarationAcceptedAt",
            ${selectMembershipsAndBatches(today)}
        FROM users LEFT JOIN accounts USING (id) LEFT JOIN health_declarations ON member_id = id
        WHERE id = ${id}`);

const TRIGRAM_LENGTH = 3;

// The trigram index cannot narrow a shorter term. strpos makes PostgreSQL scan in name order instead.
const matchTerm = (term, expression = term) =>
    term.length < TRIGRAM_LENGTH
        ? sql`strpos(search_text, (SELECT ${expression})) > 0`
        : sql`search_text LIKE (SELECT '%' || ${expression} || '%')`;

const matchSearch = ({ words, digits, phonePrefix }) => {
    const wordConditions = words.map(word => matchTerm(word, sql`normalize_search_text(${word})`));
    const digitCondition = digits
        ? sql`(${matchTerm(digits)} OR ${matchTerm(phonePrefix)})`
        : sql`true`;
    return join([...wordConditions, digitCondition], ' AND ');
};

/**
 * Members in name order, each with their memberships and unexpired batches. A deleted member is
 * found only by their whole member number.
 * @param {{search: import('../services/clientSearch.js').ClientSearch, providerId?: string}} query
 */
export const findClientPage = (db, { search, providerId, today, page }) =>
    queryPage(
        db,
        sql`SELECT id, name, phone, member_no AS "memberNo", active,
                ${selectPhotoUrl('users')} AS "photoUrl", ${selectMembershipsAndBatches(today)}
            FROM users
            WHERE role = 'member' AND ${matchSearch(search)}
                AND (deleted_at IS NULL OR member_no = ${search.text})
                ${includeIf(providerId, sql`AND users.id IN (${selectClientIds(providerId)})`)}
            ORDER BY search_text, id`,
        page,
    );
