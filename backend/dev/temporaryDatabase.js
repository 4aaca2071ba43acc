import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { createLogger } from '../app/logger.js';
import { createPool } from '../database/pool.js';

// Debian and Fedora accept a local role without a password only on this socket.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

const getServerUrl = () => {
    const host = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
        ? LINUX_SOCKET_DIRECTORY
        : 'localhost';
    return process.env.DATABASE_URL || `postgres://${encodeURIComponent(host)}/postgres`;
};

const executeOnServer = async statement => {
    const pool = createPool(getServerUrl(), { logger: createLogger('silent') });
    try {
        await pool.query(statement);
    } finally {
        await pool.end();
    }
};

/**
 * Creates an empty database on the server at DATABASE_URL, or on the local one. Its name is random,
 * so it is never an existing database.
 * @returns {Promise<{name: string, url: string, drop: () => Promise<void>}>}
 */
export const createTemporaryDatabase = async purpose => {
    const name = `kettlebook_${purpose}_${randomBytes(6).toString('hex')}`;
    try {
        await executeOnServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    } catch (error) {
        throw new Error(
            `Cannot create a database (${error.message || error.code}): start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases.`,
            { cause: error },
        );
    }
    const url = new URL(getServerUrl());
    url.pathname = name;
    return {
        name,
        url: url.href,
        drop: () => executeOnServer(`DROP DATABASE ${name} WITH (FORCE)`),
    };
};
