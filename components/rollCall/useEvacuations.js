import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePeopleOnSite, useTimeEntryActions } from './usePeopleOnSite';
import {
  createEvacuationListQuery,
  createEvacuationQuery,
  hasRollCall,
  rollCallCollection,
  rollCallEntryCollection,
  siteStaffCollection,
} from '../../caching/rollCallQueries';
import { visitCollection } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import { applyPendingActions } from '../../offline/applyPendingActions';
import { buildEvacuationResult, getEvacuationState } from '../../offline/evacuations';
import { listActionTimeEntries } from '../../offline/peopleOnSite';
import { ignoreError } from '../../utils/async';

function useRecordsById(collection) {
  const { user, site } = useSession();
  return useOfflineState((state) =>
    applyPendingActions(state, { user, siteId: site.id, collection })
  );
}

/** The result of `getEvacuationState` for the signed-in user and the selected site. */
export function useEvacuationState() {
  const { rollCalls: store } = useStores();
  const { user, site } = useSession();
  const rollCalls = useRecordsById(rollCallCollection);
  const startedIds = useStore(store, (state) => state.startedIds);
  const now = useNow();

  useEffect(() => {
    // After a failure the stored roll call remains, and the next screen converts it.
    store.convertStoredRollCall().catch(ignoreError);
  }, [store, user.id, site.id]);

  return useMemo(
    () => getEvacuationState({ rollCalls, startedIds, userId: user.id, now }),
    [rollCalls, startedIds, user.id, now]
  );
}

/** The `records` of `buildEvacuationResult`. */
function useResultRecords() {
  const feedEntries = useRecordsById(rollCallEntryCollection);
  const visits = useRecordsById(visitCollection);
  const peopleOnSite = usePeopleOnSite().items;
  const actions = useTimeEntryActions();
  return useMemo(
    () => ({
      feedEntries,
      peopleOnSite,
      visits: [...visits.values()],
      timeEntries: listActionTimeEntries(actions),
    }),
    [feedEntries, peopleOnSite, visits, actions]
  );
}

/** @param {object} [evacuation] One of `useEvacuationState`. */
export function useEvacuationResult(evacuation) {
  const records = useResultRecords();
  return useMemo(
    () => evacuation && buildEvacuationResult(evacuation, records),
    [evacuation, records]
  );
}

/** Like useQuery for the evacuation of `rollCallId`. The device's own result is more current. */
export function useEvacuation(rollCallId) {
  const { site } = useSession();
  const { evacuations } = useEvacuationState();
  const local = useEvacuationResult(evacuations.find((item) => hasRollCall(item, rollCallId)));
  const requestedId = local?.hasAllEntries ? undefined : rollCallId;
  const result = useQuery(
    useMemo(() => createEvacuationQuery(site, requestedId), [site, requestedId])
  );
  return requestedId ? result : { ...result, items: [local] };
}

/** Like useQuery for the site's evacuations, with the device's own results for the recent ones. */
export function useEvacuationList() {
  const { site } = useSession();
  const { evacuations } = useEvacuationState();
  const records = useResultRecords();
  const query = useMemo(() => createEvacuationListQuery(site), [site]);
  const result = useQuery(query);
  const items = useMemo(() => {
    const localItems = evacuations
      .map((evacuation) => buildEvacuationResult(evacuation, records))
      .filter(({ hasAllEntries }) => hasAllEntries);
    // A cached item can precede a merge, so it is matched by a roll call and not by its own ID.
    const olderItems = result.items.filter(({ rollCalls }) =>
      rollCalls.every(({ id }) => !localItems.some((item) => hasRollCall(item, id)))
    );
    return [...localItems, ...olderItems].sort(query.compareRecords);
  }, [evacuations, records, result.items, query]);
  return { ...result, items };
}

/** Phone numbers by person ID, also of people who have just left. */
export function usePhonesById() {
  const visits = useRecordsById(visitCollection);
  const staff = useRecordsById(siteStaffCollection);
  return useMemo(() => {
    const people = [...[...visits.values()].map(({ visitor }) => visitor), ...staff.values()];
    return new Map(people.map(({ id, phone }) => [id, phone]));
  }, [visits, staff]);
}
