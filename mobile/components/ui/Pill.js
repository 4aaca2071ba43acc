import { StyleSheet, View } from 'react-native';
import { useTintStyle } from '../../src/theme';
import AppText from './AppText';

const Pill = ({ label, tone = 'muted' }) => (
    <View style={[styles.pill, useTintStyle(tone)]}>
        <AppText variant="labelSmall" color={tone}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    pill: { borderRadius: 999, paddingHorizontal: 10, paddingVertical: 4 },
});

export default Pill;
