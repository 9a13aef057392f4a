import { selectRecords } from '../../caching/cacheStore';
import { isActionVisible } from '../actionSelectors';
import { getActionType } from '../actionTypes';

/** Stores the server's response to an action, before the action is removed from the queue. */
export function createResponseHandler({ cache, session, actionWriter }) {
  /** @param {?object} record Null after a delete. */
  async function cacheRecordResponse(action, record) {
    const recordId = record?.id ?? action.recordId;
    // An upsert can return the ID of a record that another device created.
    if (recordId !== action.recordId) await actionWriter.retargetLaterActions(action, recordId);
    if (!isActionVisible(action, session.getState().user)) return;
    const { collection } = getActionType(action.type);
    await cache.saveWriteResult(action.siteId, collection, recordId, record);
  }

  /** The response to an upload has no record, so `action` is applied to the cached one. */
  async function cacheUploadResponse(action) {
    const { collection, applyAction } = getActionType(action.type);
    const record = selectRecords(cache.getState(), action.siteId, collection).get(action.recordId);
    if (record) await cacheRecordResponse(action, applyAction(record, action));
  }

  return { cacheRecordResponse, cacheUploadResponse };
}
