import sql, { raw } from 'sql-template-tag';

/** @returns {Promise<Record<string, object[]>>} The rows of each non-empty application table. */
export const dumpTables = async db => {
    const tables = await db.queryRows(sql`
        SELECT tablename AS name FROM pg_tables
        WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`);
    const rowsByTable = {};
    for (const { name } of tables) {
        const rows = await db.queryRows(sql`SELECT * FROM ${raw(name)} ORDER BY 1, 2`);
        if (rows.length > 0) {
            rowsByTable[name] = rows;
        }
    }
    return rowsByTable;
};

export const isStoredInPlaintext = async (db, secret) =>
    JSON.stringify(await dumpTables(db)).includes(secret);
