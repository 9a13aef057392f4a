import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createVisitListQuery } from '../../caching/visitQueries';
import { createSuggestionQueries } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { listUnsentDenials } from '../../offline/watchlistActions';
import { removeDuplicates } from '../../utils/duplicates';
import { useMatchingPasses } from '../recurringPasses/useMatchingPasses';

/**
 * Returns the matches of a name, phone number or plate: today's `bookings`, the multi-day `passes`,
 * the `onSiteVisits`, and the `visitors`.
 * A visitor has `lastVisit` if they have one, and `deniedAt` for an unsent denial.
 */
export function useVisitorSuggestions({ text, isPlate }) {
  const { queue } = useStores();
  const { site } = useSession();
  const { today } = useSiteTime();
  const { visitQuery, visitorQuery, matchesArrival } = useMemo(
    () => createSuggestionQueries(site, { text, isPlate }),
    [site, text, isPlate]
  );
  // Loads the server's matches into the cache. Only a search of visits finds a plate.
  useSearchQuery(isPlate ? visitQuery : visitorQuery);
  const visits = useCachedRecords(visitQuery);
  const passes = useMatchingPasses(visitQuery.matchesRecord);
  const profiles = useCachedRecords(visitorQuery);
  const actions = useStore(queue, (state) => state.actions);

  const bookingQuery = createVisitListQuery(site, { status: 'expected', from: today, to: today });
  // A profile lacks an unsent check-in, and its last visit can have had another vehicle.
  const arrivedVisitors = visits
    .filter(
      (visit) => visit.checkInAt && (isPlate || visit.isPending || visit.status === 'on_site')
    )
    .map((visit) => ({ ...visit.visitor, lastVisit: visit }));
  const deniedVisitors = listUnsentDenials(actions, site.id)
    .filter(({ visitor, plate }) => matchesArrival(visitor, { plate }))
    .map(({ visitor, occurredAt }) => ({ ...visitor, deniedAt: occurredAt }));

  return {
    bookings: visits.filter(bookingQuery.matchesRecord).sort(bookingQuery.compareRecords),
    passes,
    onSiteVisits: visits.filter((visit) => visit.status === 'on_site'),
    visitors: removeDuplicates(
      [...arrivedVisitors, ...deniedVisitors, ...profiles],
      ({ id }) => id
    ),
  };
}
