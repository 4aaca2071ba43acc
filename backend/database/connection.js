import pg from 'pg';
import { createPipelinedPool } from './pool.js';

/**
 * @typedef {import('sql-template-tag').Sql} Sql
 *
 * @typedef {object} Queryable The pool or an open transaction. Models accept either.
 * @property {(statement: Sql) => Promise<object[]>} queryRows
 * @property {(statement: Sql) => Promise<object | undefined>} queryRow
 * @property {(statement: Sql) => Promise<number>} execute Resolves to the affected row count.
 * @property {(statement: Sql) => unknown} enqueue For a statement whose result is not needed. In a
 *   transaction it is sent without waiting, still in order, and the next query reports its failure.
 */

// SQLSTATE: connection exception, insufficient resources, lock timeout, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|55P03|57)/;

export class DatabaseUnavailableError extends Error {
    constructor(cause) {
        super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, { cause });
        this.name = 'DatabaseUnavailableError';
    }
}

const preparedStatementsByText = new Map();

// A named statement is parsed once per connection. Values are parameters, so the map is bounded.
const getPreparedStatement = text => {
    let statement = preparedStatementsByText.get(text);
    if (!statement) {
        statement = { name: `statement_${preparedStatementsByText.size}`, text };
        preparedStatementsByText.set(text, statement);
    }
    return statement;
};

const runStatement = async (client, { text, values }) => {
    try {
        return await client.query(getPreparedStatement(text), values);
    } catch (error) {
        const isQueryError =
            error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code);
        throw isQueryError ? error : new DatabaseUnavailableError(error);
    }
};

const createQueryable = query => ({
    query,
    enqueue: query,
    queryRows: async statement => (await query(statement)).rows,
    queryRow: async statement => (await query(statement)).rows[0],
    execute: async statement => (await query(statement)).rowCount,
});

const runWithClient = async (pool, work) => {
    const client = await pool.connect().catch(error => {
        throw new DatabaseUnavailableError(error);
    });
    try {
        return await work(client);
    } finally {
        client.release();
    }
};

const runTransaction = async (client, work) => {
    let enqueuedError;
    const enqueue = statement => {
        runStatement(client, statement).catch(error => {
            enqueuedError ??= error;
        });
    };
    // Results arrive in order, so every enqueued statement has settled by the time this one does.
    const query = statement =>
        runStatement(client, statement).finally(() => {
            if (enqueuedError) {
                throw enqueuedError;
            }
        });

    enqueue({ text: 'BEGIN' });
    try {
        const result = await work({ ...createQueryable(query), enqueue });
        await query({ text: 'COMMIT' });
        return result;
    } catch (error) {
        await runStatement(client, { text: 'ROLLBACK' });
        throw error;
    }
};

export const connectDatabase = (databaseUrl, logger, onConnect) => {
    const pool = createPipelinedPool(databaseUrl, { logger, onConnect });
    return {
        ...createQueryable(statement =>
            runWithClient(pool, client => runStatement(client, statement)),
        ),
        /** @param {(transaction: Queryable) => Promise<unknown>} work Rolled back if it throws. */
        runTransaction: work => runWithClient(pool, client => runTransaction(client, work)),
        close: () => pool.end(),
    };
};
