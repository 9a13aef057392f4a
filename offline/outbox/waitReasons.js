import { blocksLaterActions, isAuthorRemoved, selectUnblockedActions } from '../actionSelectors';

// A stored `not_found` can also mean that the author was removed from the site.
const ACCESS_ERROR_CODES = ['site_not_allowed', 'not_found', 'delegation_not_allowed'];

/**
 * @typedef {object} WaitReason
 * @property {'author_removed' | 'author_signed_out' | 'earlier_rejected' | 'earlier_paused' | 'queue'}
 *   cause `queue` means that the action is sent automatically.
 * @property {import('../queueStore').PendingAction} [earlierAction] Set for `earlier_paused`.
 */

/** Whether a supervisor can become the delegate of an action with `waitReason`. */
export function isAuthorAccessLost(waitReason) {
  return waitReason?.cause === 'author_removed' || waitReason?.cause === 'author_signed_out';
}

/** Returns a Map of each action's WaitReason. An action that was rejected for its content has none. */
export function selectWaitReasons(actions, canSendAction) {
  const unblockedActions = new Set(selectUnblockedActions(actions));
  const blockerByRecordId = new Map();

  function getWaitReason(action) {
    if (action.status === 'rejected')
      return isAuthorRemoved(action) ? { cause: 'author_removed' } : null;
    const earlierAction = blockerByRecordId.get(action.recordId);
    if (earlierAction?.userId === action.userId && isAuthorRemoved(earlierAction)) {
      return { cause: 'author_removed' };
    }
    if (!unblockedActions.has(action)) return { cause: 'earlier_rejected' };
    if (!canSendAction(action)) return { cause: 'author_signed_out' };
    return earlierAction ? { cause: 'earlier_paused', earlierAction } : { cause: 'queue' };
  }

  const waitReasons = new Map();
  for (const action of actions) {
    waitReasons.set(action, getWaitReason(action));
    const isBlocker =
      action.status === 'rejected' ? blocksLaterActions(action) : !canSendAction(action);
    if (isBlocker && !blockerByRecordId.has(action.recordId))
      blockerByRecordId.set(action.recordId, action);
  }
  return waitReasons;
}

/** The actions that a delegate sends together with `action`: its author's unsent work at its site. */
export function selectDelegableActions(actions, { userId, siteId }) {
  return actions.filter(
    (action) =>
      action.userId === userId &&
      action.siteId === siteId &&
      (action.status === 'pending' || ACCESS_ERROR_CODES.includes(action.lastError?.code))
  );
}
