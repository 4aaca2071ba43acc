import sql, { empty, join, raw } from 'sql-template-tag';

const PAGE_SIZE = 20;

export const includeIf = (condition, fragment) => (condition ? fragment : empty);

/** True for rows whose `starts_at`..`ends_at` overlaps `interval`. Uses the GiST indexes. */
export const matchOverlap = (table, interval) =>
    sql`tstzrange(${raw(table)}.starts_at, ${raw(table)}.ends_at)
        && tstzrange(${interval.start}, ${interval.end})`;

export const matchStartWithin = (table, interval) =>
    sql`${raw(table)}.starts_at >= ${interval.start} AND ${raw(table)}.starts_at < ${interval.end}`;

/** The rows of `subquery` as one JSON array, so that several lists share one statement. */
export const aggregateRows = subquery =>
    sql`(SELECT coalesce(json_agg(item), '[]') FROM (${subquery}) AS item)`;

/** For a badge, which shows "99+" for any larger count. */
export const countUpToLimit = subquery =>
    sql`(SELECT count(*)::integer FROM (${subquery} LIMIT 100) AS item)`;

/** `column = value` for every column; one whose value is undefined keeps its current value. */
export const assignDefinedColumns = valuesByColumn =>
    join(
        Object.entries(valuesByColumn).map(([columnName, value]) => {
            const column = raw(columnName);
            return sql`${column} = CASE WHEN ${value !== undefined} THEN ${value} ELSE ${column} END`;
        }),
    );

/** Fetches one extra row to compute `hasMore`, which is much cheaper than a count. */
export const queryPage = async (db, statement, page) => {
    const rows = await db.queryRows(
        sql`${statement} LIMIT ${raw(`${PAGE_SIZE + 1}`)} OFFSET ${(page - 1) * PAGE_SIZE}`,
    );
    return { items: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
};
