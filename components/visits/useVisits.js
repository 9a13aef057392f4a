import { useMemo } from 'react';

import {
  createCurrentBookingsQuery,
  createOnSiteVisitsQuery,
  createVisitListQuery,
  createVisitQuery,
} from '../../caching/visitQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';

export function useVisit(visitId) {
  const { site } = useSession();
  return useQuery(useMemo(() => createVisitQuery(site, visitId), [site, visitId]));
}

export function useVisitList({ status, visitorId, from, to }) {
  const { site } = useSession();
  return useQuery(
    useMemo(
      () => createVisitListQuery(site, { status, visitorId, from, to }),
      [site, status, visitorId, from, to]
    )
  );
}

export function useOnSiteVisits() {
  const { site } = useSession();
  return useQuery(useMemo(() => createOnSiteVisitsQuery(site), [site]));
}

/** A subset of the working set, so that the list is complete offline. */
export function useTodaysBookings() {
  const { site } = useSession();
  const { today } = useSiteTime();
  const result = useQuery(useMemo(() => createCurrentBookingsQuery(site, today), [site, today]));
  const items = useMemo(
    () => result.items.filter(createVisitListQuery(site, { from: today, to: today }).matchesRecord),
    [result.items, site, today]
  );
  return { ...result, items };
}
