import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createStaffOnShiftQuery } from '../../caching/rollCallQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { isTimeEntryAction, listPeopleOnSite } from '../../offline/peopleOnSite';
import { useOnSiteVisits } from '../visits/useVisits';

/** Those of all the device's users. Another action, such as a mark, leaves the array identical. */
export function useTimeEntryActions() {
  return useOfflineState(
    useShallow(({ acknowledgedActions, actions }) =>
      [...acknowledgedActions, ...actions].filter(isTimeEntryAction)
    )
  );
}

/** A result like that of useQuery, whose `items` are the visitors and staff who are inside. */
export function usePeopleOnSite() {
  const { site } = useSession();
  const { items: visits, ...result } = useOnSiteVisits();
  const staffOnShift = useCachedRecords(useMemo(() => createStaffOnShiftQuery(site), [site]));
  const actions = useTimeEntryActions();
  const items = useMemo(
    () => listPeopleOnSite({ siteId: site.id, visits, staffOnShift, actions }),
    [site.id, visits, staffOnShift, actions]
  );
  return { ...result, items };
}
