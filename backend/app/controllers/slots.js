import { BOOKING_DAY_COUNT, getDateRangeInterval, listDates, toGymDate } from '@kettlebook/domain';
import { findWindowAvailability } from '../models/groupWindows.js';
import { listProviderSlots, toWindowSessions } from '../services/sessions.js';
import { listGroupWindows } from './groupWindows.js';

export const listFreeSlots = async ({ providerId, date }, context) => {
    const [slots] = await listProviderSlots({ providerId, dates: [date] }, context);
    return {
        items: slots
            .filter(slot => slot.isFree)
            .map(({ start, end }) => ({ start: new Date(start), end: new Date(end) })),
    };
};

const countFreeSlots = async (query, context) =>
    (await listProviderSlots(query, context)).map(
        slots => slots.filter(slot => slot.isFree).length,
    );

const countFreeWindows = async (dates, context) => {
    const { timezone } = context.settings;
    const groupWindows = await findWindowAvailability(
        context.db,
        getDateRangeInterval(dates[0], dates.at(-1), timezone),
    );
    const freeDates = toWindowSessions(groupWindows, context)
        .filter(session => !session.conflict)
        .map(session => toGymDate(session.start, timezone));
    return dates.map(date => freeDates.filter(freeDate => freeDate === date).length);
};

/** For the date strip: each date's free slots or, without `providerId`, its free group windows. */
export const listBookingDays = async ({ providerId, from }, context) => {
    const dates = listDates(from ?? context.today, BOOKING_DAY_COUNT);
    const freeCounts = providerId
        ? await countFreeSlots({ providerId, dates }, context)
        : await countFreeWindows(dates, context);
    const items = dates.map((date, index) => ({ date, freeCount: freeCounts[index] }));

    // The app requests the first date's sessions in parallel, but opens on the first available date.
    const firstAvailableDay = items.find(day => day.freeCount > 0);
    if (firstAvailableDay && firstAvailableDay !== items[0]) {
        const listSessions = providerId ? listFreeSlots : listGroupWindows;
        const { date } = firstAvailableDay;
        firstAvailableDay.sessions = (await listSessions({ providerId, date }, context)).items;
    }
    return { items };
};
