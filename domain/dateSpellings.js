import moment from 'moment';
import { toGymDate } from './gymTime.js';

/** @typedef {'dmy' | 'mdy'} DateOrder */

export const DATE_ORDERS = ['dmy', 'mdy'];

const MONTH_NAMES = moment
    .localeData('en')
    .months()
    .map(name => name.toLowerCase());
const MAX_DAY = 31;

const TIME_PATTERN =
    /(?:t|,? )(?<time>\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?)(?: ?[ap]m)? ?(?<offset>z|utc|[+-]\d\d(?::?\d\d)?)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const YEAR_LAST_PATTERN = /^(?<first>\d\d?) (?<second>\d\d?) (?<year>\d\d|\d{4})$/;
const UNAMBIGUOUS_PATTERNS = [
    /^(?<year>\d{4}) (?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?)$/,
    /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
    /^(?<day>\d\d?) ?(?<month>[a-z]{3,}) ?(?<year>\d\d|\d{4})$/,
    /^(?<month>[a-z]{3,}) (?<day>\d\d?) (?<year>\d\d|\d{4})$/,
];

/** Leaves the day, month and year in their written order, separated by spaces. */
const normalizeDateText = text =>
    text
        .toLowerCase()
        .replace(TIME_PATTERN, '')
        .replace(WEEKDAY_PATTERN, '')
        .replace(/(?<=\d)(st|nd|rd|th)( of)?\b/, '')
        .replace(/[\s,./\p{Pd}]+/gu, ' ')
        .trim();

const splitDate = (text, dateOrder) => {
    const normalizedText = normalizeDateText(text);
    const match = normalizedText.match(YEAR_LAST_PATTERN);
    if (match) {
        const { first, second, year } = match.groups;
        return dateOrder === 'mdy'
            ? { year, month: first, day: second }
            : { year, month: second, day: first };
    }
    return UNAMBIGUOUS_PATTERNS.map(pattern => normalizedText.match(pattern)).find(Boolean)?.groups;
};

const parseMonth = month =>
    Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;

const expandYear = (year, maxYear) =>
    year.length === 2 ? maxYear - ((maxYear - Number(year)) % 100) : year;

const padNumber = value => String(value).padStart(2, '0');

// Programs write a plain date as midnight. Any other time with an offset is an instant.
const isOtherDateInTimezone = (text, date, timezone) => {
    const { time, offset } = text.toLowerCase().match(TIME_PATTERN)?.groups ?? {};
    return Boolean(offset) && /[1-9]/.test(time) && toGymDate(text, timezone) !== date;
};

/** @returns {DateOrder | 'ambiguous' | undefined} Undefined if the order does not affect `text`. */
export const inferDateOrder = text => {
    const match = normalizeDateText(text).match(YEAR_LAST_PATTERN);
    if (!match) {
        return undefined;
    }
    const [first, second, year] = match.slice(1).map(Number);
    // The last number of 26-09-01 could also be the day.
    if (year <= MAX_DAY) {
        return 'ambiguous';
    }
    if (first === second || Math.min(first, second) > MONTH_NAMES.length) {
        return undefined;
    }
    if (Math.max(first, second) <= MONTH_NAMES.length) {
        return 'ambiguous';
    }
    if (Math.max(first, second) > MAX_DAY) {
        return undefined;
    }
    return first > second ? 'dmy' : 'mdy';
};

/**
 * Rewrites a date as `YYYY-MM-DD`. `dateField` decides whether that date exists.
 * @param {{dateOrder?: DateOrder, maxYear: number, timezone: string}} options A two-digit year
 *   becomes the latest such year up to `maxYear`.
 * @returns {string | undefined} Undefined if `text` is not a known spelling of one date.
 */
export const parseDateSpelling = (text, { dateOrder, maxYear, timezone }) => {
    const parts = splitDate(text, dateOrder);
    if (!parts) {
        return undefined;
    }
    const { year, month, day } = parts;
    const date = `${expandYear(year, maxYear)}-${padNumber(parseMonth(month))}-${padNumber(day)}`;
    return isOtherDateInTimezone(text, date, timezone) ? undefined : date;
};
