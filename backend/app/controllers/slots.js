import { BOOKING_DAY_COUNT, getDateRangeInterval, listDates, toGymDate } from '@kettlebook/domain';
import { findWindowAvailability } from '../models/groupWindows.js';
import { listSlotSessions, toWindowSessions } from '../services/sessions.js';

const isSessionFree = session => !session.conflict;

export const listFreeSlots = async ({ providerId, date }, context) => {
    const [sessions] = await listSlotSessions({ providerId, dates: [date] }, context);
    return { items: sessions.filter(isSessionFree).map(({ start, end }) => ({ start, end })) };
};

const listWindowSessions = async (dates, context) => {
    const { timezone } = context.settings;
    const interval = getDateRangeInterval(dates[0], dates.at(-1), timezone);
    const sessionsByDate = new Map(dates.map(date => [date, []]));
    for (const session of toWindowSessions(
        await findWindowAvailability(context.db, interval),
        context,
    )) {
        sessionsByDate.get(toGymDate(session.start, timezone)).push(session);
    }
    return [...sessionsByDate.values()];
};

/** For the date strip: each date's free slots or, without `providerId`, its free group windows. */
export const listBookingDays = async ({ providerId, from }, context) => {
    const dates = listDates(from ?? context.today, BOOKING_DAY_COUNT);
    const sessionsPerDate = providerId
        ? await listSlotSessions({ providerId, dates }, context)
        : await listWindowSessions(dates, context);
    return {
        items: dates.map((date, index) => ({
            date,
            freeCount: sessionsPerDate[index].filter(isSessionFree).length,
        })),
    };
};
