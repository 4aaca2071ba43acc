import { StyleSheet, View } from 'react-native';

const Row = ({ gap = 12, align = 'center', justify, wrap = false, style, ...props }) => (
    <View
        style={[
            styles.row,
            { gap, alignItems: align, justifyContent: justify },
            wrap && styles.wrap,
            style,
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    wrap: { flexWrap: 'wrap' },
});

export default Row;
