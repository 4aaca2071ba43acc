import { createHmac, randomInt } from 'node:crypto';
import { MINUTE_MS, VERIFICATION_CODE_LENGTH, addMilliseconds } from '@kettlebook/domain';
import { ApiError } from '../errors.js';
import {
    deleteMatchingCode,
    recordCodeAttempt,
    upsertVerificationCode,
} from '../models/verificationCodes.js';

/**
 * @typedef {object} CodeScope
 * @property {string} [accountId]
 * @property {'password_reset' | 'email_change'} purpose
 * @property {string} email The recipient. A code is valid only for the address that it was sent to.
 */

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

// Keyed, because an unkeyed hash of 8 digits is reversible from a database dump.
const hashCode = (code, email, config) =>
    createHmac('sha256', config.tokenKey).update(`${email}:${code}`).digest('hex');

export const createInvalidCodeError = () =>
    new ApiError('INVALID_CODE', '"code" is incorrect, expired or already used');

/**
 * Replaces any earlier code of the same purpose.
 * @param {CodeScope} scope
 */
export const issueVerificationCode = async ({ accountId, purpose, email }, { db, config, now }) => {
    const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
        VERIFICATION_CODE_LENGTH,
        '0',
    );
    await upsertVerificationCode(db, {
        accountId,
        purpose,
        codeHash: hashCode(code, email, config),
        expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    return code;
};

/**
 * Call outside a transaction, because a rollback would discard the failed attempt.
 * @param {CodeScope & {code: string}} attempt
 */
export const consumeVerificationCode = async (
    { accountId, purpose, email, code },
    { db, config, now },
) => {
    const isValid =
        (await recordCodeAttempt(db, { accountId, purpose, maxAttempts: MAX_ATTEMPTS, now })) &&
        (await deleteMatchingCode(db, {
            accountId,
            purpose,
            codeHash: hashCode(code, email, config),
        }));
    if (!isValid) {
        throw createInvalidCodeError();
    }
};
