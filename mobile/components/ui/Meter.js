import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTintStyle } from '../../src/theme';

/** Decorative: the same figure must also appear as text. */
const Meter = ({ ratio, tone = 'primary' }) => {
    const { colors } = useTheme();

    return (
        <View aria-hidden style={[styles.bar, useTintStyle('muted')]}>
            <View
                style={[
                    styles.bar,
                    { backgroundColor: colors[tone], width: `${Math.min(ratio, 1) * 100}%` },
                ]}
            />
        </View>
    );
};

const styles = StyleSheet.create({ bar: { borderRadius: 3, height: 6 } });

export default Meter;
