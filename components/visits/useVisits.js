import { addDays } from '@gatebook/domain/dateRanges';
import { useMemo } from 'react';

import { createVisitListQuery, createVisitQuery } from '../../caching/visitQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { combineDateAndTime } from '../../utils/dates';
import { memoizeByIdentity } from '../../utils/memoize';

// Several components that are mounted together read this list, and so share its evaluation.
const getOnSiteQuery = memoizeByIdentity((site) =>
  createVisitListQuery(site, { status: 'on_site' })
);

export function useVisit(visitId) {
  const { site } = useSession();
  return useQuery(useMemo(() => createVisitQuery(site, visitId), [site, visitId]));
}

export function useVisitList({ status, visitorId, from, to, order }) {
  const { site } = useSession();
  return useQuery(
    useMemo(
      () => createVisitListQuery(site, { status, visitorId, from, to, order }),
      [site, status, visitorId, from, to, order]
    )
  );
}

export function useOnSiteVisits() {
  const { site } = useSession();
  return useWorkingSet(getOnSiteQuery(site));
}

export function useTodaysBookings() {
  const { site } = useSession();
  const { today } = useSiteTime();
  const query = useMemo(
    () => createVisitListQuery(site, { status: 'expected', from: today, to: today }),
    [site, today]
  );
  // The working set's bookings end on the day after its last pull.
  return useWorkingSet(query, {
    minUpdatedAt: combineDateAndTime(addDays(today, -1), '00:00', site.timezone),
  });
}
