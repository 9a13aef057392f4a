import { isUploadAction } from '../actionSelectors';
import { getActionType } from '../actionTypes';

/** One upload for each of `action.photoPaths`, with the action's record, author and time. */
export function buildUploads(action) {
  const { recordId, siteId, userId, userName, createdAt, photoPaths = [] } = action;
  const { uploadType, describeAction } = getActionType(action.type);
  if (photoPaths.length > 0 && !uploadType) {
    throw new Error(`Action type "${action.type}" has photoPaths and no uploadType`);
  }
  return photoPaths.map((photoPath) => ({
    type: uploadType,
    recordId,
    payload: { photoPath, actionTitle: describeAction(action).title },
    siteId,
    userId,
    userName,
    createdAt,
  }));
}

function selectRecordUploads(actions, recordId) {
  return actions.filter((action) => action.recordId === recordId && isUploadAction(action));
}

/** The uploads that have no record to attach to once `action` is discarded. */
export function selectDependentUploads(actions, action) {
  const isRecordOnServer =
    !getActionType(action.type).createsRecord || action.lastError?.code === 'duplicate_id';
  return isRecordOnServer ? [] : selectRecordUploads(actions, action.recordId);
}

/** The uploads that replacing `action` with `correctedAction` adds to and removes from `actions`. */
export function diffUploads(actions, action, correctedAction) {
  const previousPaths = action.photoPaths ?? [];
  const queuedUploads = selectRecordUploads(actions, action.recordId);
  // A stored queue can have uploads of this record that `action` does not list.
  const knownPaths = [...previousPaths, ...queuedUploads.map(({ payload }) => payload.photoPath)];
  return {
    addedUploads: buildUploads(correctedAction).filter(
      ({ payload }) => !knownPaths.includes(payload.photoPath)
    ),
    removedUploads: queuedUploads.filter(
      ({ payload: { photoPath } }) =>
        previousPaths.includes(photoPath) && !correctedAction.photoPaths.includes(photoPath)
    ),
  };
}
