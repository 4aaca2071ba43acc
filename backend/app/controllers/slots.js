import {
    BOOKING_DAY_COUNT,
    canBookWithProvider,
    getDateRangeInterval,
    listDates,
    toGymDate,
} from '@kettlebook/domain';
import { findWindowAvailability } from '../models/groupWindows.js';
import { listProviderSlots, toWindowSessions } from '../services/sessions.js';
import { listGroupWindows } from './groupWindows.js';

const listFreeSlotsByDate = async (query, context) =>
    (await listProviderSlots(query, context)).map(slots => slots.filter(slot => slot.isFree));

const serializeSlot = ({ start, end }) => ({ start: new Date(start), end: new Date(end) });

export const listFreeSlots = async ({ providerId, date }, context) => {
    const [slots] = await listFreeSlotsByDate({ providerId, dates: [date] }, context);
    return { items: slots.map(serializeSlot) };
};

const findFirstAvailableIndex = days => days.findIndex(day => day.freeCount > 0);

const listProviderDays = async ({ providerId, dates }, context) => {
    const slotsByDate = await listFreeSlotsByDate({ providerId, dates }, context);
    const days = dates.map((date, index) => ({ date, freeCount: slotsByDate[index].length }));
    const availableIndex = findFirstAvailableIndex(days);
    if (availableIndex > 0) {
        days[availableIndex].sessions = slotsByDate[availableIndex].map(serializeSlot);
    }
    return days;
};

const listWindowDays = async (dates, context) => {
    const { timezone } = context.settings;
    const groupWindows = await findWindowAvailability(
        context.db,
        getDateRangeInterval(dates[0], dates.at(-1), timezone),
    );
    const freeDates = toWindowSessions(groupWindows, context)
        .filter(
            session => !session.conflict && canBookWithProvider(context.caller, session.providerId),
        )
        .map(session => toGymDate(session.start, timezone));
    const days = dates.map(date => ({
        date,
        freeCount: freeDates.filter(freeDate => freeDate === date).length,
    }));
    const availableIndex = findFirstAvailableIndex(days);
    if (availableIndex > 0) {
        days[availableIndex].sessions = (
            await listGroupWindows({ date: dates[availableIndex] }, context)
        ).items;
    }
    return days;
};

/**
 * For the date strip: counts each date's free slots or, without `providerId`, its free group windows.
 * The app opens on the first available date, so if that is not `from`, it includes its `sessions`.
 */
export const listBookingDays = async ({ providerId, from }, context) => {
    const dates = listDates(from ?? context.today, BOOKING_DAY_COUNT);
    const items = providerId
        ? await listProviderDays({ providerId, dates }, context)
        : await listWindowDays(dates, context);
    return { items };
};
