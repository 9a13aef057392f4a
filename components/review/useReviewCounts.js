import { sumItemCounts } from '@gatebook/domain/review';
import { useMemo } from 'react';

import { createReviewCountQuery } from '../../caching/reviewQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

function useCountQuery(siteId) {
  const { user, site } = useSession();
  return useMemo(() => createReviewCountQuery({ user, site }, siteId), [user, site, siteId]);
}

/** Polls the ReviewCounts of `siteId`, by default of all the user's sites. */
export function useReviewCounts(siteId) {
  const query = useCountQuery(siteId);
  const { items, reloadQuery } = useQuery(query, { isPolled: Boolean(query.key) });
  return { counts: items[0]?.counts ?? [], reloadCounts: reloadQuery };
}

/** The item count of all the user's sites, as MainTabs last polled it. It sends no request. */
export function useReviewItemCount() {
  const [record] = useCachedRecords(useCountQuery());
  return sumItemCounts(record?.counts ?? []);
}
