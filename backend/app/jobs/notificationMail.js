import { composeNotificationMail } from '../mail/notificationMail.js';
import { findNotification } from '../models/notifications.js';
import { findUser } from '../models/users.js';

export const sendNotificationMail = async ({ notificationId }, context) => {
    const { db, settings, sendMail } = context;
    const notification = await findNotification(db, notificationId);
    const user = notification && (await findUser(db, notification.userId));
    if (user?.email) {
        await sendMail(
            user.email,
            composeNotificationMail(notification, { user, timezone: settings.timezone }),
        );
    }
};
