import { StyleSheet } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE, SINGLE_LINE_MAX_FONT_SCALE } from '../../src/theme';

const PAPER_MODES = {
    primary: 'contained',
    tonal: 'contained-tonal',
    text: 'text',
};

/**
 * @param {object} props Also takes Paper's Button props.
 * @param {keyof PAPER_MODES} [props.variant]
 * @param {import('../../src/hooks/useApiMutation').ApiMutation} [props.mutation] The write that the
 *   button triggers. The button is busy while it is pending and disabled while it is disabled.
 */
const AppButton = ({
    label,
    onPress,
    variant = 'primary',
    mutation,
    isDestructive = false,
    isCompact = false,
    disabled = false,
    style,
    ...props
}) => {
    const { colors } = useTheme();
    const destructiveColors = {
        primary: colors.error,
        onPrimary: colors.card,
        secondaryContainer: colors.errorTint,
        onSecondaryContainer: colors.error,
    };

    return (
        <Button
            mode={PAPER_MODES[variant]}
            accessibilityLabel={label}
            onPress={() => onPress()}
            loading={mutation?.isPending}
            disabled={disabled || mutation?.isDisabled || mutation?.isPending}
            theme={isDestructive ? { colors: destructiveColors } : undefined}
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
            style={[styles.button, style]}
            contentStyle={isCompact ? styles.compactContent : styles.content}
            labelStyle={isCompact && !props.icon && !mutation?.isPending && styles.compactLabel}
            {...props}>
            {label}
        </Button>
    );
};

const styles = StyleSheet.create({
    button: { borderRadius: CONTROL_RADIUS },
    content: { minHeight: 50 },
    compactContent: { minHeight: MIN_TOUCH_SIZE },
    compactLabel: { fontSize: 14, marginHorizontal: 8 },
});

export default AppButton;
