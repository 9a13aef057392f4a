import { alertCollection } from '../../caching/alertQueries';
import { selectRecords } from '../../caching/cacheStore';
import { isActionVisible } from '../actionSelectors';
import { getActionType } from '../actionTypes';

/** Stores the server's response to an action, before the action is removed from the queue. */
export function createResponseHandler({ cache, acknowledged, alerts, session, actionWriter }) {
  const recordIdSubscriptions = new Set();

  /**
   * Calls `listener` with the new ID when the server stores an action on `recordId` as another
   * record, such as the check-in of a cancelled booking. Returns the function that unsubscribes.
   */
  function subscribeToRecordId(recordId, listener) {
    const subscription = { recordId, listener };
    recordIdSubscriptions.add(subscription);
    return () => {
      recordIdSubscriptions.delete(subscription);
    };
  }

  function notifyRecordIdChange(previousId, newId) {
    for (const { recordId, listener } of recordIdSubscriptions) {
      if (recordId === previousId) listener(newId);
    }
  }

  /** A response never enters the working set, where a slow one could replace a newer record. */
  async function replayUntilPulled(action, response) {
    if (!session.hasSiteMember(action.siteId)) return;
    await acknowledged.addAction({ ...action, ...response });
  }

  /** `record` is null after a delete. */
  async function cacheRecordResponse(action, { record, siteVersion }) {
    const recordId = record?.id ?? action.recordId;
    // An upsert can return the ID of a record that another device created.
    const hasNewId = recordId !== action.recordId;
    if (hasNewId) await actionWriter.retargetLaterActions(action, recordId);

    const { collection } = getActionType(action.type);
    if (collection === alertCollection) await alerts.saveResponse(action, record);
    if (collection.isInFeed || siteVersion) {
      // The history stores any other record, and a replayed copy would hide its later changes.
      const response = collection.isInFeed ? { record, siteVersion } : { siteVersion };
      await replayUntilPulled({ ...action, recordId }, response);
    }
    if (hasNewId) notifyRecordIdChange(action.recordId, recordId);
    if (collection.isInFeed) return;
    const result = { siteId: action.siteId, collection, id: recordId, record };
    const sessions = session.listSessions().filter(({ user }) => isActionVisible(action, user));
    await Promise.all(sessions.map(({ user }) => cache.saveUserWriteResult(user.id, result)));
  }

  /** The response to an upload has no record, so `action` is applied to the cached one. */
  async function cacheUploadResponse(action, response) {
    const { collection, applyAction } = getActionType(action.type);
    if (collection.isInFeed) {
      await replayUntilPulled(action, response);
      return;
    }
    const record = selectRecords(cache.getState(), action.siteId, collection).get(action.recordId);
    if (record) await cacheRecordResponse(action, { record: applyAction(record, action) });
  }

  return { cacheRecordResponse, cacheUploadResponse, subscribeToRecordId };
}
