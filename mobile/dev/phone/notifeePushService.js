import notifee, {
    AndroidImportance,
    AuthorizationStatus,
    EventType,
    TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL = { id: 'bookings', name: 'Bookings', importance: AndroidImportance.HIGH };

const toNotifeeNotification = ({ id, title, body, bookingId }) => ({
    id,
    title,
    body,
    // Notifee rejects undefined values in data.
    data: bookingId ? { bookingId } : {},
    // Without pressAction, a tap does not open the app.
    android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
    },
});

const postNotification = async ({ showAt, ...content }) => {
    const notification = toNotifeeNotification(content);
    await notifee.createChannel(CHANNEL);
    // Notifee rejects a trigger that is not in the future.
    if (showAt > Date.now()) {
        await notifee.createTriggerNotification(notification, {
            type: TriggerType.TIMESTAMP,
            timestamp: showAt,
        });
    } else {
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(notification);
    }
};

/**
 * Call it from the entry file: Notifee requires its background handler to be set at startup.
 * @returns {import('../../src/services/pushService').PushService}
 */
export const createNotifeePushService = () => {
    const listeners = new Set();
    // The tap that launches the app arrives before any listener has subscribed.
    let pendingTap = null;

    const emitMessage = (notification, isOpened) => {
        const message = { isOpened, bookingId: notification?.data?.bookingId };
        if (isOpened && listeners.size === 0) {
            pendingTap = message;
        }
        listeners.forEach(listener => listener(message));
    };

    const handleEvent = async ({ type, detail }) => {
        if (type === EventType.PRESS || type === EventType.DELIVERED) {
            emitMessage(detail.notification, type === EventType.PRESS);
        }
    };

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the launching tap as a foreground event.
    if (Platform.OS === 'android') {
        notifee
            .getInitialNotification()
            .then(initial => initial && emitMessage(initial.notification, true));
    }

    return {
        register: () => notifee.requestPermission(),
        onMessage: listener => {
            listeners.add(listener);
            if (pendingTap) {
                listener(pendingTap);
                pendingTap = null;
            }
            return () => {
                listeners.delete(listener);
            };
        },
        show: async notification => {
            try {
                await postNotification(notification);
            } catch (error) {
                // iOS can reject a notification that the user has not allowed, which is not a fault.
                const { authorizationStatus } = await notifee.getNotificationSettings();
                if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
                    throw error;
                }
            }
        },
        cancel: id => notifee.cancelNotification(id),
    };
};
