import { isVisitorQuery } from '@gatebook/domain/visitorSearch';
import { useMemo } from 'react';

import { createVisitorListQuery } from '../../caching/visitorQueries';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useSession } from '../../hooks/useSession';

/** Lists every visitor while `searchText` is too short to be a query. */
export function useVisitorList(searchText) {
  const { site } = useSession();
  const q = isVisitorQuery(searchText) ? searchText.trim() : undefined;
  return useSearchQuery(useMemo(() => createVisitorListQuery(site, { q }), [site, q]));
}
