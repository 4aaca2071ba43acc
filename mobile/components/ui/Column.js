import { StyleSheet, View } from 'react-native';

const Column = ({ gap = 12, align, fill = false, style, ...props }) => (
    <View style={[{ gap, alignItems: align }, fill && styles.fill, style]} {...props} />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Column;
