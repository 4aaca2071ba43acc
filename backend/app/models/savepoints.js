import sql from 'sql-template-tag';

/** Inside a transaction: returns the result of `work` and discards its writes. */
export const runAndRollBack = async (db, work) => {
    await db.execute(sql`SAVEPOINT dry_run`);
    const result = await work();
    await db.execute(sql`ROLLBACK TO SAVEPOINT dry_run`);
    return result;
};
