import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../src/theme';
import HeaderBar from './HeaderBar';
import OfflineBanner from './OfflineBanner';

/** @param {{action?: {icon: string, label: string, onPress: Function} | false}} props */
const Screen = ({ title, subtitle, action, children }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.screen}>
            <HeaderBar title={title} subtitle={subtitle} action={action} />
            <OfflineBanner />
            {children}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({ screen: { backgroundColor: colors.page, flex: 1 } });

export default Screen;
