import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Buttons that share the width, and wrap when their labels do not fit. */
const ButtonRow = ({ children }) => (
    <Row gap={8} wrap>
        {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </Row>
);

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });

export default ButtonRow;
