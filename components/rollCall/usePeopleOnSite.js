import { useMemo } from 'react';

import { createStaffOnShiftQuery } from '../../caching/rollCallQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { listPeopleOnSite } from '../../offline/peopleOnSite';
import { useOnSiteVisits } from '../visits/useVisits';

/** A result like that of useQuery, whose `items` are the visitors and staff who are inside. */
export function usePeopleOnSite() {
  const { site } = useSession();
  const { items: visits, ...result } = useOnSiteVisits();
  const staffOnShift = useCachedRecords(useMemo(() => createStaffOnShiftQuery(site), [site]));
  const acknowledgedActions = useOfflineState((state) => state.acknowledgedActions);
  const queuedActions = useOfflineState((state) => state.actions);
  const items = useMemo(() => {
    const actions = [...acknowledgedActions, ...queuedActions];
    return listPeopleOnSite({ siteId: site.id, visits, staffOnShift, actions });
  }, [site.id, visits, staffOnShift, acknowledgedActions, queuedActions]);
  return { ...result, items };
}
