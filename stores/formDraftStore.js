import { isSameValue } from '@gatebook/domain/edits';
import { PHOTO_LIMIT_MESSAGE } from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { MAX_PHOTO_SIDE_PX } from '@gatebook/domain/media';
import { DAY_MS } from '@gatebook/domain/time';

import { createMutex, ignoreError } from '../utils/async';
import { getErrorMessage } from '../utils/errors';

/**
 * @typedef {object} FormDraft
 * @property {string} id The `draftId` of the action that submits it.
 * @property {string} userId
 * @property {string} siteId
 * @property {?string} formKey The form that resumes it. With null, it is never stored.
 * @property {{name: string, params?: object}} route Opens that form.
 * @property {string} label What the user calls the record, such as "incident".
 * @property {object} context What the form needs, besides `values`, to build its action.
 * @property {object} defaultValues
 * @property {object} values
 * @property {object} [seenRecord] The edited record as the user has seen it.
 * @property {string} createdAt The `draftCreatedAt` of the action that submits it.
 * @property {string} updatedAt
 * @property {boolean} [isAwaitingPhotos] From opening the camera or picker until its photos are saved.
 * @property {boolean} [isQueued] From queueing its action until the form has the result.
 */

const KEY_PREFIX = 'formDraft/';
// Finite, since a draft outlives a deactivated author.
const RETENTION_MS = 30 * DAY_MS;

function isResumable(draft) {
  if (!draft?.formKey) return false;
  return draft.isAwaitingPhotos || !isSameValue(draft.values, draft.defaultValues);
}

function shouldPersist(draft) {
  return isResumable(draft) && !draft.isQueued;
}

function getAddedPhotoPaths({ values: { photoPaths = [] }, defaultValues }) {
  return photoPaths.filter((photoPath) => !defaultValues.photoPaths.includes(photoPath));
}

