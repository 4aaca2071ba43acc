import { Text, useTheme } from 'react-native-paper';
import { SINGLE_LINE_MAX_FONT_SCALE } from '../../src/theme';

/**
 * Also takes Paper's Text props.
 * @param {{color?: string, isSingleLine?: boolean}} props `color` is a palette key.
 */
const AppText = ({
    variant = 'bodyMedium',
    color = 'text',
    align,
    isSingleLine = false,
    style,
    ...props
}) => {
    const { colors } = useTheme();
    return (
        <Text
            variant={variant}
            numberOfLines={isSingleLine ? 1 : undefined}
            maxFontSizeMultiplier={isSingleLine ? SINGLE_LINE_MAX_FONT_SCALE : undefined}
            style={[{ color: colors[color] }, align && { textAlign: align }, style]}
            {...props}
        />
    );
};

export default AppText;
