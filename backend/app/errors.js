import { toFieldErrors } from '@kettlebook/domain';

export class ApiError extends Error {
    /**
     * @param {string} code A key of HTTP_STATUS_BY_ERROR_CODE.
     * @param {string} message
     * @param {object} [details] Additional properties of the response's `error` object.
     */
    constructor(code, message, details = {}) {
        super(message);
        this.name = 'ApiError';
        this.code = code;
        this.details = details;
    }
}

/** An error in one field that its schema cannot detect, because it depends on stored data. */
export const createFieldError = ({
    code = 'INVALID_INPUT',
    field,
    type,
    message,
    ...parameters
}) => {
    const fieldMessage = `"${field}" ${message}`;
    return new ApiError(code, fieldMessage, {
        fields: { [field]: { type, message: fieldMessage, ...parameters } },
    });
};

export const createRequiredFieldError = field =>
    createFieldError({ field, type: 'any.required', message: 'is required' });

export const requireRecord = (record, recordType, id) => {
    if (!record) {
        throw new ApiError('NOT_FOUND', `${recordType} ${id} does not exist`);
    }
    return record;
};

/** @returns {object} The converted input. Throws INVALID_INPUT with one entry per invalid field. */
export const validateInput = (schema, input, validationContext) => {
    const { value, error } = schema.validate(input, {
        abortEarly: false,
        context: validationContext,
    });
    if (error) {
        throw new ApiError('INVALID_INPUT', error.message, { fields: toFieldErrors(error) });
    }
    return value;
};
