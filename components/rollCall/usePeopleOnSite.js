import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createRosterQuery } from '../../caching/rollCallQueries';
import { useStores } from '../../contexts/storesContext';
import { listPeopleOnSite } from '../../offline/peopleOnSite';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';

/** A result like that of useQuery, whose `items` are the visitors and staff who are inside. */
export function usePeopleOnSite() {
  const { cache, queue } = useStores();
  const { user, site } = useSession();
  const rosterResult = useQuery(useMemo(() => createRosterQuery(site), [site]));
  const cacheState = useStore(cache);
  const actions = useStore(queue, (state) => state.actions);
  const items = useMemo(
    () => listPeopleOnSite(cacheState, actions, { user, siteId: site.id }),
    [cacheState, actions, user, site.id]
  );
  return { ...rosterResult, items };
}
