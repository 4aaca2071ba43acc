import { StyleSheet, useWindowDimensions } from 'react-native';
import Column from './Column';
import Row from './Row';

const MIN_TEXT_WIDTH = 100;

/** Fills a row with `children`, then `trailing`, which wraps below them if large text leaves no space. */
const TrailingRow = ({ trailing, children }) => {
    const { fontScale } = useWindowDimensions();

    return (
        <Row gap={8} wrap style={styles.row}>
            <Column gap={2} style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                {children}
            </Column>
            {trailing}
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { flex: 1 },
    // No flexShrink, because Yoga ignores the flexBasis of a row's only child that grows and shrinks.
    text: { flexGrow: 1, maxWidth: '100%' },
});

export default TrailingRow;
