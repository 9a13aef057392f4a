import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import { createPatrolSessionQuery } from '../../caching/patrolQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

/** Returns the result of useQuery for one patrol session. */
export function usePatrolSession(patrolSessionId) {
  const { user, site } = useSession();
  return useQuery(
    useMemo(() => createPatrolSessionQuery(site, patrolSessionId), [site, patrolSessionId]),
    { isPolled: hasRole(user, 'supervisor') }
  );
}
