import { useTranslation } from 'react-i18next';
import { Linking, Share } from 'react-native';
import AppButton from '../components/ui/AppButton';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import ConfirmButton from '../components/ui/ConfirmButton';
import DetailRow from '../components/ui/DetailRow';
import QueryContent from '../components/ui/QueryContent';
import Screen from '../components/ui/Screen';
import ScrollContent from '../components/ui/ScrollContent';
import {
    useCalendarFeed,
    useEnableCalendarFeed,
    useRevokeCalendarFeed,
} from '../src/hooks/calendarFeed';
import { displayToast } from '../src/store/feedbackStore';

const FeedLink = ({ url }) => {
    const { t } = useTranslation();
    const revokeFeed = useRevokeCalendarFeed();
    const suggestCopying = () => displayToast(t('calendar.copyInstead'));

    return (
        <>
            <Card>
                <AppText variant="labelMedium" color="muted">
                    {t('calendar.link')}
                </AppText>
                <AppText selectable>{url}</AppText>
            </Card>
            <AppButton
                label={t('calendar.subscribe')}
                onPress={() =>
                    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(suggestCopying)
                }
            />
            <AppButton
                variant="tonal"
                label={t('calendar.share')}
                onPress={() => Share.share({ message: url }).catch(suggestCopying)}
            />
            <ConfirmButton
                variant="text"
                isDestructive
                label={t('calendar.revoke')}
                mutation={revokeFeed}
                question={{
                    title: t('calendar.revokeTitle'),
                    message: t('calendar.revokeMessage'),
                }}
            />
        </>
    );
};

const CalendarFeedScreen = () => {
    const { t } = useTranslation();
    const feedQuery = useCalendarFeed();
    const enableFeed = useEnableCalendarFeed();

    return (
        <Screen title={t('calendar.title')}>
            <ScrollContent>
                <Card>
                    <DetailRow
                        icon="calendar-sync-outline"
                        text={t('calendar.intro')}
                        caption={t('calendar.introHint')}
                    />
                    <DetailRow
                        icon="shield-check-outline"
                        text={t('calendar.privacy')}
                        caption={t('calendar.privacyHint')}
                    />
                </Card>
                <QueryContent query={feedQuery} skeletonRowCount={1}>
                    {({ url }) =>
                        url ? (
                            <FeedLink url={url} />
                        ) : (
                            <AppButton
                                label={t('calendar.enable')}
                                mutation={enableFeed}
                                onPress={enableFeed.submit}
                            />
                        )
                    }
                </QueryContent>
            </ScrollContent>
        </Screen>
    );
};

export default CalendarFeedScreen;
