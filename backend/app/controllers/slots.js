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

/** The app opens on the first available date, so if that is not the first date, it gets its `sessions`. */
const attachOpeningSessions = async (days, loadSessions) => {
    const availableIndex = days.findIndex(day => day.freeCount > 0);
    if (availableIndex > 0) {
        days[availableIndex].sessions = await loadSessions(availableIndex);
    }
    return days;
};

const listProviderDays = async ({ providerId, dates }, context) => {
    const slotsByDate = await listFreeSlotsByDate({ providerId, dates }, context);
    const days = dates.map((date, index) => ({ date, freeCount: slotsByDate[index].length }));
    return attachOpeningSessions(days, index => slotsByDate[index].map(serializeSlot));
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
    return attachOpeningSessions(
        days,
        async index => (await listGroupWindows({ date: dates[index] }, context)).items,
    );
};

/** For the date strip: counts each date's free slots or, without `providerId`, its free group windows. */
export const listBookingDays = async ({ providerId, from }, context) => {
    const dates = listDates(from ?? context.today, BOOKING_DAY_COUNT);
    const items = providerId
        ? await listProviderDays({ providerId, dates }, context)
        : await listWindowDays(dates, context);
    return { items };
};
