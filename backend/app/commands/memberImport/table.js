import { CsvError, parse } from 'csv-parse/sync';
import { formatCount, quoteText } from '../terminal.js';
import { isHeaderRow } from './columns.js';
import { SAVE_ADVICE } from './textFile.js';

/** @typedef {{line: number, cells: string[]}} CsvRecord `line` is where the record starts. */

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_COUNT = 60000;
const MAX_HEADER_LINE = 50;
const MAX_RECORD_LENGTH = 64000;

const CSV_OPTIONS = {
    ltrim: true,
    max_record_size: MAX_RECORD_LENGTH,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
};

// The parser counts up to the last line of a record.
const toRecord = (cells, { lines }) => ({
    line: lines - (cells.join('').match(/\n/g)?.length ?? 0),
    cells,
});

const findHeader = text => {
    const textPrefix = text.slice(0, MAX_RECORD_LENGTH);
    for (const delimiter of DELIMITERS) {
        const records = parse(textPrefix, {
            ...CSV_OPTIONS,
            delimiter,
            max_record_size: 0,
            on_record: toRecord,
            skip_records_with_error: true,
            to_line: MAX_HEADER_LINE,
        });
        const headerIndex = records.findIndex(record => isHeaderRow(record.cells));
        if (headerIndex >= 0) {
            return {
                delimiter,
                titles: records.slice(0, headerIndex),
                header: records[headerIndex],
            };
        }
    }
    throw new Error(
        `No header row was found in the first ${MAX_HEADER_LINE} lines. It needs "Name" (or "First name") and another column such as "Email" or "Phone". ${SAVE_ADVICE}`,
    );
};

const createQuoteError = (text, previousEndLine) => {
    const lines = text.split('\n');
    const index = lines.findIndex((line, lineIndex) => lineIndex >= previousEndLine && line.trim());
    return new Error(
        `Line ${index + 1}: ${quoteText(lines[index])} has a quotation mark that is not closed, or is longer than ${formatCount(MAX_RECORD_LENGTH, 'character')}. Remove the mark or shorten the row.`,
    );
};

// With `relax_quotes`, such a cell keeps its opening mark and includes the rows that follow it.
const hasUnclosedQuote = cell => cell.startsWith('"') && cell.includes('\n');

// `max_record_size` does not count delimiters, so it would allow millions of empty cells.
const checkLineLengths = text => {
    const match = text.match(new RegExp(`(^|\\n)[^\\n]{${MAX_RECORD_LENGTH + 1}}`));
    if (match) {
        const line = text.slice(0, match.index + 1).split('\n').length;
        throw new Error(
            `Line ${line} is longer than ${formatCount(MAX_RECORD_LENGTH, 'character')}. ${SAVE_ADVICE}`,
        );
    }
};

const visitRecords = (text, { delimiter, header }, onRecord) => {
    let previousEndLine = 0;
    const handleRecord = (cells, info) => {
        if (cells.some(hasUnclosedQuote)) {
            throw createQuoteError(text, previousEndLine);
        }
        previousEndLine = info.lines;
        // The first record is the header.
        const rowCount = info.records - 1;
        if (rowCount > MAX_ROW_COUNT) {
            throw new Error(
                `The file has more than ${formatCount(MAX_ROW_COUNT, 'row')}. Split it and import each part.`,
            );
        }
        if (rowCount > 0) {
            onRecord(toRecord(cells, info));
        }
    };
    try {
        parse(text, { ...CSV_OPTIONS, delimiter, from_line: header.line, on_record: handleRecord });
    } catch (error) {
        throw error instanceof CsvError ? createQuoteError(text, previousEndLine) : error;
    }
};

/**
 * The delimiter is the one that splits a line into known headers. `forEachRecord` skips empty rows
 * and retains none, so unused columns take no memory.
 * @returns {{titles: CsvRecord[], header: CsvRecord, forEachRecord: Function}}
 */
export const parseTable = fileText => {
    const text = fileText.replace(/\r\n?/g, '\n');
    checkLineLengths(text);
    const { delimiter, titles, header } = findHeader(text);
    return {
        titles,
        header,
        forEachRecord: onRecord => visitRecords(text, { delimiter, header }, onRecord),
    };
};
