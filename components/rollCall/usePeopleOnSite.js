import { useMemo } from 'react';

import { createRosterQuery } from '../../caching/rollCallQueries';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { listPeopleOnSite } from '../../offline/peopleOnSite';

/** Returns a useQuery-shaped result whose `items` are the visitors and staff on site. */
export function usePeopleOnSite() {
  const { user, site } = useSession();
  const rosterResult = useQuery(useMemo(() => createRosterQuery(site), [site]));
  const cacheState = useOfflineState((state) => state.cacheState);
  const actions = useOfflineState((state) => state.actions);
  const items = useMemo(
    () => listPeopleOnSite(cacheState, actions, { user, siteId: site.id }),
    [cacheState, actions, user, site.id]
  );
  return { ...rosterResult, items };
}