/** The unsubmitted forms of every user of the device. Each change is persisted at once. */
export function createFormDraftStore({
  services,
  clock,
  feedback,
  photoStore,
  queue,
  session,
  storage,
}) {
  const { createId, photos } = services;
  const draftsById = new Map();
  const storedDraftsById = new Map();
  const openDraftIds = new Set();
  const runExclusively = createMutex();
  let photoTask = Promise.resolve();
  let hasWriteFailed = false;

  function getAgeMs(draft) {
    return Date.parse(clock.getTimestamp()) - Date.parse(draft.updatedAt);
  }

  function isInQueue(draftId) {
    return queue.getState().actions.some((action) => action.draftId === draftId);
  }

  /** The methods that depend on the user and the site of `siteSession`. */
  function createSessionMethods(siteSession) {
    /** A draft that one form has open is not offered to a second, which could submit it again. */
    function listResumableDrafts() {
      const { user, siteId } = siteSession.getState();
      return [...draftsById.values()]
        .filter((draft) => draft.userId === user?.id && draft.siteId === siteId)
        .filter((draft) => shouldPersist(draft) && !openDraftIds.has(draft.id));
    }

    return {
      listResumableDrafts,
      findDraft: (formKey) => listResumableDrafts().find((draft) => draft.formKey === formKey),

      /** @param {Pick<FormDraft, 'formKey' | 'route' | 'label' | 'context' | 'defaultValues'>} fields */
      buildDraft(fields) {
        const { user, siteId } = siteSession.getState();
        return {
          ...fields,
          id: createId(),
          userId: user.id,
          siteId,
          values: fields.defaultValues,
          createdAt: clock.getTimestamp(),
        };
      },
    };
  }

  /** Writes the current state, so the keystrokes during one write share the next. */
  async function writeDraft(draftId) {
    const draft = shouldPersist(draftsById.get(draftId)) ? draftsById.get(draftId) : undefined;
    if (draft === storedDraftsById.get(draftId)) return;
    if (draft) await storage.setItem(KEY_PREFIX + draftId, JSON.stringify(draft));
    else await storage.removeItem(KEY_PREFIX + draftId);
    storedDraftsById.set(draftId, draft);
    hasWriteFailed = false;
  }

  async function persistDraft(draftId) {
    try {
      await runExclusively(() => writeDraft(draftId));
    } catch {
      if (!hasWriteFailed) feedback.showWarning('This device could not update your draft.');
      hasWriteFailed = true;
    }
  }

  /** Does nothing for a draft that has been submitted or discarded. */
  async function updateDraft(draftId, changes) {
    const previousDraft = draftsById.get(draftId);
    if (!previousDraft) return;
    const draft = { ...previousDraft, ...changes, updatedAt: clock.getTimestamp() };
    draftsById.set(draftId, draft);
    await persistDraft(draftId);
    const removedPaths = getAddedPhotoPaths(previousDraft).filter(
      (photoPath) => !draft.values.photoPaths.includes(photoPath)
    );
    if (removedPaths.length > 0) await photoStore.unstagePhotos(removedPaths);
  }

  async function deleteDraft(draftId) {
    const draft = draftsById.get(draftId);
    if (!draft) return;
    draftsById.delete(draftId);
    await persistDraft(draftId);
    await photoStore.unstagePhotos(getAddedPhotoPaths(draft));
  }

  async function addPhoto(draftId, sourceUri, onChange) {
    const photoPath = await photoStore.stagePhoto(sourceUri, MAX_PHOTO_SIDE_PX);
    const values = draftsById.get(draftId)?.values;
    if (!values) return photoStore.unstagePhotos([photoPath]);
    const photoPaths = [...values.photoPaths, photoPath];
    onChange?.(photoPaths);
    return updateDraft(draftId, { values: { ...values, photoPaths } });
  }

  async function addPhotos(draftId, getSourceUris, onChange) {
    const { photoPaths } = draftsById.get(draftId).values;
    const remainingCount = MAX_INCIDENT_PHOTO_COUNT - photoPaths.length;
    // Stored first, because Android can kill the app while the camera is open.
    await updateDraft(draftId, { isAwaitingPhotos: true });
    try {
      const sourceUris = await getSourceUris(remainingCount);
      if (sourceUris.length > remainingCount) feedback.showWarning(PHOTO_LIMIT_MESSAGE);
      for (const sourceUri of sourceUris.slice(0, remainingCount)) {
        // One unreadable file does not cancel the others of a selection.
        await addPhoto(draftId, sourceUri, onChange).catch((error) =>
          feedback.showWarning(getErrorMessage(error))
        );
      }
    } finally {
      await updateDraft(draftId, { isAwaitingPhotos: false });
    }
  }

  async function loadDraft(storageKey) {
    const draft = JSON.parse(await storage.getItem(storageKey));
    photoStore.restoreStagedPhotos(getAddedPhotoPaths(draft));
    draftsById.set(draft.id, draft);
    storedDraftsById.set(draft.id, draft);
    if (isInQueue(draft.id) || getAgeMs(draft) > RETENTION_MS) await deleteDraft(draft.id);
    else if (draft.isAwaitingPhotos) await addPhotos(draft.id, photos.recoverPhotos);
  }

  return {
    updateDraft,
    deleteDraft,
    createSessionMethods,
    ...createSessionMethods(session),

    /** Call it after `queue.loadActions`. An unreadable draft stays in storage. */
    async loadDrafts() {
      const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const results = await Promise.allSettled(storageKeys.map(loadDraft));
      return { hasUnreadableDrafts: results.some(({ status }) => status === 'rejected') };
    },

    /** Returns the function to call when the form unmounts. */
    openDraft(draft) {
      if (!draftsById.has(draft.id)) draftsById.set(draft.id, draft);
      openDraftIds.add(draft.id);
      return function closeDraft() {
        openDraftIds.delete(draft.id);
        if (!isResumable(draftsById.get(draft.id))) deleteDraft(draft.id);
      };
    },

    /**
     * Adds photos to `values.photoPaths`, also when the form unmounts meanwhile.
     *
     * @param {(remainingCount: number) => Promise<string[]>} getSourceUris
     * @param {(photoPaths: string[]) => void} onChange
     */
    addPhotos(draftId, getSourceUris, onChange) {
      photoTask = addPhotos(draftId, getSourceUris, onChange);
      return photoTask;
    },

    /** Resolves when `addPhotos` no longer needs its files in the cache directory. */
    waitForPhotos: () => photoTask.catch(ignoreError),

    /**
     * Resolves with the result of `submitAction`, and keeps the draft if that rejects.
     *
     * The stored draft is removed as soon as its action is queued, and not after the response.
     * `loadDrafts` can therefore recognise a submitted draft, whenever the app is killed.
     */
    async submitDraft(draftId, actionInput, submitAction) {
      const draftFields = { draftId, draftCreatedAt: draftsById.get(draftId)?.createdAt };
      const unsubscribe = queue.subscribe(() => {
        if (isInQueue(draftId)) updateDraft(draftId, { isQueued: true });
      });
      try {
        const actionResult = await submitAction({ ...actionInput, ...draftFields }).finally(
          unsubscribe
        );
        await deleteDraft(draftId);
        return actionResult;
      } catch (error) {
        await updateDraft(draftId, { isQueued: false });
        throw error;
      }
    },
  };
}
