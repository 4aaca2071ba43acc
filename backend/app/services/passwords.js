import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../errors.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// Verified in place of a missing hash, so that response time does not reveal which accounts exist.
const DUMMY_HASH = await hash(randomUUID());

// Keyboards differ in whether an accented letter is one code point or two.
const normalizePassword = password => password.normalize('NFKC');

/** Hashes with the library's defaults: argon2id, 19 MiB, 2 iterations. */
export const hashNewPassword = password => {
    if (COMMON_PASSWORDS.has(normalizePassword(password).toLowerCase())) {
        throw createFieldError({
            field: 'password',
            type: 'password.common',
            message: 'is on the list of commonly used passwords',
        });
    }
    return hash(normalizePassword(password));
};

export const verifyPassword = (account, password) =>
    verify(account?.passwordHash ?? DUMMY_HASH, normalizePassword(password));
