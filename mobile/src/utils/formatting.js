import { DATE_FORMAT, addMilliseconds, formatInstant, toEpochMs } from '@kettlebook/domain';
import moment from 'moment-timezone';

const SHORT_DATE_FORMAT = 'ddd D MMM';
const FULL_DATE_FORMAT = 'D MMM YYYY';
const LONG_DATE_FORMAT = 'dddd D MMMM';
const TIME_FORMAT = 'HH:mm';

/** Formats a calendar date, which has no timezone. */
export const formatDate = (date, pattern = FULL_DATE_FORMAT) =>
    moment.utc(date, DATE_FORMAT).format(pattern);

export const formatShortDate = date => formatDate(date, SHORT_DATE_FORMAT);

export const formatLongDate = date => formatDate(date, LONG_DATE_FORMAT);

export const formatDateRange = (firstDate, lastDate) =>
    `${formatDate(firstDate)} – ${formatDate(lastDate)}`;

export const formatWeekday = weekday => moment.weekdays(weekday);

/** Formats instants in the gym's timezone, whatever the phone's is. */
export const createGymTimeFormatter = timezone => {
    const format = (instant, pattern) => formatInstant(instant, timezone, pattern);
    const formatTime = instant => format(instant, TIME_FORMAT);

    const formatDateTime = instant => format(instant, `${SHORT_DATE_FORMAT}, ${TIME_FORMAT}`);

    const formatInterval = ({ start, end }) => {
        const isWholeDays = formatTime(start) === '00:00' && formatTime(end) === '00:00';
        const firstDay = format(start, SHORT_DATE_FORMAT);
        const lastDay = format(addMilliseconds(end, -1), SHORT_DATE_FORMAT);
        if (isWholeDays) {
            return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
        }
        return `${formatDateTime(start)} – ${firstDay === lastDay ? formatTime(end) : formatDateTime(end)}`;
    };

    return {
        formatTime,
        formatDateTime,
        formatInterval,
        formatTimeRange: ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`,
        formatFullDateTime: instant => format(instant, `${FULL_DATE_FORMAT}, ${TIME_FORMAT}`),
        toDate: instant => format(instant, DATE_FORMAT),
    };
};

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

export const getInitials = name => {
    const words = name.match(/[^\s,]+/g) ?? [name];
    const namedWords = words.length > 1 ? [words[0], words.at(-1)] : words;
    return namedWords.map(word => Array.from(word)[0].toUpperCase()).join('');
};

export const formatSignedNumber = number => `${number < 0 ? '−' : '+'}${Math.abs(number)}`;

export const formatBadgeCount = count => (count > 99 ? '99+' : String(count));

// `now` advances in ticks, so a new instant can be slightly ahead of it.
export const formatAge = (instant, now) => moment(Math.min(toEpochMs(instant), now)).from(now);
