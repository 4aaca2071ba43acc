import { quoteText } from '../terminal.js';
import { FIELD_LABELS, HEADER_PATTERNS } from './headerNames.js';

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} header
 * @property {string} [field] A key of FIELD_LABELS. Absent if the column is not imported.
 * @property {number} [rank] Lower is preferred among the columns of one field.
 */

const HEADER_RULES = Object.entries(HEADER_PATTERNS).flatMap(([field, patterns]) =>
    patterns.map((pattern, rank) => ({ field, rank, pattern: new RegExp(`^(${pattern})$`) })),
);
// "(dd/mm/yyyy)" does not change what a column holds, but "(emergency)" does.
const HINT_PATTERN = /\((optional|required|[dmy/.-]+)\)/g;

const normalizeHeader = header =>
    header
        .toLowerCase()
        .replace(HINT_PATTERN, '')
        .replace(/#\s*$/, 'number')
        .replace(/[\s\p{P}\p{Cf}]/gu, '');

/** @returns {Column[]} */
const matchColumns = headers =>
    headers.map((header, index) => {
        const normalizedHeader = normalizeHeader(header);
        const rule = HEADER_RULES.find(({ pattern }) => pattern.test(normalizedHeader));
        return { index, header: header.trim(), field: rule?.field, rank: rule?.rank };
    });

const collectFields = columns => new Set(columns.map(column => column.field).filter(Boolean));

export const isHeaderRow = cells => {
    const fields = collectFields(matchColumns(cells));
    return fields.size >= 2 && (fields.has('name') || fields.has('firstName'));
};

const listUnusedFields = fields => [
    ...(fields.has('firstName') && fields.has('lastName') ? ['name'] : []),
    ...(fields.has('name') && !fields.has('lastName') ? ['firstName'] : []),
    // Without a plan or an end, these describe the person and not a membership.
    ...(fields.has('planName') || fields.has('endDate') ? [] : ['startDate', 'status']),
];

/** @returns {Column[]} Each field has one column, except `phone`, which keeps its fallbacks. */
export const mapColumns = ({ line, cells }) => {
    const columns = matchColumns(cells);
    const unusedFields = listUnusedFields(collectFields(columns));

    return columns.map(column => {
        const { index, header, field, rank } = column;
        if (!field || field === 'phone') {
            return column;
        }
        const alternatives = columns.filter(other => other.field === field && other !== column);
        if (unusedFields.includes(field) || alternatives.some(other => other.rank < rank)) {
            return { index, header };
        }
        const duplicate = alternatives.find(other => other.rank === rank);
        if (duplicate) {
            throw new Error(
                `Line ${line}: the columns ${quoteText(header)} and ${quoteText(duplicate.header)} could both be ${FIELD_LABELS[field]}. Rename or delete one.`,
            );
        }
        return column;
    });
};
