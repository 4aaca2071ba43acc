import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../src/theme';

const IconAction = ({ icon, label, onPress, color = 'text', ...props }) => {
    const { colors } = useTheme();
    return (
        <IconButton
            icon={icon}
            accessibilityLabel={label}
            iconColor={colors[color]}
            onPress={() => onPress()}
            style={styles.button}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: MIN_TOUCH_SIZE / 2,
        margin: 0,
    },
});

export default IconAction;
