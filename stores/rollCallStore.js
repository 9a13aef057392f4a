import { listChangedPaths } from '@gatebook/domain/edits';
import { createStore } from 'zustand/vanilla';

import { selectLastUpdatedAt, selectRecords } from '../caching/cacheStore';
import { rollCallCollection } from '../caching/rollCallQueries';
import { buildSaveRollCallAction } from '../offline/rollCallActions';
import { createMutex } from '../utils/async';

// A roll call is not resumed this long after `lastMarkedAt`, so the next one has no stale marks.
const IDLE_TIMEOUT_MS = 4 * 60 * 60 * 1000;

/**
 * The open roll call of the signed-in user at the selected site. `rollCall` is
 * `{id, startedAt, lastMarkedAt, listUpdatedAt, people}`. It is persisted only once `lastMarkedAt`
 * is set.
 */
export function createRollCallStore(stores, { createId }) {
  const { acknowledged, cache, clock, feedback, outbox, queue, session, storage } = stores;
  const { user, siteId } = session.getState();
  const storageKey = `rollCall/${user.id}/${siteId}`;
  const store = createStore(() => ({ rollCall: null }));
  const runExclusively = createMutex();
  let isClosed = false;

  function getListUpdatedAt() {
    return selectLastUpdatedAt(cache.getState(), siteId);
  }

  async function updateRollCall(changes) {
    if (isClosed) return;
    const rollCall = {
      ...store.getState().rollCall,
      ...changes,
      listUpdatedAt: getListUpdatedAt(),
    };
    store.setState({ rollCall });
    if (!rollCall.lastMarkedAt) return;
    try {
      await runExclusively(() => storage.setItem(storageKey, JSON.stringify(rollCall)));
    } catch {
      feedback.showWarning('This device could not store the marks. Keep this screen open.');
    }
  }

  /** True when the app was killed between queueing a roll call and removing `storageKey`. */
  function isSubmitted({ id }) {
    const actions = [...acknowledged.getState().actions, ...queue.getState().actions];
    return (
      actions.some((action) => action.recordId === id) ||
      selectRecords(cache.getState(), siteId, rollCallCollection).get(id)?.finishedAt
    );
  }

  /** Returns null for an unreadable entry, so that a new roll call can still start. */
  async function readStoredRollCall() {
    try {
      const rollCall = JSON.parse(await storage.getItem(storageKey));
      return rollCall && !isSubmitted(rollCall) ? rollCall : null;
    } catch {
      return null;
    }
  }

  function submitRollCall(rollCall) {
    return runExclusively(async () => {
      const actionResult = await outbox.submitAction(buildSaveRollCallAction(rollCall));
      await storage.removeItem(storageKey);
      return actionResult;
    });
  }

  return {
    ...store,

    /**
     * Resumes the stored roll call or starts a new one. A stored one that exceeds IDLE_TIMEOUT_MS
     * is submitted, with `lastMarkedAt` as its `finishedAt`.
     */
    async openRollCall() {
      const storedRollCall = await readStoredRollCall();
      const now = clock.getTimestamp();
      if (
        storedRollCall &&
        Date.parse(now) - Date.parse(storedRollCall.lastMarkedAt) < IDLE_TIMEOUT_MS
      ) {
        store.setState({ rollCall: storedRollCall });
        return;
      }
      store.setState({
        rollCall: { id: createId(), startedAt: now, lastMarkedAt: null, people: [] },
      });
      if (storedRollCall)
        await submitRollCall({ ...storedRollCall, finishedAt: storedRollCall.lastMarkedAt });
    },

    /** Upserts `peopleOnSite` into `rollCall.people` by ID. It never removes a person. */
    async mergePeople(peopleOnSite) {
      const peopleById = new Map(
        store.getState().rollCall.people.map((person) => [person.id, person])
      );
      const changedPeople = peopleOnSite.filter(
        (person) => listChangedPaths(peopleById.get(person.id), person).length > 0
      );
      if (changedPeople.length === 0) return;
      for (const person of changedPeople) {
        peopleById.set(person.id, { safeAt: null, ...peopleById.get(person.id), ...person });
      }
      await updateRollCall({ people: [...peopleById.values()] });
    },

    toggleMark(personId) {
      const now = clock.getTimestamp();
      const people = store
        .getState()
        .rollCall.people.map((person) =>
          person.id === personId ? { ...person, safeAt: person.safeAt ? null : now } : person
        );
      return updateRollCall({ people, lastMarkedAt: now });
    },

    /** Resolves with the ActionResult of `outbox.submitAction`. */
    async finishRollCall() {
      isClosed = true;
      try {
        return await submitRollCall({
          ...store.getState().rollCall,
          finishedAt: clock.getTimestamp(),
          listUpdatedAt: getListUpdatedAt(),
        });
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },

    discardRollCall() {
      isClosed = true;
      return runExclusively(() => storage.removeItem(storageKey));
    },
  };
}
