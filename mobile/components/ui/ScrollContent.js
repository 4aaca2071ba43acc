import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../src/hooks/usePullToRefresh';
import { PAGE_PADDING } from '../../src/theme';

/** A screen's scrolling body. Pull to refresh refetches `queries`. */
const ScrollContent = ({ queries = [], children }) => {
    const refreshProps = usePullToRefresh(() => Promise.all(queries.map(query => query.refetch())));

    return (
        <ScrollView
            contentContainerStyle={styles.content}
            refreshControl={queries.length > 0 ? <RefreshControl {...refreshProps} /> : undefined}>
            {children}
        </ScrollView>
    );
};

const styles = StyleSheet.create({ content: { gap: 12, padding: PAGE_PADDING } });

export default ScrollContent;
