import { isActionVisible, isUploadAction, selectUnblockedActions } from './actionSelectors';
import { getActionType } from './actionTypes';
import { memoizeByIdentity, memoizeLastCall } from '../utils/memoize';

function applyAction(previousRecord, action) {
  const record = getActionType(action.type).applyAction(previousRecord, action);
  return record && !isUploadAction(action) ? { ...record, isPending: true } : record;
}

// A replay recomputes only the records that have changed, and the others keep their identity.
const getMemoizedApply = memoizeByIdentity((action) =>
  memoizeLastCall((record) => applyAction(record, action))
);

function replayActions(cachedRecords, actions) {
  if (actions.length === 0) return cachedRecords;
  const records = new Map(cachedRecords);
  for (const action of actions) {
    const record = getMemoizedApply(action)(records.get(action.recordId));
    if (record) records.set(action.recordId, record);
    else records.delete(action.recordId);
  }
  return records;
}

/** Comparing IDs is sufficient: an action gets a new `id` whenever its request changes. */
function haveSameIds(firstActions, secondActions) {
  return (
    firstActions.length === secondActions.length &&
    firstActions.every((action, index) => action.id === secondActions[index].id)
  );
}

function createScopedReplay({ user, siteId, collection }) {
  const replayMemoized = memoizeLastCall(replayActions);
  let relevantActions = [];

  const selectRelevantActions = memoizeLastCall((actions) => {
    const selectedActions = selectUnblockedActions(actions).filter(
      (action) =>
        (collection.spansSites || action.siteId === siteId) &&
        getActionType(action.type).collection === collection &&
        isActionVisible(action, user)
    );
    if (!haveSameIds(relevantActions, selectedActions)) relevantActions = selectedActions;
    return relevantActions;
  });

  return (cachedRecords, actions) => replayMemoized(cachedRecords, selectRelevantActions(actions));
}

// Keyed by the session's `user` object, so that the records are garbage-collected with it.
const getUserReplays = memoizeByIdentity(() => ({}));

/**
 * Returns `cachedRecords` with the unblocked `actions` applied. A record has `isPending` when an
 * action other than an upload changed it. The same Map is returned until the records of `scope`
 * change.
 *
 * @param {Map<string, object>} cachedRecords The site's records of `scope.collection`, by ID.
 * @param {{user: object, siteId: string, collection: object}} scope
 */
export function applyPendingActions(cachedRecords, actions, scope) {
  const replays = getUserReplays(scope.user);
  const key = `${scope.siteId}/${scope.collection.name}`;
  replays[key] ??= createScopedReplay(scope);
  return replays[key](cachedRecords, actions);
}
