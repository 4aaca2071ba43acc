import { getDateRangeInterval, isMember } from '@kettlebook/domain';
import { requireRecord } from '../errors.js';
import { findBooking, findBookingPage } from '../models/bookings.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { bookSession } from '../services/bookingCreation.js';
import { loadMemberEligibility } from '../services/bookingRules.js';
import { requireGroupWindow } from '../services/groupWindows.js';
import { notifyBookingChange, notifyBookingConfirmed } from '../services/notifications.js';
import {
    authorizeBookingAccess,
    authorizeBookingForMember,
    authorizeBookingWithProvider,
    authorizeMemberAccess,
    getProviderScope,
} from '../services/permissions.js';
import { requireSlotSession, requireWindowSession } from '../services/sessions.js';

export const getBooking = async ({ id }, context) => {
    const booking = requireRecord(await findBooking(context.db, id), 'Booking', id);
    authorizeBookingAccess(booking, context);
    return booking;
};

const getListOrder = ({ scope, date, groupWindowId }) => {
    if (groupWindowId) {
        return 'memberName';
    }
    return ['past', 'all'].includes(scope) && !date ? 'latestFirst' : 'earliestFirst';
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
        order: getListOrder({ scope, date, ...columnFilters }),
        page,
        now,
    });
};

const requireRequestedSession = async ({ providerId, start, groupWindowId }, context) =>
    groupWindowId
        ? requireWindowSession(await requireGroupWindow(groupWindowId, context), context)
        : requireSlotSession({ providerId, start }, context);

export const createBooking = async (input, context) => {
    const { db, caller } = context;
    const memberId = await authorizeBookingForMember(input.memberId, context);

    await lockSchedule(db, {
        providerIds: [input.providerId],
        windowIds: [input.groupWindowId],
        memberIds: [memberId],
    });
    const [session, member] = await Promise.all([
        requireRequestedSession(input, context),
        loadMemberEligibility(memberId, context),
    ]);
    authorizeBookingWithProvider(session.providerId, context);

    const booking = await bookSession({ member, session }, context);
    await notifyBookingChange({ kind: 'bookingCreated', booking }, context);
    if (isMember(caller) && booking.status === 'confirmed') {
        await notifyBookingConfirmed(booking, context);
    }
    return booking;
};
