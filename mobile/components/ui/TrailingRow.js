import { StyleSheet } from 'react-native';
import Column from './Column';
import Row from './Row';

/** Fills a row with `children`, then `trailing`, which wraps below them if large text leaves no space. */
const TrailingRow = ({ trailing, children }) => (
    <Row gap={8} wrap style={styles.row}>
        <Column gap={2} style={styles.text}>
            {children}
        </Column>
        {trailing}
    </Row>
);

const styles = StyleSheet.create({
    row: { flex: 1 },
    text: { flexBasis: 120, flexGrow: 1, flexShrink: 1 },
});

export default TrailingRow;
