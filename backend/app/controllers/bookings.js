import {
    employeeCancellationSchema,
    getCancellationError,
    getDateRangeInterval,
    getStatusChangeError,
    isMember,
} from '@kettlebook/domain';
import { ApiError, requireRecord, validateInput } from '../errors.js';
import { findBooking, findBookingPage } from '../models/bookings.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { cancelOpenBooking } from '../services/bookingCancellation.js';
import { bookSession } from '../services/bookingCreation.js';
import { applyBookingStatus } from '../services/bookingStatus.js';
import { requireGroupWindow } from '../services/groupWindows.js';
import {
    authorizeBookingAccess,
    authorizeMemberAccess,
    authorizeScheduleAccess,
    getProviderScope,
} from '../services/permissions.js';
import { requireSlotSession, requireWindowSession } from '../services/sessions.js';

export const getBooking = async ({ id }, context) => {
    const booking = requireRecord(await findBooking(context.db, id), 'Booking', id);
    authorizeBookingAccess(booking, context);
    return booking;
};

export const listBookings = async ({ scope, date, memberId, page, ...columnFilters }, context) => {
    const { db, caller, settings, now } = context;
    const isAboutMember = memberId || isMember(caller);
    const filter = {
        memberId: isAboutMember ? await authorizeMemberAccess(memberId, context) : undefined,
        providerId: getProviderScope(caller),
        ...columnFilters,
        startsWithin: date && getDateRangeInterval(date, date, settings.timezone),
    };
    return findBookingPage(db, {
        filter,
        scope,
        isLatestFirst: ['past', 'all'].includes(scope) && !date,
        page,
        now,
    });
};

export const createBooking = async (input, context) => {
    const { db, caller } = context;
    const { providerId, start, groupWindowId } = input;
    const memberId = await authorizeMemberAccess(input.memberId, context);
    if (isMember(caller) && !caller.onboarded) {
        throw new ApiError('NOT_ONBOARDED', `Member ${memberId} has not completed onboarding`);
    }

    await lockSchedule(db, {
        providerIds: [providerId],
        windowIds: [groupWindowId],
        memberIds: [memberId],
    });
    const session = groupWindowId
        ? requireWindowSession(await requireGroupWindow(groupWindowId, context), context)
        : await requireSlotSession({ providerId, start }, context);
    if (!isMember(caller)) {
        authorizeScheduleAccess(session.providerId, context);
    }
    return bookSession({ memberId, session }, context);
};

/** Reads the booking twice: first for the ids to lock, then for its state under those locks. */
const lockBooking = async (id, context) => {
    const { providerId, groupWindowId, memberId } = await getBooking({ id }, context);
    await lockSchedule(context.db, {
        providerIds: [providerId],
        windowIds: [groupWindowId],
        memberIds: [memberId],
    });
    return getBooking({ id }, context);
};

const createTransitionError = (code, booking, nextStatus) =>
    new ApiError(
        code,
        `Booking ${booking.id}, which starts at ${booking.start.toISOString()}, cannot change from "${booking.status}" to "${nextStatus}" now`,
    );

export const cancelBooking = async ({ id, reason, restoreCredit }, context) => {
    const { caller, settings, now } = context;
    const booking = await lockBooking(id, context);
    if (!isMember(caller)) {
        validateInput(employeeCancellationSchema, { id, reason });
    }
    const errorCode = getCancellationError(booking, { user: caller, settings, now });
    if (errorCode) {
        throw createTransitionError(errorCode, booking, 'cancelled');
    }
    return cancelOpenBooking(
        { booking, reason, restoreCredit: restoreCredit || isMember(caller) },
        context,
    );
};

export const changeBookingStatus = async ({ id, status }, context) => {
    const booking = await lockBooking(id, context);
    const errorCode = getStatusChangeError(booking, status, context.now);
    if (errorCode) {
        throw createTransitionError(errorCode, booking, status);
    }
    return applyBookingStatus({ booking, status }, context);
};
