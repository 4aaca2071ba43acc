import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../src/hooks/notifications';
import { useThemedStyles } from '../../src/theme';
import { formatBadgeCount } from '../../src/utils/formatting';
import AppText from './AppText';
import IconAction from './IconAction';

const NotificationBell = () => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const navigation = useNavigation();
    const { data: count = 0 } = useUnreadCount();

    return (
        <View>
            <IconAction
                icon="bell-outline"
                label={t('notifications.bell', { count })}
                onPress={() => navigation.navigate('Notifications')}
            />
            {count > 0 && (
                <View aria-hidden style={styles.badge}>
                    <AppText
                        variant="labelSmall"
                        color="onPrimary"
                        align="center"
                        allowFontScaling={false}>
                        {formatBadgeCount(count)}
                    </AppText>
                </View>
            )}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        badge: {
            backgroundColor: colors.primary,
            borderRadius: 9,
            minWidth: 18,
            paddingHorizontal: 4,
            paddingVertical: 1,
            pointerEvents: 'none',
            position: 'absolute',
            right: 2,
            top: 2,
        },
    });

export default NotificationBell;
