import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { PG_MIGRATE_LOCK_ID, runner as runSqlMigrations } from 'node-pg-migrate';
import { DatabaseUnavailableError } from './connection.js';
import { createPool } from './pool.js';

/** Applies pending migrations. One lock covers both schemas, so processes can start together. */
export const migrateDatabase = async (databaseUrl, logger) => {
    const pool = createPool(databaseUrl, { logger });
    const client = await pool.connect().catch(error => {
        throw new DatabaseUnavailableError(error);
    });
    try {
        await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
        await migrateJobQueue({ pgPool: pool });
        await runSqlMigrations({
            dbClient: client,
            dir: path.join(import.meta.dirname, 'migrations'),
            direction: 'up',
            migrationsTable: 'schema_migrations',
            noLock: true,
            singleTransaction: true,
            log: message => logger.debug(message),
        });
    } finally {
        client.release();
        await pool.end();
    }
};
