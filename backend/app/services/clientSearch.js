import { AsYouType } from 'libphonenumber-js';

/**
 * @typedef {object} ClientSearch
 * @property {string} text
 * @property {string[]} words The words that contain a letter. Each must occur, in any order.
 * @property {string} digits The other words joined: part of a phone number or member number.
 * @property {string} phonePrefix The same digits read as the start of an E.164 number.
 */

const MAX_WORD_COUNT = 6;

const isNumeric = word => /^\d+$/.test(word);

const toPhonePrefix = (phoneText, country) => {
    const phoneParser = new AsYouType(country);
    phoneParser.input(phoneText);
    return phoneParser.getNumber()?.number ?? phoneText;
};

/** @returns {ClientSearch} */
export const parseClientSearch = (text, country) => {
    const words = text.normalize('NFKC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const digits = words.filter(isNumeric).join('');
    return {
        text,
        words: words.filter(word => !isNumeric(word)).slice(0, MAX_WORD_COUNT),
        digits,
        phonePrefix: digits && toPhonePrefix(text.includes('+') ? `+${digits}` : digits, country),
    };
};
