import sql, { join } from 'sql-template-tag';
import { selectClientIds, selectMembershipsAndBatches } from './clients.js';
import { includeIf, queryPage } from './fragments.js';
import { selectPhotoUrl } from './users.js';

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

// A deleted member is found only by their whole member number.
const selectMatches = search => sql`
    SELECT id, name, phone, member_no, active, photo_id, search_text FROM users
    WHERE role = 'member' AND ${matchSearch(search)}
        AND (deleted_at IS NULL OR member_no = ${search.text})`;

/**
 * Members in name order, each with their memberships and unexpired batches.
 * @param {{search: import('../services/clientSearch.js').ClientSearch, providerId?: string}} query
 */
export const findClientPage = (db, { search, providerId, today, page }) => {
    // Materializing stops PostgreSQL from scanning in name order when the trigram index applies.
    const isIndexable = [...search.words, search.digits].some(
        term => term.length >= TRIGRAM_LENGTH,
    );
    return queryPage(
        db,
        sql`WITH matches AS ${includeIf(isIndexable, sql`MATERIALIZED`)} (${selectMatches(search)})
            SELECT id, name, phone, member_no AS "memberNo", active,
                ${selectPhotoUrl('users')} AS "photoUrl", ${selectMembershipsAndBatches(today)}
            FROM matches AS users
            ${includeIf(providerId, sql`WHERE id IN (${selectClientIds(providerId)})`)}
            ORDER BY search_text, id`,
        page,
    );
};
