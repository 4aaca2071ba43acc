/**
 * @typedef {object} FieldError
 * @property {string} type A stable identifier such as `string.max`, which the app translates.
 * @property {string} message A technical description, never shown in the app.
 * @property {number} [limit] The bound that the value violates.
 * @property {string} [date] The date on which a conflict occurs.
 */

/**
 * @param {import('joi').ValidationError} validationError
 * @returns {Record<string, FieldError>} The first error of each field, keyed by its dotted path.
 */
export const toFieldErrors = validationError => {
    const errorsByPath = new Map();
    for (const { path, type, message, context } of validationError.details) {
        const fieldPath = path.join('.');
        if (!errorsByPath.has(fieldPath)) {
            errorsByPath.set(fieldPath, { type, message, limit: context.limit });
        }
    }
    return Object.fromEntries(errorsByPath);
};
