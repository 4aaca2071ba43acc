import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Row from './Row';

const SectionTitle = ({ title, trailing }) => (
    <Row style={styles.row}>
        <AppText variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
            {title}
        </AppText>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
);

const styles = StyleSheet.create({
    row: { marginTop: 8 },
    title: { flex: 1 },
    trailing: { marginVertical: -10 },
});

export default SectionTitle;
