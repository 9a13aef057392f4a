import { createStore } from 'zustand/vanilla';

import { isKnownActionType } from './actionTypes';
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
 * @property {string} userId The author, whose token alone may send the action.
 * @property {string} userName
 * @property {string} siteId
 * @property {'pending' | 'rejected'} status
 * @property {number} attempts
 * @property {{code: string, field: ?string, message: string} | null} lastError
 */

// Android cannot read an AsyncStorage value over 2 MB, so each action has its own key.
const KEY_PREFIX = 'queue/';
const FORMAT_VERSION = 1;

function getStorageKey(action) {
  return `${KEY_PREFIX}${action.sequence}`;
}

/** Returns null for an entry that this release cannot read. Such an entry stays in storage. */
function parseAction(json) {
  try {
    const action = JSON.parse(json);
    return action.formatVersion === FORMAT_VERSION && isKnownActionType(action.type)
      ? action
      : null;
  } catch {
    return null;
  }
}

/** The actions of every user of the device, in order. State changes only after storage has. */
export function createQueueStore(storage) {
  const store = createStore(() => ({ actions: [], hasUnreadableEntries: false }));
  const runExclusively = createMutex();
  let lastSequence = null;

  function findAction(id) {
    return store.getState().actions.find((action) => action.id === id);
  }

  function setActions(getActions) {
    store.setState(({ actions }) => ({ actions: getActions(actions) }));
  }

  async function loadActions() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const actions = (await storage.multiGet(keys)).map(([, json]) => parseAction(json));
    lastSequence = Math.max(0, ...keys.map((key) => Number(key.slice(KEY_PREFIX.length))));
    store.setState({
      actions: actions.filter(Boolean).sort((first, second) => first.sequence - second.sequence),
      hasUnreadableEntries: actions.includes(null),
    });
  }

  async function appendActions(fieldSets) {
    if (lastSequence === null) throw new Error('appendActions was called before loadActions');
    if (fieldSets.length === 0) return;
    const newActions = fieldSets.map((fields, index) => ({
      ...fields,
      formatVersion: FORMAT_VERSION,
      sequence: lastSequence + index + 1,
    }));
    lastSequence += newActions.length;
    await storage.multiSet(
      newActions.map((action) => [getStorageKey(action), JSON.stringify(action)])
    );
    setActions((actions) => [...actions, ...newActions]);
  }

  async function updateAction(id, changes) {
    const action = findAction(id);
    if (!action) return false;
    const updatedAction = { ...action, ...changes };
    await storage.setItem(getStorageKey(action), JSON.stringify(updatedAction));
    setActions((actions) => actions.map((other) => (other === action ? updatedAction : other)));
    return true;
  }

  async function removeActions(ids) {
    const storageKeys = ids.map(findAction).filter(Boolean).map(getStorageKey);
    if (storageKeys.length === 0) return;
    await storage.multiRemove(storageKeys);
    setActions((actions) => actions.filter((action) => !ids.includes(action.id)));
  }

  return {
    ...store,
    loadActions: () => runExclusively(loadActions),
    /** Stores the actions in one write, so that a record is never queued without its photos. */
    appendActions: (fieldSets) => runExclusively(() => appendActions(fieldSets)),
    /** Resolves with false when the action is no longer in the queue. */
    updateAction: (id, changes) => runExclusively(() => updateAction(id, changes)),
    removeActions: (actions) => runExclusively(() => removeActions(actions.map(({ id }) => id))),
  };
}
