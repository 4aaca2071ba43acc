import { enqueueJob } from '../models/jobs.js';
import { insertNotification } from '../models/notifications.js';

/** Stores a notification for the app and queues its e-mail, in the caller's transaction. */
export const notifyMember = async (notification, context) => {
    const inserted = await insertNotification(context.db, { ...notification, now: context.now });
    if (inserted) {
        await enqueueJob(context.db, 'sendNotificationMail', { notificationId: inserted.id });
    }
};

export const toBookingDetails = booking => ({
    bookingId: booking.id,
    start: booking.start,
    end: booking.end,
    title: booking.title,
    providerName: booking.provider?.name,
    reason: booking.cancelReason,
    creditRestored: booking.creditRestored,
});

/** Nobody is notified of their own action. */
export const notifyBookingChange = async ({ kind, booking }, context) => {
    if (context.caller?.id !== booking.memberId) {
        await notifyMember(
            { userId: booking.memberId, kind, details: toBookingDetails(booking) },
            context,
        );
    }
};
