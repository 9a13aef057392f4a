import { createStore } from 'zustand/vanilla';

import { isKnownActionType } from './actionTypes';
import { selectFeedPosition } from '../caching/cacheStore';
import { ignoreError } from '../utils/async';

const KEY_PREFIX = 'acknowledged/';

function getStorageKey(action) {
  return `${KEY_PREFIX}${action.id}`;
}

/**
 * The actions that the server has committed and the site's working set does not include yet.
 * Screens replay them, and they are never sent again. Each has the `record` and `siteVersion` of
 * its response, if that had them. A storage failure is ignored, since the server has the record.
 */
export function createAcknowledgedStore(storage, cache) {
  const store = createStore(() => ({ actions: [] }));
  // These include the actions that are no longer replayed, until the working set is stored.
  let storedActions = [];

  function stopReplay(isIncluded) {
    const { actions } = store.getState();
    if (actions.some(isIncluded)) {
      store.setState({ actions: actions.filter((action) => !isIncluded(action)) });
    }
  }

  function isPulled({ siteId, siteVersion }) {
    return siteVersion <= selectFeedPosition(cache.getState(), siteId)?.siteVersion;
  }

  async function readActions() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    return (await storage.multiGet(keys))
      .map(([, json]) => JSON.parse(json))
      .filter((action) => isKnownActionType(action.type))
      .sort((first, second) => first.sequence - second.sequence);
  }

  cache.subscribe(() => stopReplay(isPulled));

  return {
    ...store,
    stopReplay,
    getStoredActions: () => storedActions,

    /** Call it before the cache is opened. */
    async loadActions() {
      storedActions = await readActions().catch(() => []);
      store.setState({ actions: storedActions });
    },

    async addAction(fields) {
      const sequence = (storedActions.at(-1)?.sequence ?? 0) + 1;
      const action = { ...fields, status: 'acknowledged', sequence };
      storedActions = [...storedActions, action];
      if (!isPulled(action)) store.setState(({ actions }) => ({ actions: [...actions, action] }));
      await storage.setItem(getStorageKey(action), JSON.stringify(action)).catch(ignoreError);
    },

    async removeActions(isRemoved) {
      stopReplay(isRemoved);
      const keys = storedActions.filter(isRemoved).map(getStorageKey);
      storedActions = storedActions.filter((action) => !isRemoved(action));
      if (keys.length > 0) await storage.multiRemove(keys).catch(ignoreError);
    },
  };
}
