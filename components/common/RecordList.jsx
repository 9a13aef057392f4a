import { useContext } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import ListCell from './ListCell';
import LoadingState from './LoadingState';
import Notice from './Notice';
import QueryPlaceholder from './QueryPlaceholder';
import { contentStyles } from './contentStyles';
import { useRefreshControl } from './useRefreshControl';
import { ListContext, SelectedRowContext } from '../../contexts/listDetailContexts';
import { spacing } from '../../theme';

function renderFooter({ items, error, hasNextPage }) {
  if (hasNextPage) return <LoadingState />;
  if (!error || items.length === 0) return null;
  return <Notice tone="grey" text="Showing only what is saved on this device" />;
}

/** True when one of the route's `params` is `record` or its ID. */
function isRecordInParams(record, params) {
  return Object.values(params).some((value) => value && (value.id ?? value) === record.id);
}

/**
 * A virtualized list with pagination, pull-to-refresh and the states of QueryPlaceholder.
 *
 * @param {object} props.result The result of useQuery.
 * @param {(record: object) => React.ReactNode} props.renderRecord
 * @param {?object} props.emptyState The props of EmptyState. Null when `header` has results.
 * @param {React.ReactElement} [props.header]
 * @param {boolean} [props.isTable] The rows have the full width, and no gap between them.
 * @param {boolean} [props.hasTwoColumns] The rows form a grid with the full width.
 * @param {(record: object, params: object) => boolean} [props.isRecordSelected] Receives the route
 *   parameters of the detail pane.
 */
export default function RecordList({
  result,
  renderRecord,
  emptyState,
  header,
  isTable = false,
  hasTwoColumns = false,
  isRecordSelected = isRecordInParams,
}) {
  const selectedParams = useContext(ListContext).selectedRoute?.params;
  const columnCount = hasTwoColumns ? 2 : 1;

  function renderItem({ item }) {
    const row = (
      <SelectedRowContext value={Boolean(selectedParams) && isRecordSelected(item, selectedParams)}>
        {renderRecord(item)}
      </SelectedRowContext>
    );
    return hasTwoColumns ? <View style={styles.gridCell}>{row}</View> : row;
  }

  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={hasTwoColumns ? styles.gridRow : undefined}
      data={result.items}
      renderItem={renderItem}
      CellRendererComponent={isTable ? undefined : ListCell}
      contentContainerStyle={[
        contentStyles.column,
        contentStyles.list,
        (isTable || hasTwoColumns) && contentStyles.fullWidth,
      ]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      refreshControl={useRefreshControl(result.refreshQuery)}
      onEndReached={result.hasNextPage ? result.loadNextPage : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[contentStyles.listHeader, isTable && styles.tableHeader]}
      ListEmptyComponent={
        emptyState && <QueryPlaceholder result={result} emptyState={emptyState} />
      }
      ListFooterComponent={renderFooter(result)}
    />
  );
}

const styles = StyleSheet.create({
  gridRow: { marginHorizontal: -spacing.gap / 2 },
  gridCell: { width: '50%', paddingHorizontal: spacing.gap / 2 },
  tableHeader: { paddingBottom: 0 },
});
