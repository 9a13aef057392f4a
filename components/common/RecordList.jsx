import { FlatList, StyleSheet } from 'react-native';

import LoadingState from './LoadingState';
import Notice from './Notice';
import QueryPlaceholder from './QueryPlaceholder';
import { contentStyles } from './contentStyles';
import { useRefreshControl } from './useRefreshControl';
import { spacing } from '../../theme';

function renderFooter({ items, error, hasNextPage }) {
  if (hasNextPage) return <LoadingState />;
  if (!error || items.length === 0) return null;
  return <Notice tone="grey" text="Showing only what is saved on this device" />;
}

/**
 * A virtualized list with pagination, pull-to-refresh and the states of QueryPlaceholder.
 *
 * @param {object} props.result The result of useQuery.
 * @param {(record: object) => React.ReactNode} props.renderRecord
 * @param {?object} props.emptyState The props of EmptyState. Null when `header` has results.
 * @param {React.ReactElement} [props.header]
 * @param {boolean} [props.isTable] The rows have the full width, and no gap between them.
 */
export default function RecordList({ result, renderRecord, emptyState, header, isTable = false }) {
  return (
    <FlatList
      data={result.items}
      renderItem={({ item }) => renderRecord(item)}
      contentContainerStyle={[contentStyles.column, isTable && styles.table]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      refreshControl={useRefreshControl(result.refreshQuery)}
      onEndReached={result.hasNextPage ? result.loadNextPage : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        emptyState && <QueryPlaceholder result={result} emptyState={emptyState} />
      }
      ListFooterComponent={renderFooter(result)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  table: { maxWidth: '100%', gap: 0 },
});
