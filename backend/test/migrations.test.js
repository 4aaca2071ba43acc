import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { createLogger } from '../app/logger.js';
import { migrateDatabase } from '../database/migrate.js';
import { createPool } from '../database/pool.js';
import { createTemporaryDatabase } from '../dev/temporaryDatabase.js';

const logger = createLogger('silent');

const SCHEMA_9_ROWS = `
    INSERT INTO users (role, name, member_no, created_at)
    VALUES ('member', 'Mia', '100001', '2027-01-01'), ('trainer', 'Theo', NULL, '2027-01-01');

    INSERT INTO credit_batches (member_id, total, remaining, valid_from, valid_until, created_at)
    SELECT id, 1, remaining, '2027-01-01', '2027-12-31', created_at
    FROM users, generate_series(0, 1) AS remaining WHERE role = 'member';

    INSERT INTO bookings (member_id, provider_id, starts_at, ends_at, status, credit_batch_id, updated_at)
    SELECT member_id, users.id, '2027-03-03T10:00Z', '2027-03-03T11:00Z', 'confirmed',
        credit_batches.id, '2027-03-01'
    FROM credit_batches, users WHERE remaining = 0 AND role = 'trainer';

    INSERT INTO credit_ledger (batch_id, kind, delta, created_at)
    SELECT id, 'grant', total, created_at FROM credit_batches;
    INSERT INTO credit_ledger (batch_id, kind, delta, booking_id, created_at)
    SELECT credit_batch_id, 'booking', -1, id, updated_at FROM bookings`;

const applyFirstMigrations = async (pool, migrationCount) => {
    const dbClient = await pool.connect();
    await runSqlMigrations({
        dbClient,
        dir: path.join(import.meta.dirname, '../database/migrations'),
        direction: 'up',
        count: migrationCount,
        migrationsTable: 'schema_migrations',
        log: () => {},
    }).finally(() => dbClient.release());
};

describe('a database that was written before migration 010', () => {
    let database;
    let pool;

    before(async () => {
        database = await createTemporaryDatabase('test');
        pool = createPool(database.url, { logger });
        await applyFirstMigrations(pool, 9);
        await pool.query(SCHEMA_9_ROWS);
        await migrateDatabase(database.url, logger);
    });
    after(async () => {
        await pool.end();
        await database.drop();
    });

    test("keeps its ledger, with each booking's start", async () => {
        const { rows } = await pool.query(
            'SELECT delta, session_starts_at AS start FROM credit_ledger ORDER BY id',
        );

        assert.deepEqual(rows, [
            { delta: 1, start: null },
            { delta: 1, start: null },
            { delta: -1, start: new Date('2027-03-03T10:00Z') },
        ]);
    });

    test('marks the batches that have credits left', async () => {
        const { rows } = await pool.query(
            'SELECT remaining FROM credit_batches WHERE has_remaining',
        );

        assert.deepEqual(rows, [{ remaining: 1 }]);
    });
});
