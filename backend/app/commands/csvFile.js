import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

const OWNER_ONLY_MODE = 0o600;

const CSV_OPTIONS = {
    header: true,
    // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
    bom: true,
    escape_formulas: true,
    // A spreadsheet that splits at these would start a new cell, which could be a formula.
    quoted_match: /[;\t]/,
    // The import removes one leading apostrophe, so a value's own is doubled.
    cast: { string: value => value.replace(/^'/, "''") },
};

const createFile = filePath =>
    open(filePath, 'wx', OWNER_ONLY_MODE).catch(error => {
        throw error.code === 'EEXIST'
            ? new Error(`${filePath} already exists. Delete it or choose another name.`)
            : error;
    });

/**
 * Writes a new file, and removes it on failure so that a partial export is never taken as whole.
 * @param {AsyncIterable<object>} records
 * @param {Record<string, (record: object) => unknown>} columns The getter of each header's cell.
 * @returns {Promise<number>} The row count.
 */
export const writeCsvFile = async (filePath, records, columns) => {
    let rowCount = 0;
    async function* generateRows() {
        for await (const record of records) {
            rowCount += 1;
            yield Object.values(columns).map(getCell => getCell(record));
        }
    }

    const file = await createFile(filePath);
    try {
        await pipeline(
            generateRows,
            stringify({ ...CSV_OPTIONS, columns: Object.keys(columns) }),
            file.createWriteStream(),
        );
    } catch (error) {
        await rm(filePath);
        throw error;
    }
    return rowCount;
};
