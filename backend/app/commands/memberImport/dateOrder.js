import { inferDateOrder } from '@kettlebook/domain/dateSpellings.js';
import { quoteText } from '../terminal.js';

const DATE_FIELDS = ['dob', 'startDate', 'endDate', 'validUntil'];

/**
 * The order that the file's own dates prove. The gym's country proves nothing, because another
 * system may have written the file.
 * @returns {'dmy' | 'mdy' | undefined} Undefined if no date depends on the order.
 */
export const detectDateOrder = rows => {
    const examples = {};
    for (const { line, texts } of rows) {
        for (const text of DATE_FIELDS.map(field => texts[field]).filter(Boolean)) {
            const order = inferDateOrder(text);
            if (order) {
                examples[order] ??= { line, text, order };
            }
        }
    }

    const { dmy, mdy, ambiguous } = examples;
    if (dmy && mdy) {
        throw new Error(
            `Line ${dmy.line} has the day first (${quoteText(dmy.text)}), but line ${mdy.line} has the month first (${quoteText(mdy.text)}). Write all dates one way; --date-order dmy or mdy lists the ones to correct.`,
        );
    }
    if (ambiguous && !dmy && !mdy) {
        throw new Error(
            `Line ${ambiguous.line}: the date ${quoteText(ambiguous.text)} can be read in more than one way. Add --date-order dmy if the day comes first, or --date-order mdy if the month does.`,
        );
    }
    return (dmy ?? mdy)?.order;
};
