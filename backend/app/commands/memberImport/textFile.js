import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const MAX_FILE_MEGABYTES = 25;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const SAVE_ADVICE = 'In your spreadsheet, choose Save As and then "CSV UTF-8".';

export const readTextFile = async filePath => {
    // `end` is inclusive, so at most one byte past the limit is read, from a pipe too.
    const bytes = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES })).catch(error => {
        throw new Error(`Cannot read ${filePath} (${error.code}). Give the path of a CSV file.`);
    });
    if (bytes.length > MAX_FILE_BYTES) {
        throw new Error(
            `${filePath} is larger than ${MAX_FILE_MEGABYTES} MB. Delete unused columns or split the file.`,
        );
    }
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch (error) {
        throw new Error(`${filePath} is not UTF-8 text. ${SAVE_ADVICE}`, { cause: error });
    }
};
