import { useMemo } from 'react';

import { createFeeCollectionListQuery } from '../../caching/feeCollectionQueries';
import { useSession } from '../../hooks/useSession';

/** The memoized query of the fee collections of `visitId`. */
export function useVisitFeeQuery(visitId) {
  const { site } = useSession();
  return useMemo(() => createFeeCollectionListQuery(site, { visitId }), [site, visitId]);
}
