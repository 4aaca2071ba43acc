import { isGeneralStaff } from '@kettlebook/domain';
import { publishToUser } from '../live/events.js';
import { enqueueJob } from '../models/jobs.js';
import { enqueueNotificationInsert, insertNotification } from '../models/notifications.js';
import { findEmployees } from '../models/users.js';

/**
 * @typedef {object} Notification
 * @property {string} userId
 * @property {string} kind A key of the mail templates and of the app's `notifications` texts.
 * @property {object} details
 * @property {string} [deduplicationKey]
 */

const publishNotificationChange = (userId, context) =>
    publishToUser({ type: 'notifications.changed' }, userId, context);

/** @param {Notification} notification Shown in the app only. */
const notifyEmployee = async (notification, context) => {
    await enqueueNotificationInsert(context.db, { ...notification, now: context.now });
    publishNotificationChange(notification.userId, context);
};

/**
 * Stores the notification for the app and queues its e-mail, in the caller's transaction.
 * @param {Notification} notification
 */
export const notifyMember = async (notification, context) => {
    const inserted = await insertNotification(context.db, { ...notification, now: context.now });
    if (inserted) {
        await enqueueJob(context.db, 'sendNotificationMail', { notificationId: inserted.id });
        publishNotificationChange(notification.userId, context);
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
        await notifyEmployee({ userId: providerId, kind, details }, context);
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
        await notifyEmployee({ ...notification, userId: id }, context);
    }
};
