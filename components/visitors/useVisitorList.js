import { useMemo } from 'react';

import { createVisitorListQuery } from '../../caching/visitorQueries';
import { useSearchQuery } from '../../stores/useSearchQuery';
import { useSession } from '../../stores/useSession';

export function useVisitorList({ q, limit }) {
  const { site } = useSession();
  return useSearchQuery(
    useMemo(() => createVisitorListQuery(site, { q, limit }), [site, q, limit])
  );
}
