import { randomUUID } from 'node:crypto';
import { findBookings } from '../models/bookings.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { bookSession } from '../services/bookingCreation.js';
import { notifyBookingChange } from '../services/notifications.js';
import {
    authorizeBookingAccess,
    authorizeMemberAccess,
    authorizeScheduleAccess,
} from '../services/permissions.js';
import { planBookingSeries } from '../services/seriesPlanning.js';

const authorizeSeries = async ({ memberId, providerId }, context) => {
    await authorizeMemberAccess(memberId, context);
    authorizeScheduleAccess(providerId, context);
};

export const previewBookingSeries = async (series, context) => {
    await authorizeSeries(series, context);
    const weeks = await planBookingSeries(series, context);
    return {
        items: weeks.map(({ start, refusal }) => ({ start, errorCode: refusal?.code ?? null })),
    };
};

export const getBookingSeries = async ({ id }, context) => {
    const bookings = await findBookings(context.db, { seriesId: id });
    bookings.forEach(booking => authorizeBookingAccess(booking, context));
    return { id, bookings };
};

/** Books each week that passes the rules. Fails with the first week's refusal if none does. */
export const createBookingSeries = async (series, context) => {
    await authorizeSeries(series, context);
    await lockSchedule(context.db, {
        providerIds: [series.providerId],
        memberIds: [series.memberId],
    });
    const weeks = await planBookingSeries(series, context);
    const bookableWeeks = weeks.filter(week => week.request);
    if (bookableWeeks.length === 0) {
        throw weeks[0].refusal;
    }

    const id = randomUUID();
    const bookings = [];
    for (const { request } of bookableWeeks) {
        bookings.push(
            await bookSession({ ...request, seriesId: id, confirm: series.confirm }, context),
        );
    }
    await notifyBookingChange(
        { kind: 'seriesBooked', booking: bookings[0], count: bookings.length },
        context,
    );
    return { id, bookings };
};
