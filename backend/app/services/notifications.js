import { isGeneralStaff } from '@kettlebook/domain';
import { publishToUser } from '../live/events.js';
import { enqueueJob } from '../models/jobs.js';
import { insertNotification } from '../models/notifications.js';
import { findEmployees } from '../models/users.js';

/**
 * @typedef {object} Notification
 * @property {string} userId
 * @property {string} kind A key of the mail templates and of the app's `notifications` texts.
 * @property {object} details
 * @property {string} [deduplicationKey]
 */

const storeNotification = async (notification, context) => {
    const inserted = await insertNotification(context.db, { ...notification, now: context.now });
    if (inserted) {
        publishToUser({ type: 'notifications.changed' }, notification.userId, context);
    }
    return inserted;
};

/**
 * Stores the notification for the app and queues its e-mail, in the caller's transaction.
 * @param {Notification} notification
 */
export const notifyMember = async (notification, context) => {
    const inserted = await storeNotification(notification, context);
    if (inserted) {
        await enqueueJob(context.db, 'sendNotificationMail', { notificationId: inserted.id });
    }
};

export const toSessionDetails = ({ start, end, title, provider }) => ({
    start,
    end,
    title,
    providerName: provider?.name,
});

export const toBookingDetails = booking => ({
    ...toSessionDetails(booking),
    bookingId: booking.id,
    memberId: booking.memberId,
    reason: booking.cancelReason,
    creditRestored: booking.creditRestored,
});

/** Notifies the booking's member and, in the app only, its provider, unless they made the change. */
export const notifyBookingChange = async ({ kind, booking, ...extraDetails }, context) => {
    const { memberId, providerId } = booking;
    const actorId = context.caller?.id;
    const details = { ...toBookingDetails(booking), ...extraDetails };

    if (memberId !== actorId) {
        await notifyMember({ userId: memberId, kind, details }, context);
    }
    if (providerId && providerId !== actorId) {
        await storeNotification({ userId: providerId, kind, details }, context);
    }
};

export const notifyBookingConfirmed = (booking, context) =>
    notifyMember(
        { userId: booking.memberId, kind: 'bookingConfirmed', details: toBookingDetails(booking) },
        context,
    );

export const notifyGeneralStaff = async (notification, context) => {
    const employees = await findEmployees(context.db);
    for (const { id } of employees.filter(user => user.active && isGeneralStaff(user))) {
        await storeNotification({ ...notification, userId: id }, context);
    }
};
