import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createDailyActivityQuery } from '../../caching/dailyReportQueries';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { addDeviceActivity } from '../../offline/dailyActivity';
import { useRecentShifts } from '../timeClock/useShifts';

/** Returns `{activity, error}`. The user's own activity includes their unsent work. */
export function useDailyActivity({ siteId, guardId, date }) {
  const { user, site } = useSession();
  const { items: shifts } = useRecentShifts();
  const queuedCount = useOfflineState(({ actions }) => actions.length);
  const { items, error } = useQuery(
    useMemo(
      () => createDailyActivityQuery(site, { siteId, guardId, date }, queuedCount),
      [site, siteId, guardId, date, queuedCount]
    )
  );
  const [serverActivity] = items;
  const isOwnActivity = guardId === user.id && siteId === site.id;
  const scope = { user, site, date, shifts, isStale: Boolean(error) };

  const activity = useOfflineState(
    useShallow((offlineState) =>
      isOwnActivity && (serverActivity || error)
        ? addDeviceActivity(serverActivity, offlineState, scope)
        : serverActivity
    )
  );
  return { activity, error };
}
