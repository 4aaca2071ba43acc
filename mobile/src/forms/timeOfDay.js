import { toMinutesOfDay } from '@kettlebook/domain';
import moment from 'moment-timezone';

const MINUTES_PER_DAY = 24 * 60;

/** A picker and a clock show the midnight that ends a day as 00:00; the API takes 24:00. */
export const toEndTime = time => (time === '00:00' ? '24:00' : time);

export const toClockTime = time => (time === '24:00' ? '00:00' : time);

/** The end of a time range that moves to `newStartTime` and keeps its length, up to midnight. */
export const moveEndTime = ({ startTime, endTime }, newStartTime) => {
    const durationMinutes = toMinutesOfDay(endTime) - toMinutesOfDay(startTime);
    const endMinutes = Math.min(toMinutesOfDay(newStartTime) + durationMinutes, MINUTES_PER_DAY);
    return toEndTime(moment.utc(0).add(endMinutes, 'minutes').format('HH:mm'));
};
