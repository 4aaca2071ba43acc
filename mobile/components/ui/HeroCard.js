import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { CARD_RADIUS } from '../../src/theme';
import KettlebellMark from './KettlebellMark';

/** The violet card. Text on it uses the `onHero` colours. */
const HeroCard = ({ children }) => {
    const { colors } = useTheme();
    const gradientId = useId();

    return (
        <View style={[styles.card, { backgroundColor: colors.heroStart }]}>
            <Svg
                aria-hidden
                width="100%"
                height="100%"
                viewBox="0 0 1 1"
                preserveAspectRatio="none"
                style={StyleSheet.absoluteFill}>
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        <Stop offset="0" stopColor={colors.heroStart} />
                        <Stop offset="1" stopColor={colors.heroEnd} />
                    </LinearGradient>
                </Defs>
                <Rect width="1" height="1" fill={`url(#${gradientId})`} />
            </Svg>
            <View style={styles.watermark}>
                <KettlebellMark size={190} color={colors.onHero} opacity={0.07} />
            </View>
            <View style={styles.content}>{children}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
    watermark: { position: 'absolute', right: -36, top: 16, transform: [{ rotate: '-14deg' }] },
    content: { gap: 16, padding: 20 },
});

export default HeroCard;
