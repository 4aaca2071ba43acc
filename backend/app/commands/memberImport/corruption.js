import { quoteText } from '../terminal.js';
import { FIELD_LABELS } from './headerNames.js';

const CORRUPTION_RULES = [
    {
        pattern: /^\d([.,]\d+)?e\+\d+$/i,
        cause: 'is in scientific notation, which can lose digits. Format the column as text and enter it again',
    },
    {
        pattern: /#(ref!|value!|name\?|div\/0!|n\/a|##)/i,
        cause: 'is a spreadsheet error. Enter the value, or leave it empty',
    },
    { pattern: /[\p{Cc}\ufffd]/u, cause: 'contains an unreadable character. Type it again' },
];

/** @returns {string | undefined} The error of the first damaged text that its schema could accept. */
export const describeCorruption = textsByField => {
    for (const [field, text] of Object.entries(textsByField)) {
        const rule = text && CORRUPTION_RULES.find(({ pattern }) => pattern.test(text));
        if (rule) {
            return `${FIELD_LABELS[field]} ${quoteText(text)} ${rule.cause}.`;
        }
    }
    return undefined;
};
