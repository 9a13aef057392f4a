import { useMemo } from 'react';

import { createVisitorListQuery } from '../../caching/visitorQueries';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useSession } from '../../hooks/useSession';

export function useVisitorList({ q, limit }) {
  const { site } = useSession();
  return useSearchQuery(
    useMemo(() => createVisitorListQuery(site, { q, limit }), [site, q, limit])
  );
}
