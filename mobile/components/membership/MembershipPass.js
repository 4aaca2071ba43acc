import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useGym } from '../../src/hooks/useGym';
import { useThemedStyles } from '../../src/theme';
import { formatDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import HeroCard from '../ui/HeroCard';
import Icon from '../ui/Icon';
import KettlebellMark from '../ui/KettlebellMark';
import Row from '../ui/Row';
import MembershipStatusPill from './MembershipStatusPill';

const PassField = ({ label, value }) => (
    <Column gap={0}>
        <AppText variant="labelSmall" color="onHeroMuted">
            {label}
        </AppText>
        <AppText variant="titleSmall" color="onHero">
            {value}
        </AppText>
    </Column>
);

const TearLine = () => {
    const styles = useThemedStyles(createStyles);

    return (
        <Row gap={8} style={styles.tearLine}>
            <View style={styles.notch} />
            <View style={styles.rule} />
            <View style={styles.notch} />
        </Row>
    );
};

/** The signed-in member's card. `children` replace the QR icon with content below the number. */
const MembershipPass = ({ membership, children }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);
    const { user, settings } = useGym();

    return (
        <HeroCard>
            <Row gap={8}>
                <KettlebellMark size={20} color={colors.onHero} />
                <AppText variant="labelLarge" color="onHero" style={styles.gymName}>
                    {settings.name}
                </AppText>
                {membership && <MembershipStatusPill membership={membership} />}
            </Row>
            <Column gap={2}>
                <AppText variant={membership ? 'headlineMedium' : 'headlineSmall'} color="onHero">
                    {membership?.planName ?? t('membership.none')}
                </AppText>
                <AppText color="onHeroMuted">
                    {membership ? user.name : t('membership.noneHint')}
                </AppText>
            </Column>
            {membership && (
                <Row gap={24} wrap>
                    <PassField
                        label={t('membership.from')}
                        value={formatDate(membership.startDate)}
                    />
                    <PassField
                        label={t('membership.until')}
                        value={formatDate(membership.endDate)}
                    />
                </Row>
            )}
            <TearLine />
            <Row justify="space-between">
                <PassField label={t('membership.memberNo')} value={user.memberNo} />
                {!children && <Icon name="qrcode" size={32} color="onHero" />}
            </Row>
            {children}
        </HeroCard>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        gymName: { flex: 1 },
        tearLine: { marginHorizontal: -30, marginVertical: -8 },
        notch: { backgroundColor: colors.page, borderRadius: 10, height: 20, width: 20 },
        rule: { backgroundColor: colors.onHero, flex: 1, height: 1, opacity: 0.25 },
    });

export default MembershipPass;
