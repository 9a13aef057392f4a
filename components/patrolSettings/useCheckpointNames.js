import { useMemo } from 'react';

import { createCheckpointsQuery } from '../../caching/patrolQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';

/**
 * Returns `getCheckpointName(id)`.
 *
 * @param {object} [patrolRoute] Supplies the names of checkpoints that have not been loaded.
 */
export function useCheckpointNames(patrolRoute) {
  const { site } = useSession();
  const siteCheckpoints = useCachedRecords(useMemo(() => createCheckpointsQuery(site), [site]));
  const checkpoints = [...(patrolRoute?.checkpoints ?? []), ...siteCheckpoints];
  const namesById = new Map(checkpoints.map(({ id, name }) => [id, name]));
  return (id) => namesById.get(id) ?? 'Deleted checkpoint';
}
