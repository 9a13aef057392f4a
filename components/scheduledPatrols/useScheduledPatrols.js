import { addMinutes } from '@gatebook/domain/time';
import { useMemo } from 'react';

import { createPatrolRoutesQuery } from '../../caching/patrolQueries';
import {
  createPatrolSchedulesQuery,
  createScheduledPatrolsQuery,
} from '../../caching/scheduledPatrolQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import { useIsSiteLoaded, useWorkingSet } from '../../hooks/useWorkingSet';
import { selectScheduledPatrols } from '../../offline/scheduledPatrols';

// The working set begins yesterday. That can be only 23 hours ago, and a patrol can start early.
const LOOKBACK_MIN = 22 * 60;
const LOOKAHEAD_MIN = 24 * 60;

export function usePatrolSchedules() {
  const { site } = useSession();
  return useWorkingSet(useMemo(() => createPatrolSchedulesQuery(site), [site]));
}

/** The site's routes by ID, in name order. */
export function usePatrolRoutesById() {
  const { site } = useSession();
  const routes = useCachedRecords(useMemo(() => createPatrolRoutesQuery(site), [site]));
  return new Map(routes.map((route) => [route.id, route]));
}

/**
 * The scheduled patrols of about the last and the next day, earliest first. It needs no connection.
 *
 * @param offlineState The result of `getOfflineState`.
 * @returns {{items: object[], now: string, startAt: string, endAt: string}}
 */
export function selectCurrentScheduledPatrols(offlineState, site, now) {
  const startAt = addMinutes(now, -LOOKBACK_MIN).toISOString();
  const interval = { startAt, endAt: addMinutes(now, LOOKAHEAD_MIN).toISOString(), now };
  return { ...interval, items: selectScheduledPatrols(offlineState, site, interval) };
}

/** The result of `selectCurrentScheduledPatrols` for the selected site. */
export function useCurrentScheduledPatrols() {
  const { site } = useSession();
  const now = useNow();
  const cacheState = useOfflineState((state) => state.cacheState);
  const acknowledgedActions = useOfflineState((state) => state.acknowledgedActions);
  const actions = useOfflineState((state) => state.actions);

  return useMemo(
    () => selectCurrentScheduledPatrols({ cacheState, acknowledgedActions, actions }, site, now),
    [cacheState, acknowledgedActions, actions, site, now]
  );
}

/**
 * The result of useQuery for the site dates `from` to `to`, plus `now`. The device's own results
 * replace the server's where it has them, because they follow the clock and include unsent work.
 */
export function useScheduledPatrolList({ from, to }) {
  const { site } = useSession();
  const query = useMemo(() => createScheduledPatrolsQuery(site, { from, to }), [site, from, to]);
  const result = useQuery(query);
  const { items: currentItems, now, startAt, endAt } = useCurrentScheduledPatrols();
  const isSiteLoaded = useIsSiteLoaded();
  if (!isSiteLoaded) return { ...result, now };

  const items = [
    ...result.items.filter(({ dueAt }) => dueAt < startAt || dueAt >= endAt),
    ...currentItems.filter(query.matchesRecord),
  ];
  return { ...result, items: items.sort(query.compareRecords), now };
}
