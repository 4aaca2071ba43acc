import { toFieldErrors } from '@kettlebook/domain';
import { importedMemberSchema } from '@kettlebook/domain/schemas/memberImport.js';
import { quoteText } from '../terminal.js';
import { describeCorruption } from './corruption.js';
import { FIELD_LABELS } from './headerNames.js';
import { toRowInput } from './rowInput.js';

const DATE_ORDER_HINTS = { dmy: ' with the day first', mdy: ' with the month first' };

const describeCause = ({ type, message }, dateOrder) => {
    switch (type) {
        case 'date.invalid':
            return `is not a date${DATE_ORDER_HINTS[dateOrder] ?? ''}. Write it like 2027-03-24`;
        case 'date.order':
            return `is before ${FIELD_LABELS.startDate}. Correct one of them`;
        case 'number.base':
            return 'is not a plain whole number. Write it like 8, or leave it empty';
        case 'phone.invalid':
            return 'is not a phone number. Give one number, with + and its country code if it is foreign';
        default:
            return `${message}. Correct it`;
    }
};

const describeSchemaErrors = (error, texts, dateOrder) =>
    Object.entries(toFieldErrors(error))
        .map(([path, fieldError]) => [path.split('.').at(-1), fieldError])
        // `validFrom` is derived from `validUntil`, which reports the same error.
        .filter(([field]) => field !== 'validFrom')
        .map(([field, fieldError]) =>
            texts[field]
                ? `${FIELD_LABELS[field]} ${quoteText(texts[field])} ${describeCause(fieldError, dateOrder)}.`
                : `${FIELD_LABELS[field]} is missing. Fill it in, in a column named "${FIELD_LABELS[field]}".`,
        );

/** @returns {{values: object} | {errors: string[]}} */
export const validateRow = ({ texts, extraCell }, options) => {
    if (extraCell) {
        return {
            errors: [
                `${quoteText(extraCell)} is beyond the last column. Put quotation marks around a value that contains the separator, or give the column a header.`,
            ],
        };
    }
    const corruption = describeCorruption({ phone: texts.phone, memberNo: texts.memberNo });
    if (corruption) {
        return { errors: [corruption] };
    }

    const input = toRowInput(texts, options);
    const { name, ...details } = input;
    if (name && Object.values(details).every(detail => detail === undefined)) {
        return {
            errors: [
                `${quoteText(name)} has no other details. Add a phone, e-mail or member number, or delete the line if it is not a member.`,
            ],
        };
    }

    const { country, today, dateOrder } = options;
    const { value, error } = importedMemberSchema.validate(input, {
        abortEarly: false,
        context: { country, today },
        errors: { label: false },
    });
    return error
        ? { errors: describeSchemaErrors(error, { ...texts, name }, dateOrder) }
        : { values: value };
};
