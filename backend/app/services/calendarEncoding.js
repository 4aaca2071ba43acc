import ICAL from 'ical.js';

/**
 * @typedef {object} CalendarEvent
 * @property {string} id
 * @property {number} revision
 * @property {Date} start
 * @property {Date} end
 * @property {string} summary
 * @property {'TENTATIVE' | 'CONFIRMED' | 'CANCELLED'} status
 */

// RFC 5545 allows 75 octets a line, and ical.js does not count a continuation's leading space.
ICAL.foldLength = 74;

// A jCal property (RFC 7265) is [name, parameters, type, value]. ical.js escapes LF, but not CR.
const toTextProperty = (name, text) => [name, {}, 'text', text.replace(/\r\n?/g, '\n')];

const toTimeProperty = (name, date) => [
    name,
    {},
    'date-time',
    ICAL.Time.fromJSDate(date, true).toString(),
];

const toEventComponent = (event, now) => {
    const properties = [
        toTextProperty('uid', event.id),
        ['sequence', {}, 'integer', event.revision],
        toTimeProperty('dtstamp', now),
        toTimeProperty('dtstart', event.start),
        toTimeProperty('dtend', event.end),
        toTextProperty('summary', event.summary),
        toTextProperty('status', event.status),
    ];
    return ['vevent', properties, []];
};

/**
 * @param {{name: string, events: CalendarEvent[], now: Date}} calendar
 * @returns {string} An iCalendar file.
 */
export const encodeCalendar = ({ name, events, now }) => {
    const properties = [
        toTextProperty('version', '2.0'),
        toTextProperty('prodid', '-//Kettlebook//Sessions//EN'),
        toTextProperty('name', name),
        toTextProperty('x-wr-calname', name),
    ];
    return ICAL.stringify([
        'vcalendar',
        properties,
        events.map(event => toEventComponent(event, now)),
    ]);
};
