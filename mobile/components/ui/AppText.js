import { Text, useTheme } from 'react-native-paper';

/** @param {{color?: string}} props `color` is a palette key. Also takes Paper's Text props. */
const AppText = ({ variant = 'bodyMedium', color = 'text', align, style, ...props }) => {
    const { colors } = useTheme();
    return (
        <Text
            variant={variant}
            style={[{ color: colors[color] }, align && { textAlign: align }, style]}
            {...props}
        />
    );
};

export default AppText;
