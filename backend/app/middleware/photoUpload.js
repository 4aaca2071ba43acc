import multer from 'multer';
import { ApiError, createFieldError } from '../errors.js';
import { encodePhoto } from '../services/photoEncoding.js';

const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
const MAX_FIELD_BYTES = 100 * 1024;
const MAX_FIELD_COUNT = 20;

const toApiError = (error, { field, maxCount }) => {
    if (error.code === 'LIMIT_FILE_SIZE' || error.code === 'LIMIT_FIELD_VALUE') {
        return new ApiError(
            'TOO_LARGE',
            `"${error.field}" exceeds the limit of ${MAX_PHOTO_BYTES} bytes per photo or ${MAX_FIELD_BYTES} per text field`,
        );
    }
    if (error.code === 'LIMIT_UNEXPECTED_FILE') {
        return createFieldError({
            field,
            type: 'array.max',
            limit: maxCount,
            message: `must be the only file field and hold at most ${maxCount} file(s)`,
        });
    }
    return new ApiError('INVALID_INPUT', `The multipart body is malformed: ${error.message}`);
};

/**
 * Buffers a multipart body's files in memory, as `request.files`.
 * @param {{field: string, maxCount: number}} upload
 */
export const createMultipartParser = upload => {
    const parseMultipart = multer({
        limits: {
            fileSize: MAX_PHOTO_BYTES,
            fieldSize: MAX_FIELD_BYTES,
            fields: MAX_FIELD_COUNT,
            fieldNestingDepth: 0,
        },
    }).array(upload.field, upload.maxCount);

    return (request, response, next) =>
        parseMultipart(request, response, error => next(error && toApiError(error, upload)));
};

/** Runs before the controller's transaction, so that decoding does not hold a connection. */
export const encodeUploadedPhotos = ({ files = [] }) =>
    Promise.all(files.map(file => encodePhoto(file.buffer, file.fieldname)));
