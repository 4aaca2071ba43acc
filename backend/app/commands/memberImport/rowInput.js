import { parseDateSpelling } from '@kettlebook/domain/dateSpellings.js';
import { isPlaceholder } from './cells.js';

// How far ahead a two-digit year of a membership or of credits can be.
const MAX_YEARS_AHEAD = 50;

const STATUS_PATTERNS = Object.entries({
    active: /^(active|current|live)$/i,
    frozen: /^(frozen|paused|suspended|(on[ _-])?hold)$/i,
    cancelled: /^(cancell?ed|terminated)$/i,
});
const ENDED_STATUS_PATTERN = /^(expired|ended|completed?|lapsed|inactive)$/i;
// "1.000" and "1,000" do not match, because each is 1 or 1000 depending on the locale.
const CREDIT_COUNT_PATTERN = /^([+-]?\d+)([.,]00?)?( (credits?|sessions?|visits?|class(es)?))?$/i;

const joinName = ({ name, firstName, lastName }) => {
    // Beside "Surname", a "Name" column holds either the first name or the whole name.
    const isWholeName = name?.endsWith(` ${lastName}`) || name?.startsWith(`${lastName},`);
    const parts = isWholeName ? [name] : [name ?? firstName, lastName];
    return parts.filter(Boolean).join(' ') || undefined;
};

// A column that was once numeric is saved as "7700900101.0".
const removeZeroFraction = text => text?.replace(/^(\d+)\.0$/, '$1');

export const readMemberNo = texts => removeZeroFraction(texts.memberNo);

const readDate = (text, { today, dateOrder, timezone }, yearsAhead = MAX_YEARS_AHEAD) => {
    const maxYear = Number(today.slice(0, 4)) + yearsAhead;
    return text && (parseDateSpelling(text, { dateOrder, maxYear, timezone }) ?? text);
};

const readStatus = (text, hasEnded) => {
    if (ENDED_STATUS_PATTERN.test(text)) {
        // Expiry is derived from the end date, so only an early end is stored.
        return hasEnded ? 'active' : 'cancelled';
    }
    return STATUS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? text;
};

const readMembership = (texts, options) => {
    const { planName, status } = texts;
    const startDate = readDate(texts.startDate, options);
    const endDate = readDate(texts.endDate, options);
    if (!startDate && !endDate && (!planName || isPlaceholder(planName))) {
        return undefined;
    }
    return {
        planName,
        startDate,
        endDate,
        status: status && readStatus(status, endDate < options.today),
    };
};

const readCredits = (texts, options) => {
    const total = texts.total ? Number(texts.total.match(CREDIT_COUNT_PATTERN)?.[1]) : 0;
    if (total === 0) {
        return undefined;
    }
    const validUntil = readDate(texts.validUntil, options);
    const validFrom = validUntil < options.today ? validUntil : options.today;
    return { total, validFrom, validUntil };
};

/** Converts spellings to the input of `importedMemberSchema`, which rejects what is left unknown. */
export const toRowInput = (texts, options) => ({
    name: joinName(texts),
    email: texts.email?.replace(/^mailto:/i, ''),
    phone: removeZeroFraction(texts.phone),
    dob: readDate(texts.dob, options, 0),
    memberNo: readMemberNo(texts),
    membership: readMembership(texts, options),
    credits: readCredits(texts, options),
});
