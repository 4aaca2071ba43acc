import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GymContext } from '../../src/hooks/useGym';
import { useLastSyncTime } from '../../src/hooks/useLastSyncTime';
import { useIsOffline } from '../../src/store/connectionStore';
import { PAGE_PADDING, useTintStyle } from '../../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const BannerContent = () => {
    const { t } = useTranslation();
    const gymTime = useContext(GymContext)?.gymTime;
    const lastSyncTime = useLastSyncTime();

    return (
        <Row
            gap={8}
            role="alert"

            style={[styles.banner, useTintStyle('warning')]}>
            <Icon name="cloud-off-outline" size={18} color="warning" />
            <AppText variant="labelSmall" color="warning">
                {t('common.offline')}
            </AppText>
            <AppText variant="bodySmall" color="warning" align="right" style={styles.detail}>
                {gymTime && lastSyncTime
                    ? t('common.lastSync', { time: gymTime.formatDateTime(lastSyncTime) })
                    : t('common.reconnecting')}
            </AppText>
        </Row>
    );
};

const OfflineBanner = () => (useIsOffline() ? <BannerContent /> : null);

const styles = StyleSheet.create({
    banner: { paddingHorizontal: PAGE_PADDING, paddingVertical: 8 },
    detail: { flex: 1 },
});

export default OfflineBanner;
