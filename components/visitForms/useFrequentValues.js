import { REDACTED_TEXT } from '@gatebook/domain/erasure';
import { useMemo } from 'react';

import { createVisitListQuery } from '../../caching/visitQueries';
import { createVisitorListQuery } from '../../caching/visitorQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { removeDuplicates, sortByFrequency } from '../../utils/duplicates';

const MAX_VALUE_COUNT = 30;
const DEFAULT_PURPOSES = ['Delivery', 'Meeting', 'Maintenance'];

/** Values that differ only in case are listed once, in their most frequent spelling. */
function listFrequentValues(visits, fieldName, defaultValues = []) {
  const values = sortByFrequency(visits.map((visit) => visit[fieldName]))
    .filter((value) => !value.includes(REDACTED_TEXT))
    .slice(0, MAX_VALUE_COUNT);
  return removeDuplicates([...values, ...defaultValues], (value) => value.toLowerCase());
}

/** The frequent `hostNames`, `purposes` and `destinations` of the visits that the device knows. */
export function useFrequentValues() {
  const { site } = useSession();
  const visits = useCachedRecords(useMemo(() => createVisitListQuery(site, {}), [site]));
  const visitors = useCachedRecords(useMemo(() => createVisitorListQuery(site, {}), [site]));

  return useMemo(() => {
    const countedVisitorIds = new Set(visits.map((visit) => visit.visitorId));
    const earlierVisits = visitors
      .filter((visitor) => visitor.lastVisit && !countedVisitorIds.has(visitor.id))
      .map((visitor) => visitor.lastVisit);
    const knownVisits = [...visits, ...earlierVisits];
    return {
      hostNames: listFrequentValues(knownVisits, 'hostName'),
      purposes: listFrequentValues(knownVisits, 'purpose', DEFAULT_PURPOSES),
      destinations: listFrequentValues(knownVisits, 'destination'),
    };
  }, [visits, visitors]);
}
