import { formatShortDate } from './formatting';

/**
 * A failed request. It holds no request data, so it is safe to cache and to report.
 *
 * `code` is one of the API's error codes, or:
 * - `OFFLINE`: no usable response arrived, so a write may or may not have been applied.
 * - `ABORTED`: the user signed out or dismissed a prompt. Nothing is shown.
 */
export class RequestError extends Error {
    /** @param {object} [details] The other properties of the API's error object. */
    constructor(code, details = {}) {
        super(`Request failed with code ${code}`);
        this.name = 'RequestError';
        this.code = code;
        this.details = details;
    }
}

/** @param {import('@kettlebook/domain').FieldError} fieldError */
export const describeFieldError = ({ type, limit, date }, t, fallbackKey = 'validation.fallback') =>
    t([`validation.${type}`, fallbackKey], { limit, date: date && formatShortDate(date) });

export const describeError = (error, t) => {
    if (!(error instanceof RequestError)) {
        return t('errors.INTERNAL');
    }
    const [fieldError] = Object.values(error.details.fields ?? {});
    return fieldError
        ? describeFieldError(fieldError, t, `errors.${error.code}`)
        : t([`errors.${error.code}`, 'errors.INTERNAL']);
};

export const isAccessError = error => ['FORBIDDEN', 'NOT_FOUND'].includes(error?.code);

export const hasQueryFailed = ({ error }) => Boolean(error) && error.code !== 'OFFLINE';
