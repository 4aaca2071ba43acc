import { HTTP_STATUS_BY_ERROR_CODE } from '@kettlebook/domain';
import { DatabaseUnavailableError } from '../../database/connection.js';
import { ApiError, createFieldError } from '../errors.js';
import { describeRequest } from './requestLog.js';

const FIELD_ERRORS_BY_CONSTRAINT = {
    accounts_email_unique: {
        code: 'EMAIL_TAKEN',
        field: 'email',
        type: 'email.taken',
        message: 'already belongs to another account',
    },
    memberships_no_overlap: {
        field: 'startDate',
        type: 'membership.overlap',
        message: 'and "endDate" must not overlap another membership of the same member',
    },
};

const toApiError = error => {
    if (error instanceof ApiError) {
        return error;
    }
    if (error instanceof DatabaseUnavailableError) {
        return new ApiError('UNAVAILABLE', 'The database is unavailable; retry the request');
    }
    if (error.constraint in FIELD_ERRORS_BY_CONSTRAINT) {
        return createFieldError(FIELD_ERRORS_BY_CONSTRAINT[error.constraint]);
    }
    // Express and its body parser set `status` on the errors that a request causes.
    if (error.status === 413) {
        return new ApiError('TOO_LARGE', `The request body exceeds ${error.limit} bytes`);
    }
    if (error.status >= 400 && error.status < 500) {
        return new ApiError('INVALID_INPUT', 'The request URL or JSON body is malformed');
    }
    return new ApiError('INTERNAL', 'Internal server error');
};

export const rejectUnknownRoute = request => {
    throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
};

export const createErrorHandler = logger => (error, request, response, next) => {
    if (response.headersSent) {
        next(error);
        return;
    }
    const { code, message, details } = toApiError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
        logger.error({ req: describeRequest(request), err: error }, 'Request failed');
    }
    if (details.retryAfterSeconds) {
        response.set('Retry-After', details.retryAfterSeconds);
    }
    response.status(status).json({ error: { code, message, ...details } });
};
