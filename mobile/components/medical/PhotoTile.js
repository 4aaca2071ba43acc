import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CONTROL_RADIUS, useTintStyle } from '../../src/theme';

const PhotoTile = ({ label, disabled, onPress, children }) => (
    <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.tile, useTintStyle('muted')]}>
        <View style={styles.content}>{children}</View>
    </TouchableRipple>
);

const styles = StyleSheet.create({
    tile: { borderRadius: CONTROL_RADIUS },
    content: { alignItems: 'center', height: 72, justifyContent: 'center', width: 72 },
});

export default PhotoTile;
