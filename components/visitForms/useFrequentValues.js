import { useMemo } from 'react';

import { createVisitSuggestionsQuery } from '../../caching/visitSuggestionQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { removeDuplicates } from '../../utils/duplicates';

const DEFAULT_PURPOSES = ['Delivery', 'Meeting', 'Maintenance'];
const NO_VALUES = { hostNames: [], purposes: [], destinations: [] };

/** The site's frequent `hostNames`, `purposes` and `destinations`, from the working set. */
export function useFrequentValues() {
  const { site } = useSession();
  const [values = NO_VALUES] = useCachedRecords(
    useMemo(() => createVisitSuggestionsQuery(site), [site])
  );
  const purposes = [...values.purposes, ...DEFAULT_PURPOSES];
  return { ...values, purposes: removeDuplicates(purposes, (purpose) => purpose.toLowerCase()) };
}
