import {
    MINUTE_MS,
    PROVIDER_ROLES,
    SLOT_DURATIONS_MINUTES,
    addMilliseconds,
} from '@kettlebook/domain';
import sql from 'sql-template-tag';
import { selectWeeklyHours } from './availabilityRules.js';
import { aggregateRows, matchOverlap, matchStartWithin } from './fragments.js';
import { matchProviderTimeOff } from './timeOff.js';

/**
 * @typedef {object} ProviderSchedule
 * @property {boolean} active
 * @property {import('@kettlebook/domain/records.js').AvailabilityRule[]} rules Those of the
 *   requested weekdays.
 * @property {{id: string, start: string, end: string, isTimeOff: boolean}[]} busyIntervals
 *   One-to-one bookings, group windows, time off and gym closures.
 */

const selectWeekdayRules = (providerId, weekdays) =>
    sql`${selectWeeklyHours(providerId)} AND weekday = ANY(${weekdays})`;

const MAX_SLOT_MS = Math.max(...SLOT_DURATIONS_MINUTES) * MINUTE_MS;

// A one-to-one booking lasts one slot, so a B-tree range on its start finds every overlap.
const widenBySlotLength = ({ start, end }) => ({
    start: addMilliseconds(start, -MAX_SLOT_MS),
    end,
});

const selectBusyIntervals = (providerId, interval) => sql`
    SELECT id, starts_at AS start, ends_at AS end, false AS "isTimeOff" FROM bookings
    WHERE provider_id = ${providerId} AND status <> 'cancelled' AND group_window_id IS NULL
        AND ${matchStartWithin('bookings', widenBySlotLength(interval))} AND ends_at > ${interval.start}
    UNION ALL
    SELECT id, starts_at, ends_at, false FROM group_windows
    WHERE provider_id = ${providerId} AND NOT cancelled AND ${matchOverlap('group_windows', interval)}
    UNION ALL
    SELECT id, starts_at, ends_at, true FROM time_off
    WHERE ${matchProviderTimeOff(providerId)}
        AND ${matchOverlap('time_off', interval)}`;

/** @returns {Promise<ProviderSchedule | undefined>} Undefined if the id is not a provider's. */
export const findProviderSchedule = (db, providerId, interval, weekdays = []) =>
    db.queryRow(sql`
        SELECT active,
            ${aggregateRows(selectWeekdayRules(providerId, weekdays))} AS rules,
            ${aggregateRows(selectBusyIntervals(providerId, interval))} AS "busyIntervals"
        FROM users
        WHERE id = ${providerId} AND role = ANY(${PROVIDER_ROLES})`);
