import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, useTintStyle } from '../../src/theme';
import { formatDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';

const DateBadge = ({ date, tone = 'primary' }) => (
    <View style={[styles.badge, useTintStyle(tone)]}>
        <AppText variant="labelSmall" color={tone} isSingleLine>
            {formatDate(date, 'ddd')}
        </AppText>
        <AppText variant="titleLarge" color={tone} isSingleLine>
            {formatDate(date, 'D')}
        </AppText>
        <AppText variant="labelSmall" color={tone} isSingleLine>
            {formatDate(date, 'MMM')}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    badge: { alignItems: 'center', borderRadius: CONTROL_RADIUS, minWidth: 52, padding: 4 },
});

export default DateBadge;
