import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import { getErrorMessage } from '../../utils/errors';

/**
 * The loading, offline, error or empty state of a query that has no items.
 *
 * @param {object} props.result The result of useQuery.
 * @param {object} props.emptyState The props of EmptyState.
 */
export default function QueryPlaceholder({ result, emptyState }) {
  const { isLoading, error, refreshQuery } = result;
  if (isLoading) return <LoadingState />;
  if (!error) return <EmptyState {...emptyState} />;

  const action = { label: 'Try again', onPress: refreshQuery };
  if (error.status === null) {
    return (
      <EmptyState
        title="Not available offline"
        hint="Loading this needs a connection."
        action={action}
      />
    );
  }
  return <EmptyState title="Could not load this" hint={getErrorMessage(error)} action={action} />;
}
