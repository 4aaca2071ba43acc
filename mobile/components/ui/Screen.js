import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../src/theme';
import HeaderBar from './HeaderBar';
import OfflineBanner from './OfflineBanner';

const Screen = ({ title, subtitle, children }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.screen}>
            <HeaderBar title={title} subtitle={subtitle} />
            <OfflineBanner />
            {children}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({ screen: { backgroundColor: colors.page, flex: 1 } });

export default Screen;
