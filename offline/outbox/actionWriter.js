import { buildUploads, diffUploads, selectDependentUploads } from './uploadActions';
import { selectDelegableActions } from './waitReasons';
import { UserFacingError } from '../../utils/errors';
import { isUrgentAction } from '../actionSelectors';
import { getActionType } from '../actionTypes';
import { addEarlierBodies } from '../correctedCreates';

const RECORD_ID_FIELDS = ['recordId', 'parentRecordId'];

function throwStorageError(cause) {
  throw new UserFacingError(
    'Not saved: this device could not store it. Free some space and try again.',
    { cause }
  );
}

/** Adds, replaces and removes an action in `queue`, together with its uploads. It sends nothing. */
export function createActionWriter({ queue, session, clock, createId }) {
  /** Assigns a new `id`: the server rejects a known idempotency key with a different request. */
  function resetAttemptState(fields) {
    return { ...fields, id: createId(), status: 'pending', attempts: 0, lastError: null };
  }

  /** Returns the `action` and its `uploads`, one for each of `photoPaths`. */
  function buildActionWithUploads({ author = session.getState().user, ...actionInput }) {
    const action = resetAttemptState({
      siteId: session.getState().siteId,
      ...actionInput,
      userId: author.id,
      userName: author.displayName,
      createdAt: clock.getTimestamp(),
    });
    return { action, uploads: buildUploads(action).map(resetAttemptState) };
  }

  /** Resolves with the stored `action` and its `uploads`. */
  async function appendAction(actionInput) {
    const { action, uploads } = buildActionWithUploads(actionInput);
    try {
      await queue.appendActions([action, ...uploads]);
    } catch (error) {
      if (!isUrgentAction(action)) throwStorageError(error);
      await queue.appendActions([{ ...action, isMemoryOnly: true }]);
    }
    return { action, uploads };
  }

  function appendActions(actionInputs) {
    const actions = actionInputs
      .map(buildActionWithUploads)
      .flatMap(({ action, uploads }) => [action, ...uploads]);
    return queue.appendActions(actions).catch(throwStorageError);
  }

  /** Replaces `action.recordId` with `recordId` in the actions that follow `action`. */
  async function retargetLaterActions(action, recordId) {
    const { actions } = queue.getState();
    for (const laterAction of actions.filter((other) => other.sequence > action.sequence)) {
      const idField = RECORD_ID_FIELDS.find((field) => laterAction[field] === action.recordId);
      if (idField)
        await queue.updateAction(laterAction.id, resetAttemptState({ [idField]: recordId }));
    }
  }

  function buildUploadChanges(action, actionInput) {
    const { actions } = queue.getState();
    const correctedAction = { ...action, ...actionInput };
    const { addedUploads, removedUploads } = diffUploads(actions, action, correctedAction);
    return { addedFieldSets: addedUploads.map(resetAttemptState), removedActions: removedUploads };
  }

  /**
   * Keeps the author, timestamps and `sequence` of `action`, and its uploads unless `actionInput` has
   * `photoPaths`. Resolves with the action's new ID.
   */
  async function replaceAction(action, actionInput) {
    const changes = resetAttemptState({ ...actionInput, draftCreatedAt: action.draftCreatedAt });
    if (getActionType(action.type).isCorrectedByEdit)
      changes.payload = addEarlierBodies(action, changes);
    const uploadChanges = actionInput.photoPaths ? buildUploadChanges(action, actionInput) : {};
    const isReplaced = await queue
      .updateAction(action.id, changes, uploadChanges)
      .catch(throwStorageError);
    if (!isReplaced) {
      throw new UserFacingError('The original was sent meanwhile. Edit the record instead.');
    }
    if (changes.recordId !== action.recordId) await retargetLaterActions(action, changes.recordId);
    return changes.id;
  }

  /** Resolves with false when the type of the rejected `action` has no follow-up for `error`. */
  async function replaceWithFollowUp(action, error) {
    const followUp = getActionType(action.type).getFollowUp?.(action, error?.code);
    return Boolean(followUp) && queue.updateAction(action.id, resetAttemptState(followUp));
  }

  /**
   * Applies to all the unsent work of `action`'s author at its site. Each action keeps its `id`, so
   * that the server does not repeat one that it has committed.
   */
  async function setDelegate(action, delegateId) {
    for (const { id } of selectDelegableActions(queue.getState().actions, action)) {
      await queue.updateAction(id, { delegateId, status: 'pending' }).catch(throwStorageError);
    }
  }

  function removeAction(action) {
    const uploads = selectDependentUploads(queue.getState().actions, action);
    return queue.removeActions([...uploads, action]);
  }

  return {
    appendAction,
    appendActions,
    replaceAction,
    replaceWithFollowUp,
    setDelegate,
    removeAction,
    retargetLaterActions,
  };
}
