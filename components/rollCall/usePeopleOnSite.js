import { useMemo } from 'react';

import { createStaffOnShiftQuery } from '../../caching/rollCallQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { listPeopleOnSite } from '../../offline/peopleOnSite';
import { useOnSiteVisits } from '../visits/useVisits';

/** The acknowledged and queued actions of all the device's users. */
export function useDeviceActions() {
  const acknowledgedActions = useOfflineState((state) => state.acknowledgedActions);
  const queuedActions = useOfflineState((state) => state.actions);
  return useMemo(
    () => [...acknowledgedActions, ...queuedActions],
    [acknowledgedActions, queuedActions]
  );
}

/** A result like that of useQuery, whose `items` are the visitors and staff who are inside. */
export function usePeopleOnSite() {
  const { site } = useSession();
  const { items: visits, ...result } = useOnSiteVisits();
  const staffOnShift = useCachedRecords(useMemo(() => createStaffOnShiftQuery(site), [site]));
  const actions = useDeviceActions();
  const items = useMemo(
    () => listPeopleOnSite({ siteId: site.id, visits, staffOnShift, actions }),
    [site.id, visits, staffOnShift, actions]
  );
  return { ...result, items };
}
