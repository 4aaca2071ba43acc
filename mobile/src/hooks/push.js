import { HOUR_MS, isMember, toEpochMs } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { toServerTime } from '../store/clockStore';
import { invalidateChanges } from '../sync/invalidation';
import { replaceReminders } from '../sync/reminders';
import { joinDetails } from '../utils/formatting';
import { describeNotification } from '../utils/notificationText';
import { getSessionTitle } from '../utils/sessionText';
import { useBookings } from './bookings';
import { useNotifications } from './notifications';
import { useGym } from './useGym';

const REMINDER_LEAD_MS = 2 * HOUR_MS;

/** Registers for notifications. A message refreshes the data, and a tapped one opens its booking. */
export const usePushMessages = () => {
    const { pushService, crashReporter } = useServices();
    const queryClient = useQueryClient();
    const navigation = useNavigation();
    const { user } = useGym();
    const hasTabs = user.onboarded || !isMember(user);

    useEffect(() => {
        pushService.register().catch(crashReporter.recordError);
        return pushService.onMessage(({ isOpened, bookingId }) => {
            invalidateChanges(queryClient, [{ name: 'notifications' }, { name: 'booking' }]);
            if (isOpened && hasTabs) {
                navigation.navigate(bookingId ? 'Booking' : 'Notifications', { id: bookingId });
            }
        });
    }, [pushService, crashReporter, queryClient, navigation, hasTabs]);
};

/** Shows each unread notification that arrives after the first load. */
export const usePushedNotifications = () => {
    const { t } = useTranslation();
    const { pushService, crashReporter } = useServices();
    const gym = useGym();
    const { data: notifications } = useNotifications();
    const lastSeenIdRef = useRef(Infinity);
    const [shownIds] = useState(() => new Set());

    // Withdrawn at sign-out, so that the device's next user does not see them.
    useEffect(() => () => shownIds.forEach(id => pushService.cancel(id)), [shownIds, pushService]);

    useEffect(() => {
        if (!notifications) {
            return;
        }
        // A reminder is scheduled on the phone instead, so that it also fires while the app is closed.
        const isNew = ({ id, isRead, kind }) =>
            Number(id) > lastSeenIdRef.current && !isRead && kind !== 'bookingReminder';
        for (const notification of notifications.filter(isNew)) {
            const id = `notification-${notification.id}`;
            shownIds.add(id);
            pushService
                .show({
                    id,
                    bookingId: notification.details.bookingId,
                    ...describeNotification(notification, gym, t),
                })
                .catch(crashReporter.recordError);
        }
        lastSeenIdRef.current = Number(notifications[0]?.id ?? 0);
    }, [notifications, shownIds, pushService, crashReporter, gym, t]);
};

/** Keeps one reminder scheduled for each of a member's next sessions. */
export const useSessionReminders = () => {
    const { t } = useTranslation();
    const { pushService, crashReporter } = useServices();
    const { user, gymTime } = useGym();
    const { data: bookings } = useBookings({ scope: 'upcoming' }, { enabled: isMember(user) });

    useEffect(() => {
        if (!bookings) {
            return;
        }
        const reminders = bookings
            .map(booking => ({
                title: t('notifications.member.bookingReminder'),
                body: joinDetails(getSessionTitle(booking), gymTime.formatTimeRange(booking)),
                bookingId: booking.id,
                showAt: toEpochMs(booking.start) - REMINDER_LEAD_MS,
            }))
            .filter(reminder => reminder.showAt > toServerTime(Date.now()));
        replaceReminders(pushService, reminders).catch(crashReporter.recordError);
    }, [bookings, pushService, crashReporter, gymTime, t]);
};
