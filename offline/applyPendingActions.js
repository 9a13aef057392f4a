import { isActionVisible, isUploadAction, selectUnblockedActions } from './actionSelectors';
import { getActionType } from './actionTypes';

/**
 * Returns the records as they will be once the queue is sent. Those that an action other than an
 * upload touches have `isPending`.
 *
 * @param {Map<string, object>} cachedRecords The site's records of `collection`, by ID.
 */
export function applyPendingActions(cachedRecords, actions, { user, siteId, collection }) {
  const relevantActions = selectUnblockedActions(actions).filter(
    (action) =>
      (collection.spansSites || action.siteId === siteId) &&
      getActionType(action.type).collection === collection &&
      isActionVisible(action, user)
  );
  if (relevantActions.length === 0) return cachedRecords;

  const records = new Map(cachedRecords);
  for (const action of relevantActions) {
    const record = getActionType(action.type).applyAction(records.get(action.recordId), action);
    if (!record) records.delete(action.recordId);
    else if (isUploadAction(action)) records.set(action.recordId, record);
    else records.set(action.recordId, { ...record, isPending: true });
  }
  return records;
}
