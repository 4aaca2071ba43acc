import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MembershipPass from '../../components/membership/MembershipPass';
import QrCode from '../../components/membership/QrCode';
import AppText from '../../components/ui/AppText';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useCurrentMembership } from '../../src/hooks/memberships';
import { useGym } from '../../src/hooks/useGym';
import { CONTROL_RADIUS } from '../../src/theme';

const QR_CODE_SIZE = 232;

const MembershipCardScreen = () => {
    const { t } = useTranslation();
    const { memberNo } = useGym().user;
    const membershipQuery = useCurrentMembership();

    return (
        <Screen title={t('membership.card')}>
            <ScrollContent>
                <QueryContent query={membershipQuery}>
                    {membership => (
                        <MembershipPass membership={membership}>
                            <View
                                accessible
                                role="img"
                                aria-label={t('membership.qrCode', { memberNo })}
                                style={styles.qrCode}>
                                <QrCode text={memberNo} size={QR_CODE_SIZE} />
                            </View>
                            <AppText variant="bodySmall" color="onHeroMuted" align="center">
                                {t('membership.scanHint')}
                            </AppText>
                        </MembershipPass>
                    )}
                </QueryContent>
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    qrCode: { alignSelf: 'center', borderRadius: CONTROL_RADIUS, overflow: 'hidden' },
});

export default MembershipCardScreen;
