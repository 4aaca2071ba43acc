import { MAX_PHOTO_SIZE_PX } from '@kettlebook/domain';
import sharp from 'sharp';
import { ApiError, createFieldError } from '../errors.js';

/** @typedef {{fullJpeg: Buffer, smallJpeg: Buffer}} EncodedPhoto */

const SMALL_PHOTO_SIZE_PX = 320;
const MAX_INPUT_PIXELS = 120_000_000;
// An allowlist keeps uploads away from sharp's SVG and TIFF decoders.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// No image is processed twice, so the cache would only keep photos in memory.
sharp.cache(false);

// sharp writes no metadata unless asked, which removes EXIF and GPS tags.
const encodeJpeg = (bytes, sizePx) =>
    sharp(bytes, { autoOrient: true, failOn: 'error' })
        .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 85 })
        .toBuffer();

/**
 * Judges an upload by decoding it; its file name and declared type are ignored.
 * @returns {Promise<EncodedPhoto>} Upright, and at most MAX_PHOTO_SIZE_PX on its longer side.
 */
export const encodePhoto = async (bytes, field) => {
    const throwUndecodable = () => {
        throw createFieldError({
            field,
            type: 'photo.undecodable',
            message: 'must be a complete JPEG, PNG or WebP image',
        });
    };
    if (bytes.length === 0) {
        throwUndecodable();
    }
    const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch(throwUndecodable);
    if (!ACCEPTED_FORMATS.includes(format)) {
        throwUndecodable();
    }
    if (width * height > MAX_INPUT_PIXELS) {
        throw new ApiError(
            'TOO_LARGE',
            `"${field}" is ${width}×${height}, over the limit of ${MAX_INPUT_PIXELS} pixels`,
        );
    }
    const fullJpeg = await encodeJpeg(bytes, MAX_PHOTO_SIZE_PX).catch(throwUndecodable);
    return { fullJpeg, smallJpeg: await encodeJpeg(fullJpeg, SMALL_PHOTO_SIZE_PX) };
};
