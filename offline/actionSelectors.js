import { isSiteMember } from '@gatebook/domain/roles';

import { getActionType } from './actionTypes';
import { memoizeByIdentity } from '../utils/memoize';

/** Whether `action` is applied to the records that `user` sees. `user` can be null. */
export function isActionVisible(action, user) {
  if (!user || !isSiteMember(user, action.siteId)) return false;
  return (
    action.userId === user.id || Boolean(getActionType(action.type).collection.isSharedWithSite)
  );
}

/** A rejected action is replayed only when it records something that did happen. */
export function isActionReplayed(action) {
  const { isReplayedWhenRejected } = getActionType(action.type);
  return action.status !== 'rejected' || Boolean(isReplayedWhenRejected?.(action));
}

export function isAuthorRemoved(action) {
  return action.status === 'rejected' && action.lastError?.code === 'site_not_allowed';
}

/** Whether the rejected `action` blocks the later actions on its record. */
export function blocksLaterActions(action) {
  return Boolean(getActionType(action.type).createsRecord) || isAuthorRemoved(action);
}

export function isUploadAction(action) {
  return Boolean(getActionType(action.type).isUpload);
}

export function isUrgentAction(action) {
  return Boolean(getActionType(action.type).isUrgent);
}

export function isWriteLimitedAction(action) {
  return !isUrgentAction(action) && !getActionType(action.type).ignoresWriteLimit;
}

/**
 * The pending actions, except those that follow a blocking action on their record, and the uploads
 * of an edit whose conflict is unresolved.
 */
export const selectUnblockedActions = memoizeByIdentity((actions) => {
  const blockedRecordIds = new Set();
  const blockedPhotoPaths = [];
  const isBlocked = ({ recordId, payload }) =>
    blockedRecordIds.has(recordId) || blockedPhotoPaths.includes(payload.photoPath);
  const unblockedActions = [];
  for (const action of actions) {
    if (action.status === 'rejected') {
      if (blocksLaterActions(action)) blockedRecordIds.add(action.recordId);
      if (action.lastError?.conflict) blockedPhotoPaths.push(...(action.photoPaths ?? []));
    } else if (!isBlocked(action)) {
      unblockedActions.push(action);
    }
  }
  return unblockedActions;
});

/** A rejected action with a follow-up counts, since it is stored as rejected before it is replaced. */
export function hasSendableAction(actions, userId) {
  const hasFollowUp = (action) =>
    getActionType(action.type).getFollowUp?.(action, action.lastError?.code);
  const isOwnAction = (action) => [action.userId, action.delegateId].includes(userId);
  return (
    selectUnblockedActions(actions).some(isOwnAction) ||
    actions.filter(isOwnAction).some(hasFollowUp)
  );
}

/**
 * Returns the first action that passes `canSendAction` and follows no skipped action on its record.
 */
export function selectNextAction(actions, canSendAction) {
  const pausedRecordIds = new Set();
  for (const action of selectUnblockedActions(actions)) {
    if (!canSendAction(action)) pausedRecordIds.add(action.recordId);
    if (!pausedRecordIds.has(action.recordId)) return action;
  }
  return undefined;
}
