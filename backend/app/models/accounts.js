import sql from 'sql-template-tag';

/**
 * @typedef {object} Account
 * @property {string} id Equal to the id of its user, if it has one.
 * @property {string} email
 * @property {?string} passwordHash Null until the invitation is accepted.
 * @property {?string} pendingEmail
 * @property {boolean} hasProfile
 * @property {boolean} isDeactivated
 */

const SELECT_ACCOUNTS = sql`
    SELECT id, email, password_hash AS "passwordHash", pending_email AS "pendingEmail",
        users.role IS NOT NULL AS "hasProfile", users.active IS FALSE AS "isDeactivated"
    FROM accounts LEFT JOIN users USING (id)`;

export const findAccount = (db, id) => db.queryRow(sql`${SELECT_ACCOUNTS} WHERE id = ${id}`);

export const findAccountByEmail = (db, email) =>
    db.queryRow(sql`${SELECT_ACCOUNTS} WHERE email = ${email}`);

/** Blocks concurrent changes to the account's e-mail and password until the transaction ends. */
export const lockAccount = (db, id) =>
    db.queryRow(sql`${SELECT_ACCOUNTS} WHERE id = ${id} FOR NO KEY UPDATE OF accounts`);

export const insertAccount = (db, { email, passwordHash }) =>
    db.execute(sql`INSERT INTO accounts (email, password_hash) VALUES (${email}, ${passwordHash})`);

export const upsertAccountEmail = (db, id, email) =>
    db.execute(sql`
        INSERT INTO accounts (id, email) VALUES (${id}, ${email})
        ON CONFLICT (id) DO UPDATE SET email = excluded.email, pending_email = NULL`);

/** @returns {Promise<boolean>} False if a concurrent request attached the account first. */
export const attachAccountToUser = async (db, accountId, userId) =>
    (await db.execute(sql`UPDATE accounts SET id = ${userId} WHERE id = ${accountId}`)) === 1;

export const updatePasswordHash = (db, id, passwordHash) =>
    db.execute(sql`UPDATE accounts SET password_hash = ${passwordHash} WHERE id = ${id}`);

export const deleteAccount = (db, id) => db.execute(sql`DELETE FROM accounts WHERE id = ${id}`);

export const updatePendingEmail = (db, id, email) =>
    db.execute(sql`UPDATE accounts SET pending_email = ${email} WHERE id = ${id}`);
