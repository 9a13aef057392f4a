import { useMemo } from 'react';

import { filterGroupsByName, listPassGroups, listTodaysGroups } from './passGroups';
import { createRecurringPassListQuery } from '../../caching/recurringPassQueries';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { useOnSiteVisits } from '../visits/useVisits';

export function useRecurringPassListQuery() {
  const { site } = useSession();
  return useMemo(() => createRecurringPassListQuery(site), [site]);
}

export function useRecurringPasses() {
  return useWorkingSet(useRecurringPassListQuery());
}

export function usePassGroups() {
  const result = useRecurringPasses();
  return { ...result, items: useMemo(() => listPassGroups(result.items), [result.items]) };
}

/** A result for RecordLoader. */
export function usePassGroup(groupName) {
  const result = usePassGroups();
  return { ...result, items: filterGroupsByName(result.items, groupName) };
}

export function useOnSiteVisitsByVisitorId() {
  const { items: visits } = useOnSiteVisits();
  return useMemo(() => new Map(visits.map((visit) => [visit.visitorId, visit])), [visits]);
}

export function useTodaysGroups() {
  const { today } = useSiteTime();
  const { items: groups } = usePassGroups();
  const onSiteVisits = useOnSiteVisitsByVisitorId();
  return useMemo(
    () => listTodaysGroups(groups, onSiteVisits, today),
    [groups, onSiteVisits, today]
  );
}
