import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { formatAge, joinDetails } from '../../src/utils/formatting';
import { describeNotification } from '../../src/utils/notificationText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import ItemSummary from '../ui/ItemSummary';

const BADGES_BY_KIND = {
    bookingCreated: { icon: 'calendar-plus-outline', tone: 'primary' },
    bookingConfirmed: { icon: 'calendar-check-outline', tone: 'success' },
    bookingCancelled: { icon: 'calendar-remove-outline', tone: 'error' },
    bookingMoved: { icon: 'calendar-sync-outline', tone: 'info' },
    bookingReminder: { icon: 'alarm', tone: 'info' },
    seriesBooked: { icon: 'calendar-multiple', tone: 'primary' },
    waitlistBooked: { icon: 'account-check-outline', tone: 'success' },
    waitlistOpened: { icon: 'account-clock-outline', tone: 'info' },
    waitlistMoved: { icon: 'calendar-sync-outline', tone: 'info' },
    waitlistCancelled: { icon: 'calendar-remove-outline', tone: 'error' },
    timeOffAdded: { icon: 'calendar-minus-outline', tone: 'warning' },
    deletionRequested: { icon: 'account-remove-outline', tone: 'warning' },
    creditsExpiring: { icon: 'ticket-confirmation-outline', tone: 'warning' },
};

const NotificationCard = ({ notification, isNew }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const gym = useGym();
    const now = useNow();
    const { kind, details, createdAt } = notification;
    const { title, body } = describeNotification(notification, gym, t);

    const openSubject = () => {
        if (details.bookingId) {
            navigation.push('Booking', { id: details.bookingId });
        } else if (kind === 'timeOffAdded') {
            navigation.push('Bookings', { date: gym.gymTime.toDate(details.start) });
        } else if (details.start) {
            navigation.navigate('ChooseTime', {
                provider: null,
                date: gym.gymTime.toDate(details.start),
            });
        } else if (kind === 'deletionRequested') {
            navigation.navigate('DeletionRequests');
        } else {
            navigation.navigate('Credits');
        }
    };

    return (
        <Card onPress={openSubject}>
            <ItemSummary
                leading={<IconBadge {...BADGES_BY_KIND[kind]} size={40} />}
                title={title}
                subtitle={body}>
                <AppText
                    variant={isNew ? 'labelMedium' : 'bodySmall'}
                    color={isNew ? 'primary' : 'muted'}>
                    {joinDetails(isNew && t('notifications.new'), formatAge(createdAt, now))}
                </AppText>
            </ItemSummary>
        </Card>
    );
};

export default NotificationCard;
