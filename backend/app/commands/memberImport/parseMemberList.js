import { createCellReader, normalizeText } from './cells.js';
import { mapColumns } from './columns.js';
import { detectDateOrder } from './dateOrder.js';
import { isFooterRow } from './footers.js';
import { validateRow } from './rowValidation.js';
import { parseTable } from './table.js';

/**
 * @typedef {{line: number, values: object}} GoodRow `values` passed `importedMemberSchema`.
 * @typedef {{line: number, errors: string[]}} BadRow
 *
 * @typedef {object} MemberList
 * @property {import('./columns.js').Column[]} columns
 * @property {'dmy' | 'mdy'} [dateOrder]
 * @property {import('./table.js').CsvRecord[]} skippedRecords Titles, footers and repeated headers.
 * @property {GoodRow[]} goodRows
 * @property {BadRow[]} badRows
 */

const isRepeatedHeader = (cells, header) =>
    header.cells.every((cell, index) => normalizeText(cell) === normalizeText(cells[index] ?? ''));

const readRows = text => {
    const { titles, header, records } = parseTable(text);
    const columns = mapColumns(header);
    const readCells = createCellReader(columns);

    const skippedRecords = [...titles];
    const rows = [];
    for (const { line, cells } of records) {
        if (isFooterRow(cells) || isRepeatedHeader(cells, header)) {
            skippedRecords.push({ line, cells });
        } else {
            const extraCell = cells.slice(columns.length).find(cell => cell.trim());
            rows.push({ line, texts: readCells(cells), extraCell });
        }
    }
    if (rows.length === 0) {
        throw new Error(`The file has no members below its header on line ${header.line}.`);
    }
    return { columns, skippedRecords, rows };
};

/**
 * Does no I/O. Throws only for a problem with the whole file.
 * @param {{country: string, timezone: string, today: string, dateOrder?: 'dmy' | 'mdy'}} options
 * @param {(doneCount: number, totalCount: number) => void} [onProgress]
 * @returns {MemberList}
 */
export const parseMemberList = (text, options, onProgress) => {
    const { columns, skippedRecords, rows } = readRows(text);
    const dateOrder = options.dateOrder ?? detectDateOrder(rows);

    const rowOptions = { ...options, dateOrder };
    const goodRows = [];
    const badRows = [];
    for (const [index, row] of rows.entries()) {
        const { values, errors } = validateRow(row, rowOptions);
        if (values) {
            goodRows.push({ line: row.line, values });
        } else {
            badRows.push({ line: row.line, errors });
        }
        onProgress?.(index + 1, rows.length);
    }
    return { columns, dateOrder, skippedRecords, goodRows, badRows };
};
