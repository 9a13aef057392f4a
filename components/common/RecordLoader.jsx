import QueryPlaceholder from './QueryPlaceholder';
import ScrollContent from './ScrollContent';

/**
 * Renders `children(record)` for the query of one record, or its loading, error or missing state.
 *
 * @param {object} props.result The result of useQuery.
 * @param {string} props.recordName For example "visit".
 */
export default function RecordLoader({ result, recordName, children }) {
  const [record] = result.items;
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
