import { useTranslation } from 'react-i18next';
import NotificationCard from '../components/profile/NotificationCard';
import QueryList from '../components/ui/QueryList';
import Screen from '../components/ui/Screen';
import { useMarkAsRead, useNotifications } from '../src/hooks/notifications';

const NotificationListScreen = () => {
    const { t } = useTranslation();
    const notificationsQuery = useNotifications();
    const newIds = useMarkAsRead(notificationsQuery.data);

    return (
        <Screen title={t('notifications.title')}>
            <QueryList
                query={notificationsQuery}
                renderItem={notification => (
                    <NotificationCard
                        notification={notification}
                        isNew={newIds.includes(notification.id)}
                    />
                )}
                empty={{
                    icon: 'bell-outline',
                    title: t('notifications.empty'),
                    message: t('notifications.emptyHint'),
                }}
            />
        </Screen>
    );
};

export default NotificationListScreen;
