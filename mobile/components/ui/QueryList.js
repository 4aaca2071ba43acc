import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDisplayableData } from '../../src/hooks/useDisplayableData';
import { usePullToRefresh } from '../../src/hooks/usePullToRefresh';
import { PAGE_PADDING } from '../../src/theme';
import Column from './Column';
import EmptyState from './EmptyState';
import QueryContent from './QueryContent';
import Skeleton from './Skeleton';

// In screen heights. The default of 21 mounts about 150 rows.
const RENDER_WINDOW_SIZE = 7;
// About one screen of rows. The default of 10 delays the first content and stalls scrolling.
const RENDER_BATCH_SIZE = 5;

const ItemGap = () => <Column style={styles.gap} />;

/**
 * A virtualized list of a query's items, with its states, pull to refresh and paging.
 * @param {object} props
 * @param {object[]} [props.items] Defaults to `query.data`.
 * @param {object} [props.empty] EmptyState props. Without them, an empty list shows as loading.
 */
const QueryList = ({ query, items = query.data, renderItem, header, footer, empty }) => {
    const { t } = useTranslation();
    const hasData = useDisplayableData(query) !== undefined;
    const refreshProps = usePullToRefresh();

    const loadNextPage = async () => {
        if (query.isRefetching) {
            // Joins the refetch in flight. Cancelling it would leave the loaded pages stale.
            await query.refetch({ cancelRefetch: false });
        }
        query.fetchNextPage({ cancelRefetch: false });
    };

    return (
        <FlatList
            data={hasData ? items : []}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={ItemGap}
            ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
            ListEmptyComponent={
                <QueryContent query={query}>
                    {() => (empty ? <EmptyState {...empty} /> : <Skeleton />)}
                </QueryContent>
            }
            ListFooterComponent={
                <Column style={styles.footer}>
                    {query.isFetchingNextPage && (
                        <ActivityIndicator aria-label={t('common.loading')} />
                    )}
                    {footer}
                </Column>
            }
            onEndReached={query.hasNextPage ? loadNextPage : undefined}
            refreshControl={<RefreshControl {...refreshProps} />}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            windowSize={RENDER_WINDOW_SIZE}
            initialNumToRender={RENDER_BATCH_SIZE}
            maxToRenderPerBatch={RENDER_BATCH_SIZE}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { padding: PAGE_PADDING },
    header: { marginBottom: 12 },
    gap: { height: 12 },
    footer: { marginTop: 12 },
});

export default QueryList;
