import { useState } from 'react';

import QueryPlaceholder from './QueryPlaceholder';
import ScrollContent from './ScrollContent';

/**
 * Renders `children(record)` for the query of one record, or its loading, error or missing state.
 *
 * @param {object} props.result The result of useQuery.
 * @param {string} props.recordName For example "visit".
 */
export default function RecordLoader({ result, recordName, children }) {
  // An evicted record stays on screen while it is reloaded, so that an open form keeps its text.
  const [lastRecord, setLastRecord] = useState();
  const isUnconfirmed =
    lastRecord?.queryId === result.queryId && (result.isLoading || result.error);
  const record = result.items[0] ?? (isUnconfirmed ? lastRecord?.record : undefined);
  if (record !== lastRecord?.record) setLastRecord({ queryId: result.queryId, record });
  if (record) return children(record);

  const emptyState = {
    title: `This ${recordName} no longer exists`,
    hint: 'It may have been deleted.',
  };
  return (
    <ScrollContent>
      <QueryPlaceholder result={result} emptyState={emptyState} />
    </ScrollContent>
  );
}
