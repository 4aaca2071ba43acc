import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, useThemedStyles } from '../../src/theme';
import AppText from './AppText';
import Column from './Column';
import IconAction from './IconAction';
import NotificationBell from './NotificationBell';
import Row from './Row';

const HeaderBar = ({ title, subtitle }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const route = useRoute();
    const isStackRoot = useNavigationState(state => state.routes[0].key === route.key);
    const hasNotifications = useNavigationState(state =>
        state.routeNames.includes('Notifications'),
    );

    return (
        <View style={[styles.bar, { paddingTop: insets.top }]}>
            <Row gap={4} style={[styles.content, isStackRoot && styles.rootContent]}>
                {!isStackRoot && (
                    <IconAction
                        icon="arrow-left"
                        label={t('common.back')}
                        onPress={navigation.goBack}
                    />
                )}
                <Column gap={0} fill>
                    <AppText
                        variant={subtitle ? 'titleMedium' : 'titleLarge'}
                        role="heading"
                        isSingleLine>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="bodySmall" color="muted" isSingleLine>
                            {subtitle}
                        </AppText>
                    ) : null}
                </Column>
                {isStackRoot && hasNotifications && <NotificationBell />}
            </Row>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bar: {
            backgroundColor: colors.card,
            borderBottomColor: colors.hairline,
            borderBottomWidth: 1,
        },
        content: { minHeight: 56, paddingHorizontal: 4 },
        rootContent: { paddingLeft: PAGE_PADDING },
    });

export default HeaderBar;
