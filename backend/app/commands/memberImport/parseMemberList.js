import { createCellReader, normalizeText } from './cells.js';
import { mapColumns } from './columns.js';
import { detectDateOrder } from './dateOrder.js';
import { isFooterRow } from './footers.js';
import { readMemberNo } from './rowInput.js';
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
 * @property {Set<string>} memberNumbers
 * @property {number} rowCount
 * @property {Iterable<GoodRow | BadRow>} rows Iterable once; each row is validated when it is read.
 */

const isRepeatedHeader = (cells, header) =>
    header.cells.every((cell, index) => normalizeText(cell) === normalizeText(cells[index] ?? ''));

const readRows = text => {
    const { titles, header, forEachRecord } = parseTable(text);
    const columns = mapColumns(header);
    const readCells = createCellReader(columns);

    const skippedRecords = [...titles];
    const rows = [];
    forEachRecord(({ line, cells }) => {
        if (isFooterRow(cells) || isRepeatedHeader(cells, header)) {
            skippedRecords.push({ line, cells });
        } else {
            const extraCell = cells.slice(columns.length).find(cell => cell.trim());
            rows.push({ line, texts: readCells(cells), extraCell });
        }
    });
    if (rows.length === 0) {
        throw new Error(`The file has no members below its header on line ${header.line}.`);
    }
    return { columns, skippedRecords, rows };
};

function* validateRows(rows, options) {
    for (const row of rows) {
        yield { line: row.line, ...validateRow(row, options) };
    }
}

/**
 * Does no I/O. Throws only for a problem with the whole file.
 * @param {{country: string, timezone: string, today: string, dateOrder?: 'dmy' | 'mdy'}} options
 * @returns {MemberList}
 */
export const parseMemberList = (text, options) => {
    const { columns, skippedRecords, rows } = readRows(text);
    const dateOrder = options.dateOrder ?? detectDateOrder(rows);
    return {
        columns,
        dateOrder,
        skippedRecords,
        memberNumbers: new Set(rows.map(row => readMemberNo(row.texts)).filter(Boolean)),
        rowCount: rows.length,
        rows: validateRows(rows, { ...options, dateOrder }),
    };
};
