import { normalizeName } from '@gatebook/domain/names';
import { useMemo } from 'react';

import { classifyMembers, getLeadingPass, listPassGroups } from './passGroups';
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
  return { ...result, items: result.items.filter(({ id }) => id === normalizeName(groupName)) };
}

/** Returns a Map. */
export function useOnSiteVisitsByVisitorId() {
  const { items: visits } = useOnSiteVisits();
  return useMemo(() => new Map(visits.map((visit) => [visit.visitorId, visit])), [visits]);
}

/** The groups of which someone is on site, or has a pass that is valid today. */
export function useTodaysGroups() {
  const { today } = useSiteTime();
  const { items: groups } = usePassGroups();
  const onSiteVisits = useOnSiteVisitsByVisitorId();

  return useMemo(() => {
    function summarizeGroup(group) {
      const { onSite, expected } = classifyMembers(group, onSiteVisits, today);
      const { hostName } = getLeadingPass(group, today);
      const onSiteCount = onSite.length;
      return { ...group, hostName, onSiteCount, memberCount: onSiteCount + expected.length };
    }
    return groups.map(summarizeGroup).filter(({ memberCount }) => memberCount > 0);
  }, [groups, onSiteVisits, today]);
}
