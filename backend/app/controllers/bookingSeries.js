import { randomUUID } from 'node:crypto';
import { listWeeklyInstants } from '@kettlebook/domain';
import { ApiError } from '../errors.js';
import { findBookings } from '../models/bookings.js';
import { runAndRollBack } from '../models/savepoints.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { bookSession } from '../services/bookingCreation.js';
import { loadMemberEligibility } from '../services/bookingRules.js';
import { notifyBookingChange } from '../services/notifications.js';
import {
    authorizeBookingAccess,
    authorizeMemberAccess,
    authorizeScheduleAccess,
} from '../services/permissions.js';
import { requireProvider } from '../services/providers.js';
import { requireSlotSession } from '../services/sessions.js';

/** Books each week that passes the rules, and returns every week's start with its refusal, if any. */
const bookEachWeek = async ({ memberId, providerId, start, weekCount, seriesId }, context) => {
    await authorizeMemberAccess(memberId, context);
    authorizeScheduleAccess(providerId, context);
    await lockSchedule(context.db, { providerIds: [providerId], memberIds: [memberId] });
    await requireProvider(providerId, context);

    const results = [];
    for (const weekStart of listWeeklyInstants(start, weekCount, context.settings.timezone)) {
        try {
            const session = await requireSlotSession({ providerId, start: weekStart }, context);
            const member = await loadMemberEligibility(memberId, context);
            const booking = await bookSession({ member, session, seriesId }, context);
            results.push({ start: weekStart, booking });
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }
            results.push({ start: weekStart, refusal: error });
        }
    }
    return results;
};

/** Makes the bookings and rolls them back, so that each week sees the credits that earlier ones used. */
export const previewBookingSeries = async (input, context) => {
    const results = await runAndRollBack(context.db, () =>
        bookEachWeek(input, { ...context, publish: () => {} }),
    );
    return {
        items: results.map(({ start, refusal }) => ({ start, errorCode: refusal?.code ?? null })),
    };
};

export const getBookingSeries = async ({ id }, context) => {
    const bookings = await findBookings(context.db, { seriesId: id });
    bookings.forEach(booking => authorizeBookingAccess(booking, context));
    return { id, bookings };
};

export const createBookingSeries = async (input, context) => {
    const id = randomUUID();
    const results = await bookEachWeek({ ...input, seriesId: id }, context);
    const bookings = results.map(result => result.booking).filter(Boolean);
    if (bookings.length === 0) {
        throw results[0].refusal;
    }
    await notifyBookingChange(
        { kind: 'seriesBooked', booking: bookings[0], count: bookings.length },
        context,
    );
    return { id, bookings };
};
