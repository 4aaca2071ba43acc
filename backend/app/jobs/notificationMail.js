import { hasStarted } from '@kettlebook/domain';
import { composeNotificationMail } from '../mail/notificationMail.js';
import { findBooking } from '../models/bookings.js';
import { findNotification } from '../models/notifications.js';
import { findUser } from '../models/users.js';

/** A message can wait in the queue, so the booking is read again just before it is sent. */
const isOutdated = async ({ bookingId, start }, { db, now }) => {
    if (!bookingId) {
        return false;
    }
    const booking = await findBooking(db, bookingId);
    return (
        booking.status === 'cancelled' ||
        hasStarted(booking, now) ||
        booking.start.toISOString() !== start
    );
};

export const sendNotificationMail = async ({ notificationId }, context) => {
    const { db, settings, sendMail } = context;
    const notification = await findNotification(db, notificationId);
    const user = notification && (await findUser(db, notification.userId));
    if (!user?.email) {
        return;
    }

    const isMandatory = notification.kind === 'bookingCancelled';
    if (
        isMandatory ||
        (user.active &&
            user.receivesOptionalMail &&
            !(await isOutdated(notification.details, context)))
    ) {
        await sendMail(
            user.email,
            composeNotificationMail(notification, {
                user,
                isMandatory,
                timezone: settings.timezone,
            }),
        );
    }
};
