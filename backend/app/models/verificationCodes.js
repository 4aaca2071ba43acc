import sql from 'sql-template-tag';

export const upsertVerificationCode = (db, { accountId, purpose, codeHash, expiresAt }) =>
    db.execute(sql`
        INSERT INTO verification_codes (account_id, purpose, code_hash, expires_at)
        VALUES (${accountId}, ${purpose}, ${codeHash}, ${expiresAt})
        ON CONFLICT (account_id, purpose) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);

/** @returns {Promise<boolean>} False if no code exists that is unexpired and has attempts left. */
export const recordCodeAttempt = async (db, { accountId, purpose, maxAttempts, now }) =>
    (await db.execute(sql`
        UPDATE verification_codes SET attempt_count = attempt_count + 1
        WHERE account_id = ${accountId} AND purpose = ${purpose}
            AND attempt_count < ${maxAttempts} AND expires_at > ${now}`)) === 1;

/** @returns {Promise<boolean>} True for exactly one of any concurrent calls with the right hash. */
export const deleteMatchingCode = async (db, { accountId, purpose, codeHash }) =>
    (await db.execute(sql`
        DELETE FROM verification_codes
        WHERE account_id = ${accountId} AND purpose = ${purpose} AND code_hash = ${codeHash}`)) ===
    1;
