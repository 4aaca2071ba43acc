import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { CONTROL_RADIUS, useTintStyle } from '../../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const ICONS_BY_TONE = {
    muted: 'information-outline',
    info: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
};

const Callout = ({ message, tone = 'info' }) => {
    useAnnouncement(tone === 'error' && message);

    return (
        <Row
            gap={8}
            align="flex-start"
            role={tone === 'error' ? 'alert' : undefined}
            style={[styles.callout, useTintStyle(tone)]}>
            <Icon name={ICONS_BY_TONE[tone]} size={18} color={tone} />
            <AppText variant="labelMedium" color={tone} style={styles.message}>
                {message}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    callout: { borderRadius: CONTROL_RADIUS, padding: 12 },
    message: { flex: 1 },
});

export default Callout;
