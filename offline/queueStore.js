import { createStore } from 'zustand/vanilla';

import { getActionType } from './actionTypes';
import { createJournaledStorage } from './journaledStorage';
import { buildUnreadableEntry } from './unreadableEntries';
import { createMutex } from '../utils/async';

/**
 * @typedef {object} PendingAction
 * @property {string} id The request's Idempotency-Key.
 * @property {number} formatVersion
 * @property {number} sequence Decides the order; the device clock can move back.
 * @property {string} type A key of the table in actionTypes.js.
 * @property {string} recordId
 * @property {object} payload
 * @property {string[]} [photoPaths] Each has its own upload action, later in the queue.
 * @property {string} createdAt
 * @property {string} userId The author, whose token sends the action.
 * @property {string} userName
 * @property {?string} [delegateId] The supervisor whose token sends it, after the author lost access.
 * @property {string} siteId
 * @property {boolean} [isMemoryOnly] An urgent action that could not be stored.
 * @property {'pending' | 'rejected'} status
 * @property {number} attempts
 * @property {{code: string, field: ?string, message: string} | null} lastError
 */

// Android cannot read an AsyncStorage value over 2 MB, so each action has its own key.
const KEY_PREFIX = 'queue/';
const JOURNAL_KEY = 'queueJournal';
const FORMAT_VERSION = 1;
const STRING_FIELDS = ['id', 'recordId', 'createdAt', 'userId', 'userName', 'siteId', 'status'];

function getStorageKey(action) {
  return `${KEY_PREFIX}${action.sequence}`;
}

function parseSequence(key) {
  return Number(key.slice(KEY_PREFIX.length)) || 0;
}

function buildStorageEntry(action) {
  return [getStorageKey(action), JSON.stringify(action)];
}

function isStoredAction(action) {
  return !action.isMemoryOnly;
}

function sortBySequence(items) {
  return [...items].sort((first, second) => first.sequence - second.sequence);
}

/** Returns null unless `text` is an action that this release can show, send and remove. */
function parseAction({ key, text }) {
  try {
    const action = JSON.parse(text);
    // Throws for an unknown `type` or an incomplete `payload`.
    getActionType(action.type).describeAction(action);
    const isValid =
      action.formatVersion === FORMAT_VERSION &&
      getStorageKey(action) === key &&
      STRING_FIELDS.every((field) => typeof action[field] === 'string');
    return isValid ? action : null;
  } catch {
    return null;
  }
}

/**
 * The `actions` of every user of the device, in order, and the `unreadableEntries` stored beside
 * them. State changes only after storage has, and a write that rejects has stored nothing.
 */
export function createQueueStore(asyncStorage) {
  const storage = createJournaledStorage(asyncStorage, JOURNAL_KEY);
  const store = createStore(() => ({ actions: [], unreadableEntries: [] }));
  const runExclusively = createMutex();
  let lastSequence = null;

  function findAction(id) {
    return store.getState().actions.find((action) => action.id === id);
  }

  /** The current versions of `actions`, without those that have left the queue. */
  function findActions(actions) {
    return actions.map(({ id }) => findAction(id)).filter(Boolean);
  }

  function getOtherActions(excludedActions) {
    return store.getState().actions.filter((action) => !excludedActions.includes(action));
  }

  /** One read per key, since `multiGet` rejects as a whole. Returns null for an absent key. */
  async function readEntry(key) {
    const sequence = parseSequence(key);
    try {
      const text = await storage.getValue(key);
      return text === null ? null : { key, sequence, text };
    } catch {
      return { key, sequence, text: null };
    }
  }

  async function loadActions() {
    await storage.recoverJournal();
    const keys = (await storage.getKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const entries = (await Promise.all(keys.map(readEntry))).filter(Boolean);
    const actions = [];
    const unreadableEntries = [];
    for (const entry of sortBySequence(entries)) {
      const action = parseAction(entry);
      if (action) actions.push(action);
      else unreadableEntries.push(buildUnreadableEntry(entry));
    }
    lastSequence = Math.max(0, ...keys.map(parseSequence));
    store.setState({ actions, unreadableEntries });
  }

  function buildActions(fieldSets) {
    if (lastSequence === null) throw new Error('appendActions was called before loadActions');
    return fieldSets.map((fields, index) => ({
      ...fields,
      formatVersion: FORMAT_VERSION,
      sequence: lastSequence + index + 1,
    }));
  }

  async function replaceActions(oldActions, newActions) {
    if (newActions.some(isStoredAction)) {
      await storage.replaceEntries(
        oldActions.map(buildStorageEntry),
        newActions.map(buildStorageEntry)
      );
    }
    lastSequence = Math.max(lastSequence, ...newActions.map((action) => action.sequence));
    store.setState({ actions: sortBySequence([...getOtherActions(oldActions), ...newActions]) });
  }

  async function updateAction(id, changes, { addedFieldSets = [], removedActions = [] } = {}) {
    const action = findAction(id);
    if (!action) return false;
    await replaceActions(
      [action, ...findActions(removedActions)],
      [{ ...action, ...changes }, ...buildActions(addedFieldSets)]
    );
    return true;
  }

  async function removeActions(actions) {
    if (actions.length === 0) return;
    if (actions.some(isStoredAction)) await storage.removeKeys(actions.map(getStorageKey));
    store.setState({ actions: getOtherActions(actions) });
  }

  async function removeUnreadableEntry({ key }) {
    await storage.removeKeys([key]);
    store.setState(({ unreadableEntries }) => ({
      unreadableEntries: unreadableEntries.filter((entry) => entry.key !== key),
    }));
  }

  return {
    ...store,
    loadActions: () => runExclusively(loadActions),
    /** Stores all of `fieldSets` or none, so that a record is never queued without its photos. */
    appendActions: (fieldSets) => runExclusively(() => replaceActions([], buildActions(fieldSets))),
    /**
     * Resolves with false when the action is no longer in the queue. The same write appends
     * `options.addedFieldSets` and removes `options.removedActions`.
     */
    updateAction: (id, changes, options) =>
      runExclusively(() => updateAction(id, changes, options)),
    removeActions: (actions) => runExclusively(() => removeActions(findActions(actions))),
    removeUnreadableEntry: (entry) => runExclusively(() => removeUnreadableEntry(entry)),
  };
}
