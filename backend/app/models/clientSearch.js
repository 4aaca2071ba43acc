import sql, { join } from 'sql-template-tag';
import { loadClientCondition } from './clients.js';
import { selectUnexpiredBatches } from './creditBatches.js';
import { aggregateRows, includeIf, queryPage } from './fragments.js';
import { MEMBERSHIP_STATUS_COLUMNS } from './memberships.js';
import { selectPhotoUrl } from './users.js';

const TRIGRAM_LENGTH = 3;

// The trigram index cannot narrow a shorter term. strpos makes PostgreSQL scan in name order instead.
const matchTerm = (term, expression = term) =>
    term.length < TRIGRAM_LENGTH
        ? sql`strpos(search_text, (SELECT ${expression})) > 0`
        : sql`search_text LIKE (SELECT '%' || ${expression} || '%')`;

// Nearly every phone has the trigrams of the country code, so this uses a range. ':' sorts after '9'.
const matchPhonePrefix = prefix => sql`phone COLLATE "C" BETWEEN ${prefix} AND ${`${prefix}:`}`;

const matchSearch = ({ words, digits, phonePrefix }) => {
    const wordConditions = words.map(word => matchTerm(word, sql`normalize_search_text(${word})`));
    const digitCondition = digits
        ? sql`(${matchTerm(digits)} OR ${matchPhonePrefix(phonePrefix)})`
        : sql`true`;
    return join([...wordConditions, digitCondition], ' AND ');
};

// A row shows a status and a credit count, so it reads only the fields that those rules use.
const SELECT_MEMBERSHIP_STATUSES = sql`
    SELECT ${MEMBERSHIP_STATUS_COLUMNS} FROM memberships WHERE member_id = users.id`;

const selectBatchBalances = today => sql`
    SELECT remaining, "validFrom", "validUntil"
    FROM (${selectUnexpiredBatches(sql`users.id`, today)}) AS batches`;

// A deleted member is found only by their whole member number.
const selectMatches = search => sql`
    SELECT id, name, phone, member_no, active, photo_id, search_text FROM users
    WHERE role = 'member' AND ${matchSearch(search)}
        AND (deleted_at IS NULL OR member_no = ${search.text})`;

/**
 * Members in name order, each with their memberships and unexpired batches.
 * @param {{search: import('../services/clientSearch.js').ClientSearch, providerId?: string}} query
 */
export const findClientPage = async (db, { search, providerId, today, page }) => {
    const isVisible = providerId ? await loadClientCondition(db, providerId) : sql`true`;
    // Materializing stops PostgreSQL from scanning in name order when the trigram index applies.
    const isIndexable = [...search.words, search.digits].some(
        term => term.length >= TRIGRAM_LENGTH,
    );
    return queryPage(
        db,
        sql`WITH matches AS ${includeIf(isIndexable, sql`MATERIALIZED`)} (${selectMatches(search)})
            SELECT id, name, phone, member_no AS "memberNo", active,
                ${selectPhotoUrl('users')} AS "photoUrl",
                ${aggregateRows(SELECT_MEMBERSHIP_STATUSES)} AS memberships,
                ${aggregateRows(selectBatchBalances(today))} AS batches
            FROM matches AS users
            WHERE ${isVisible}
            ORDER BY search_text, id`,
        page,
    );
};
