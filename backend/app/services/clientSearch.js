import { AsYouType } from 'libphonenumber-js';

/**
 * @typedef {object} ClientSearch
 * @property {string[]} words Letters and digits only. Each must occur, in any order.
 * @property {string} [digits] Set if the text is part of a phone number or member number.
 * @property {string} [phonePrefix] The same digits read as the start of an E.164 number.
 */

const MAX_WORD_COUNT = 6;

/** @returns {ClientSearch} */
export const parseClientSearch = (text, country) => {
    const words = text.normalize('NFKC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const digits = words.join('');
    if (!/^\d+$/.test(digits)) {
        return { words: words.slice(0, MAX_WORD_COUNT) };
    }
    const phoneParser = new AsYouType(country);
    phoneParser.input(text.includes('+') ? `+${digits}` : digits);
    const hasNationalDigits = Boolean(phoneParser.getNumber());
    return {
        words,
        digits,
        phonePrefix: hasNationalDigits ? phoneParser.getNumberValue() : digits,
    };
};
