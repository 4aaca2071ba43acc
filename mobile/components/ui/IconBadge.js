import { StyleSheet, View } from 'react-native';
import { useTintStyle } from '../../src/theme';
import Icon from './Icon';

const IconBadge = ({ icon, tone = 'primary', size = 48 }) => (
    <View
        style={[
            styles.badge,
            useTintStyle(tone),
            { width: size, height: size, borderRadius: size / 2 },
        ]}>
        <Icon name={icon} size={size / 2} color={tone} />
    </View>
);

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });

export default IconBadge;
