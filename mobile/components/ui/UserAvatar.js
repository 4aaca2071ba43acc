import { StyleSheet, View } from 'react-native';
import { useTintStyle } from '../../src/theme';
import { getInitials } from '../../src/utils/formatting';
import ApiPhoto from './ApiPhoto';
import AppText from './AppText';

const TONES = ['primary', 'info', 'success', 'warning', 'error'];

const selectTone = name => {
    const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
    return TONES[checksum % TONES.length];
};

const UserAvatar = ({ user, size = 48 }) => {
    const tone = selectTone(user.name);
    const circleStyle = { width: size, height: size, borderRadius: size / 2 };

    return (
        <View aria-hidden style={[styles.avatar, circleStyle, useTintStyle(tone)]}>
            <AppText
                variant="titleMedium"
                color={tone}
                allowFontScaling={false}
                style={{ fontSize: size * 0.36, lineHeight: size / 2 }}>
                {getInitials(user.name)}
            </AppText>
            {user.photoUrl ? <ApiPhoto url={user.photoUrl} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default UserAvatar;
