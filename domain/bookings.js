import { HOUR_MS, addMilliseconds, hasStarted, toEpochMs } from './gymTime.js';
import { isMember } from './roles.js';

/** @typedef {'tentative' | 'confirmed' | 'attended' | 'no_show' | 'cancelled'} BookingStatus */

const STATUS_TRANSITIONS = {
    tentative: ['confirmed', 'cancelled'],
    confirmed: ['attended', 'no_show', 'cancelled'],
    attended: [],
    no_show: [],
    cancelled: [],
};
const ATTENDANCE_STATUSES = ['attended', 'no_show'];

export const BOOKING_STATUSES = Object.keys(STATUS_TRANSITIONS);
export const BOOKING_SCOPES = ['upcoming', 'past', 'needsAction', 'all'];

export const getInitialStatus = settings => (settings.autoConfirm ? 'confirmed' : 'tentative');

/** @returns {Date} The last instant at which a member can cancel. */
export const getCancelDeadline = (session, settings) =>
    addMilliseconds(session.start, -settings.cancelLeadHours * HOUR_MS);

export const isPastCancelDeadline = (session, settings, now) =>
    toEpochMs(now) > toEpochMs(getCancelDeadline(session, settings));

/** @returns {'INVALID_TRANSITION' | 'NOT_STARTED' | null} Null if the change is allowed. */
export const getStatusChangeError = (booking, nextStatus, now) => {
    if (!STATUS_TRANSITIONS[booking.status].includes(nextStatus)) {
        return 'INVALID_TRANSITION';
    }
    if (ATTENDANCE_STATUSES.includes(nextStatus) && !hasStarted(booking, now)) {
        return 'NOT_STARTED';
    }
    return null;
};

/** @returns {'INVALID_TRANSITION' | 'TOO_LATE_TO_CANCEL' | null} Null if `user` can cancel. */
export const getCancellationError = (booking, { user, settings, now }) => {
    const statusError = getStatusChangeError(booking, 'cancelled', now);
    if (statusError) {
        return statusError;
    }
    if (isMember(user) && isPastCancelDeadline(booking, settings, now)) {
        return 'TOO_LATE_TO_CANCEL';
    }
    return null;
};

/** A one-to-one booking can be moved by whoever could cancel it. */
export const getRescheduleError = (booking, options) =>
    booking.type === 'trainer' ? getCancellationError(booking, options) : 'INVALID_TRANSITION';

/** A booking that has started is excluded, because it may have taken place before the suspension. */
export const needsRearranging = (booking, now) => booking.suspended && !hasStarted(booking, now);
