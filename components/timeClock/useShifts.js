import { buildShifts } from '@gatebook/domain/timeEntries';
import { useMemo } from 'react';

import { createShiftListQuery } from '../../caching/shiftQueries';
import { createLatestTimeEntriesQuery } from '../../caching/timeEntryQueries';
import { useCachedRecords } from '../../stores/useCachedRecords';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';

/** The signed-in user's last shifts at any site, oldest first, with their pending entries. */
function useRecentShifts() {
  const { site } = useSession();
  const entries = useCachedRecords(useMemo(() => createLatestTimeEntriesQuery(site), [site]));
  return useMemo(() => {
    const pendingIds = entries.filter((entry) => entry.isPending).map((entry) => entry.id);
    return buildShifts(entries).map((shift) => ({
      ...shift,
      isPending: pendingIds.includes(shift.id) || pendingIds.includes(shift.outEntryId),
    }));
  }, [entries]);
}

/**
 * The signed-in user's open or latest shift at any site. It needs no connection.
 *
 * @returns {?(import('../../api/schema').Shift & {isPending: boolean})}
 */
export function useLatestShift() {
  return useRecentShifts().at(-1) ?? null;
}

/** The result of useQuery for one person's shifts, with those that are waiting to send. */
export function useShiftList({ userId, from, to }) {
  const { site } = useSession();
  const query = useMemo(
    () => createShiftListQuery(site, { userId, from, to }),
    [site, userId, from, to]
  );
  const result = useQuery(query);
  const shifts = [...result.items, ...useRecentShifts().filter(query.matchesRecord)];
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  return { ...result, items: [...shiftsById.values()].sort(query.compareRecords) };
}
