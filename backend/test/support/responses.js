import assert from 'node:assert/strict';
import { expectError, expectSuccess } from './apiClient.js';

/** Asserts the properties that `expected` names, and ignores the others. */
export const assertFields = (record, expected) =>
    assert.deepEqual(
        Object.fromEntries(Object.keys(expected).map(key => [key, record[key]])),
        expected,
    );

/** Asserts a 2xx status and the body properties that `expected` names. */
export const expectFields = async (responsePromise, expected) =>
    assertFields(await expectSuccess(responsePromise), expected);

/** Asserts a 400 that names only `fieldPath`, and returns that field's error. */
export const expectInvalidField = async (responsePromise, fieldPath) => {
    const { fields } = await expectError(responsePromise, 400, 'INVALID_INPUT');
    assert.deepEqual(Object.keys(fields), [fieldPath]);
    return fields[fieldPath];
};

/** @returns {Promise<unknown[]>} The property `key` of each item in a list response. */
export const readItemValues = async (responsePromise, key) =>
    (await expectSuccess(responsePromise)).items.map(item => item[key]);

/** @returns {Promise<Record<string, number>>} Counts keyed by error code, or by status on success. */
export const countOutcomes = async responsePromises => {
    const counts = {};
    for (const { status, body } of await Promise.all(responsePromises)) {
        const outcome = body.error?.code ?? status;
        counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return counts;
};

/** Calls `startTask(index)` `count` times without awaiting, and returns the promises. */
export const startConcurrently = (count, startTask) =>
    Array.from({ length: count }, (_, index) => startTask(index));
