import { useIsOnline } from './useIsOnline';
import { useQuery } from './useQuery';

// Debounces only the request. Cached records are filtered on each keystroke.
const DEBOUNCE_MS = 150;

/** useQuery for a query that changes as the user types. Offline, the cached matches are final. */
export function useSearchQuery(query) {
  const isOnline = useIsOnline();
  const result = useQuery(query, { debounceMs: DEBOUNCE_MS });
  return isOnline ? result : { ...result, isLoading: false, error: null };
}
