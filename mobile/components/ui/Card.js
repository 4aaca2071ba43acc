import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CARD_RADIUS, useThemedStyles } from '../../src/theme';

/** A button if `onPress` is set. `isFlush` removes the padding, for rows that have their own. */
const Card = ({ children, onPress, isFlush = false, ...props }) => {
    const styles = useThemedStyles(createStyles);
    const content = <View style={!isFlush && styles.content}>{children}</View>;

    return onPress ? (
        <TouchableRipple borderless role="button" onPress={onPress} style={styles.card} {...props}>
            {content}
        </TouchableRipple>
    ) : (
        <View style={styles.card} {...props}>
            {content}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: {
            backgroundColor: colors.card,
            borderColor: colors.hairline,
            borderRadius: CARD_RADIUS,
            borderWidth: 1,
            overflow: 'hidden',
        },
        content: { gap: 12, padding: 16 },
    });

export default Card;
