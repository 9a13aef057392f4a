import { isActionReplayed, isActionVisible, isUploadAction } from './actionSelectors';
import { getActionType } from './actionTypes';
import { selectRecords } from '../caching/cacheStore';
import { memoizeByIdentity, memoizeLastCall } from '../utils/memoize';

function applyAction(previousRecord, action) {
  const record = action.record ?? getActionType(action.type).applyAction(previousRecord, action);
  if (!record || action.status === 'acknowledged' || isUploadAction(action)) return record;
  if (action.status === 'pending') return { ...record, isPending: true };
  return record === previousRecord ? record : { ...record, isPending: true, isRejected: true };
}

// A replay recomputes only the records that have changed, and the others keep their identity.
const getMemoizedApply = memoizeByIdentity((action) =>
  memoizeLastCall((record) => applyAction(record, action))
);

/** Returns `cachedRecords`, a Map by ID, with `actions` applied in order. */
export function replayActions(cachedRecords, actions) {
  if (actions.length === 0) return cachedRecords;
  const records = new Map(cachedRecords);
  for (const action of actions) {
    const record = getMemoizedApply(action)(records.get(action.recordId));
    if (record) records.set(action.recordId, record);
    else records.delete(action.recordId);
  }
  return records;
}

/** An action gets a new `id` whenever its request changes. */
function haveSameEffect(firstActions, secondActions) {
  return (
    firstActions.length === secondActions.length &&
    firstActions.every(
      ({ id, status }, index) =>
        id === secondActions[index].id && status === secondActions[index].status
    )
  );
}

function createScopedReplay({ user, siteId, collection }) {
  const replayMemoized = memoizeLastCall(replayActions);
  let relevantActions = [];

  const selectRelevantActions = memoizeLastCall((acknowledgedActions, actions) => {
    const selectedActions = [...acknowledgedActions, ...actions].filter(
      (action) =>
        (collection.spansSites || action.siteId === siteId) &&
        getActionType(action.type).collection === collection &&
        isActionVisible(action, user) &&
        isActionReplayed(action)
    );
    if (!haveSameEffect(relevantActions, selectedActions)) relevantActions = selectedActions;
    return relevantActions;
  });

  return ({ cacheState, acknowledgedActions, actions }) =>
    replayMemoized(
      selectRecords(cacheState, siteId, collection),
      selectRelevantActions(acknowledgedActions, actions)
    );
}

// Keyed by the session's `user` object, so that the records are garbage-collected with it.
const getUserReplays = memoizeByIdentity(() => ({}));

/** The state from which screens derive their records. */
export function getOfflineState({ cache, acknowledged, queue }) {
  return {
    cacheState: cache.getState(),
    acknowledgedActions: acknowledged.getState().actions,
    actions: queue.getState().actions,
  };
}

/**
 * Returns the cached records of `scope` by ID, with the device's actions applied. A record has
 * `isPending` when an unsent action other than an upload changed it, and `isRejected` when that
 * action is rejected. The same Map is returned until the records of `scope` change.
 *
 * @param offlineState The result of `getOfflineState`.
 * @param {{user: object, siteId: string, collection: object}} scope
 */
export function applyPendingActions(offlineState, scope) {
  const replays = getUserReplays(scope.user);
  const key = `${scope.siteId}/${scope.collection.name}`;
  replays[key] ??= createScopedReplay(scope);
  return replays[key](offlineState);
}
