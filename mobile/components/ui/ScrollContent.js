import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../src/hooks/usePullToRefresh';
import { PAGE_PADDING } from '../../src/theme';

/** A screen's scrolling body, with pull to refresh. */
const ScrollContent = ({ children }) => {
    const refreshProps = usePullToRefresh();

    return (
        <ScrollView
            contentContainerStyle={styles.content}
            refreshControl={<RefreshControl {...refreshProps} />}>
            {children}
        </ScrollView>
    );
};

const styles = StyleSheet.create({ content: { gap: 12, padding: PAGE_PADDING } });

export default ScrollContent;
