import { buildShifts } from '@gatebook/domain/timeEntries';
import { useMemo } from 'react';

import { createStaffOnShiftQuery } from '../../caching/rollCallQueries';
import { createShiftListQuery } from '../../caching/shiftQueries';
import { createLatestTimeEntriesQuery } from '../../caching/timeEntryQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';

/**
 * The result of useQuery for the signed-in user's last shifts at any site, oldest first, plus
 * `hasEntries`.
 */
export function useRecentShifts() {
  const { site, sites } = useSession();
  const result = useWorkingSet(useMemo(() => createLatestTimeEntriesQuery(site), [site]));
  const entries = result.items;
  const items = useMemo(() => {
    const pendingIds = entries.filter((entry) => entry.isPending).map((entry) => entry.id);
    return buildShifts(entries, sites).map((shift) => ({
      ...shift,
      isPending: pendingIds.includes(shift.id) || pendingIds.includes(shift.outEntryId),
    }));
  }, [entries, sites]);
  return { ...result, items, hasEntries: entries.length > 0 };
}

/** The user's open shift according to the site's staff list, or null. It has no `id`. */
function useStaffListShift() {
  const { user, site } = useSession();
  const staff = useCachedRecords(useMemo(() => createStaffOnShiftQuery(site), [site]));
  const { shiftStartedAt: at, maxShiftMinutes } = staff.find(({ id }) => id === user.id) ?? {};
  if (!at) return null;
  return buildShifts([{ siteId: site.id, userId: user.id, kind: 'in', at, maxShiftMinutes }])[0];
}

/**
 * The signed-in user's open or latest shift at any site. It needs no connection.
 *
 * @returns {?(import('../../api/schema').Shift & {isPending: boolean})}
 */
export function useLatestShift() {
  const { items, hasEntries } = useRecentShifts();
  const staffListShift = useStaffListShift();
  // After a sign-in on a shared device, the site is cached before the user's own entries are.
  if (!hasEntries) return staffListShift;
  return items.at(-1) ?? null;
}

/** The result of useQuery for the shifts of `userId`, including those with pending entries. */
export function useShiftList({ userId, from, to }) {
  const { site } = useSession();
  const query = useMemo(
    () => createShiftListQuery(site, { userId, from, to }),
    [site, userId, from, to]
  );
  const result = useQuery(query);
  const shifts = [...result.items, ...useRecentShifts().items.filter(query.matchesRecord)];
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  return { ...result, items: [...shiftsById.values()].sort(query.compareRecords) };
}
