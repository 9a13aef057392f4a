import { useMemo } from 'react';

import { createPatrolSessionQuery } from '../../caching/patrolQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';

/** Returns the result of useQuery for one patrol session. */
export function usePatrolSession(patrolSessionId) {
  const { site } = useSession();
  return useQuery(
    useMemo(() => createPatrolSessionQuery(site, patrolSessionId), [site, patrolSessionId])
  );
}
