import { createStore } from 'zustand/vanilla';

import { selectRecords } from '../caching/cacheStore';
import { rollCallCollection } from '../caching/rollCallQueries';
import { selectLastUpdatedAt } from '../caching/workingSet';
import { buildSaveRollCallAction } from '../offline/rollCallActions';
import { createMutex } from '../utils/async';
import { pickChanges } from '../utils/changes';

// The marks of a forgotten roll call must not show people as safe in the next emergency.
const IDLE_TIMEOUT_MS = 4 * 60 * 60 * 1000;

/**
 * The roll call that the signed-in user is taking at the selected site. `draft` is
 * `{id, startedAt, lastMarkedAt, listUpdatedAt, people}`. It is persisted from its first mark, so
 * opening the list only to look leaves nothing behind.
 */
export function createRollCallStore(stores, { storage, createId }) {
  const { cache, clock, feedback, outbox, queue, session } = stores;
  const { user, siteId } = session.getState();
  const storageKey = `rollCall/${user.id}/${siteId}`;
  const store = createStore(() => ({ draft: null }));
  const runExclusively = createMutex();
  let isClosed = false;

  function getListUpdatedAt() {
    return selectLastUpdatedAt(cache.getState(), siteId);
  }

  async function updateDraft(changes) {
    if (isClosed) return;
    const draft = { ...store.getState().draft, ...changes, listUpdatedAt: getListUpdatedAt() };
    store.setState({ draft });
    if (!draft.lastMarkedAt) return;
    try {
      await runExclusively(() => storage.setItem(storageKey, JSON.stringify(draft)));
    } catch {
      feedback.showWarning('This device could not store the marks. Keep this screen open.');
    }
  }

  /** True when the app was killed between queueing a roll call and removing its draft. */
  function isSubmitted({ id }) {
    return (
      queue.getState().actions.some((action) => action.recordId === id) ||
      selectRecords(cache.getState(), siteId, rollCallCollection).get(id)?.finishedAt
    );
  }

  /** An unreadable draft must not keep the list from opening. */
  async function readDraft() {
    try {
      const draft = JSON.parse(await storage.getItem(storageKey));
      return draft && !isSubmitted(draft) ? draft : null;
    } catch {
      return null;
    }
  }

  function submitRollCall(rollCall) {
    return runExclusively(async () => {
      const outcome = await outbox.submitAction(buildSaveRollCallAction(rollCall));
      await storage.removeItem(storageKey);
      return outcome;
    });
  }

  return {
    ...store,

    /** Resumes the stored draft or starts one. An idle draft is saved as of its last mark. */
    async openDraft() {
      const storedDraft = await readDraft();
      const now = clock.getTimestamp();
      if (storedDraft && Date.parse(now) - Date.parse(storedDraft.lastMarkedAt) < IDLE_TIMEOUT_MS) {
        store.setState({ draft: storedDraft });
        return;
      }
      store.setState({ draft: { id: createId(), startedAt: now, lastMarkedAt: null, people: [] } });
      if (storedDraft)
        await submitRollCall({ ...storedDraft, finishedAt: storedDraft.lastMarkedAt });
    },

    /** Adds arrivals and updates names and phone numbers. It never removes a person. */
    async mergePeople(peopleOnSite) {
      const peopleById = new Map(
        store.getState().draft.people.map((person) => [person.id, person])
      );
      const changedPeople = peopleOnSite.filter(
        (person) => Object.keys(pickChanges(peopleById.get(person.id) ?? {}, person)).length > 0
      );
      if (changedPeople.length === 0) return;
      for (const person of changedPeople) {
        peopleById.set(person.id, { safeAt: null, ...peopleById.get(person.id), ...person });
      }
      await updateDraft({ people: [...peopleById.values()] });
    },

    toggleMark(personId) {
      const now = clock.getTimestamp();
      const people = store
        .getState()
        .draft.people.map((person) =>
          person.id === personId ? { ...person, safeAt: person.safeAt ? null : now } : person
        );
      return updateDraft({ people, lastMarkedAt: now });
    },

    /** Resolves with the outcome of `outbox.submitAction`. */
    async finishDraft() {
      isClosed = true;
      try {
        return await submitRollCall({
          ...store.getState().draft,
          finishedAt: clock.getTimestamp(),
          listUpdatedAt: getListUpdatedAt(),
        });
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },

    discardDraft() {
      isClosed = true;
      return runExclusively(() => storage.removeItem(storageKey));
    },
  };
}
