import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Row from './Row';

/** Children side by side. They wrap on a narrow screen or with large text. */
const EqualColumns = ({ minColumnWidth = 160, children }) => {
    const { fontScale } = useWindowDimensions();
    const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];

    return (
        <Row align="flex-start" wrap>
            {Children.map(children, child => (
                <View style={columnStyle}>{child}</View>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });

export default EqualColumns;
