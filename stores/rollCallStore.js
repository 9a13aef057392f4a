import { listChangedPaths } from '@gatebook/domain/edits';
import {
  getLastActivityAt,
  getLatestTime,
  isRollCallOpen,
  pickPersonDetails,
} from '@gatebook/domain/rollCalls';
import { createStore } from 'zustand/vanilla';

import { selectLastUpdatedAt } from '../caching/cacheStore';
import { rollCallCollection, rollCallEntryCollection } from '../caching/rollCallQueries';
import { applyPendingActions, getOfflineState } from '../offline/applyPendingActions';
import { getEvacuationState, listRollCallEntries } from '../offline/evacuations';
import {
  buildAddPeopleActions,
  buildFinishRollCallAction,
  buildMarkAction,
  buildStartRollCallAction,
} from '../offline/rollCallActions';
import { createMutex, ignoreError } from '../utils/async';
import { UserFacingError } from '../utils/errors';

const STARTED_IDS_KEY = 'startedRollCalls';
const MAX_STARTED_ID_COUNT = 50;

/** Returns null for an absent or unreadable value, so that a new roll call can still start. */
function readStoredValue(storage, key) {
  return storage
    .getItem(key)
    .then(JSON.parse)
    .catch(() => null);
}

/** Queues the roll call of the user and the site of `stores.session`. */
function createRollCallMethods(stores, store, runExclusively) {
  const { cache, clock, createId, outbox, queue, session, storage } = stores;

  function getRecords(collection) {
    const { user, siteId } = session.getState();
    return applyPendingActions(getOfflineState(stores), { user, siteId, collection });
  }

  function getOwnRollCall() {
    return getEvacuationState({
      rollCalls: getRecords(rollCallCollection),
      startedIds: store.getState().startedIds,
      userId: session.getState().user.id,
      now: clock.getTimestamp(),
    }).ownRollCall;
  }

  function requireOwnRollCall() {
    const rollCall = getOwnRollCall();
    if (!rollCall) throw new UserFacingError('This roll call has ended. Start or join another.');
    return rollCall;
  }

  function enqueueActions({ siteId }, actionInputs) {
    return outbox.enqueueActions(actionInputs.map((actionInput) => ({ ...actionInput, siteId })));
  }

  async function enqueueStart({ id, siteId, ...fields }, people) {
    const startedIds = [id, ...store.getState().startedIds].slice(0, MAX_STARTED_ID_COUNT);
    store.setState({ startedIds });
    // Without the stored ID, the device offers to join the evacuation after a restart.
    await storage.setItem(STARTED_IDS_KEY, JSON.stringify(startedIds)).catch(ignoreError);
    // The start has its own write, so that marks are possible when the list does not fit in storage.
    await enqueueActions({ siteId }, [buildStartRollCallAction(id, fields)]);
    await enqueueActions({ siteId }, buildAddPeopleActions(id, people));
  }

  function enqueueFinish(
    rollCall,
    finishedAt,
    listUpdatedAt = selectLastUpdatedAt(cache.getState(), rollCall.siteId)
  ) {
    return enqueueActions(rollCall, [
      buildFinishRollCallAction(rollCall.id, {
        finishedAt,
        listUpdatedAt,
        addsOmittedPeople: true,
      }),
    ]);
  }

  function getEntriesByPersonId(rollCall) {
    const entries = listRollCallEntries(rollCall, getRecords(rollCallEntryCollection));
    return new Map(entries.map((entry) => [entry.personId, entry]));
  }

  async function enqueueMark(person, times) {
    await outbox.enqueueAction(buildMarkAction(requireOwnRollCall().id, person, times));
  }

  /**
   * Release 1.0.0 kept an unfinished roll call under its own key. A conversion that is interrupted
   * runs again, which the server accepts.
   */
  async function convertStoredRollCall() {
    const { user, siteId } = session.getState();
    const storageKey = `rollCall/${user.id}/${siteId}`;
    const stored = await readStoredValue(storage, storageKey);
    if (!stored) return;
    const { id, startedAt, lastMarkedAt, people } = stored;
    const isSubmitted =
      getRecords(rollCallCollection).get(id)?.finishedAt ||
      queue
        .getState()
        .actions.some(({ type, recordId }) => type === 'rollCall.save' && recordId === id);
    if (!isSubmitted) {
      await enqueueStart({ id, siteId, startedAt }, people);
      if (!isRollCallOpen(stored, clock.getTimestamp()))
        await enqueueFinish({ id, siteId }, lastMarkedAt, stored.listUpdatedAt);
    }
    await storage.removeItem(storageKey);
  }

  return {
    getOwnRollCall,
    convertStoredRollCall: () => runExclusively(convertStoredRollCall),

    /**
     * Finishes the user's open roll call, if any, as of its last mark.
     *
     * @param {{assemblyPoint?, evacuationId?, isNewEvacuation?}} fields
     */
    startRollCall: (fields, peopleOnSite) =>
      runExclusively(async () => {
        const previous = getOwnRollCall();
        if (previous) await enqueueFinish(previous, getLastActivityAt(previous));
        const { siteId } = session.getState();
        const rollCall = { ...fields, id: createId(), siteId, startedAt: clock.getTimestamp() };
        await enqueueStart(rollCall, peopleOnSite);
      }),

    /** Adds those of `peopleOnSite` whom the roll call does not list yet. */
    addArrivals: (peopleOnSite) =>
      runExclusively(async () => {
        const rollCall = getOwnRollCall();
        if (!rollCall) return;
        const entries = getEntriesByPersonId(rollCall);
        const arrivals = peopleOnSite.filter(({ id }) => !entries.has(id));
        await enqueueActions(rollCall, buildAddPeopleActions(rollCall.id, arrivals));
      }),

    /** The mark follows the withdrawal and the check-in that the user saw, whatever the clocks say. */
    markSafe(person) {
      const cancelledAt = getLatestTime(person.withdrawnAt, person.checkedInAt);
      const earliestAt = cancelledAt && new Date(Date.parse(cancelledAt) + 1).toISOString();
      return enqueueMark(person, { safeAt: getLatestTime(clock.getTimestamp(), earliestAt) });
    },

    withdrawMark: (person) =>
      enqueueMark(person, { withdrawnAt: getLatestTime(clock.getTimestamp(), person.safeAt) }),

    addUnlistedPerson: ({ isSafe, ...details }) =>
      enqueueMark(
        { ...details, id: createId(), kind: 'unlisted' },
        isSafe ? { safeAt: clock.getTimestamp() } : {}
      ),

    /** Saves the current details of `peopleOnSite` first. */
    finishRollCall: (peopleOnSite) =>
      runExclusively(async () => {
        const rollCall = requireOwnRollCall();
        const entries = getEntriesByPersonId(rollCall);
        const changedPeople = peopleOnSite.filter(
          (person) => listChangedPaths(entries.get(person.id), pickPersonDetails(person)).length > 0
        );
        await enqueueActions(rollCall, buildAddPeopleActions(rollCall.id, changedPeople));
        await enqueueFinish(rollCall, clock.getTimestamp());
      }),
  };
}

/** Its state is `startedIds`, the roll calls that were started on this device, newest first. */
export function createRollCallStore(stores) {
  const store = createStore(() => ({ startedIds: [] }));
  const runExclusively = createMutex();
  const createSessionMethods = (session) =>
    createRollCallMethods({ ...stores, session }, store, runExclusively);

  return {
    ...store,
    createSessionMethods,
    ...createSessionMethods(stores.session),

    async loadStartedIds() {
      const startedIds = await readStoredValue(stores.storage, STARTED_IDS_KEY);
      store.setState({ startedIds: startedIds ?? [] });
    },
  };
}
