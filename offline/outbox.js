import { isActionVisible, selectNextAction } from './actionSelectors';
import { getActionType } from './actionTypes';
import { createQueueProcessor } from './queueProcessor';
import { UserFacingError } from '../utils/errors';

const OUTCOME_TIMEOUT_MS = 2000;
const QUEUED_OUTCOME = { status: 'queued' };

function throwStorageError(cause) {
  throw new UserFacingError(
    'Not saved: this device could not store it. Free some space and try again.',
    { cause }
  );
}

/**
 * The one write path of field work, online and offline. A "draft" is `{type, recordId, payload}`.
 * `submitAction` and `correctAction` resolve with `{status: 'sent', record}` or
 * `{status: 'queued'}`, and reject when the server refuses the action within OUTCOME_TIMEOUT_MS.
 */
export function createOutbox({ queue, cache, session, credentials, clock, createId, showWarning }) {
  const outcomeListeners = new Map();

  async function cacheResult(action, record) {
    const { user } = session.getState();
    if (!user || !isActionVisible(action, user)) return;
    const { collection } = getActionType(action.type);
    await cache.saveWriteResult(action.siteId, collection, record?.id ?? action.recordId, record);
  }

  function announceOutcome(action, { status, record, error }) {
    const { user } = session.getState();
    if (!user || !isActionVisible(action, user)) return;
    const { describeAction, describeResult } = getActionType(action.type);
    const resultWarning = record && describeResult?.(record);
    if (resultWarning) showWarning(resultWarning);
    if (status === 'rejected' && !outcomeListeners.has(action.id)) {
      showWarning(`Not sent. ${describeAction(action).title}. ${error.message}`);
    }
  }

  function handleOutcome(action, outcome) {
    announceOutcome(action, outcome);
    if (outcome.status === 'queued') outcomeListeners.forEach((listener) => listener(outcome));
    else outcomeListeners.get(action.id)?.(outcome);
  }

  const processor = createQueueProcessor({
    queue,
    getNextAction: () => selectNextAction(queue.getState().actions, credentials.hasToken),
    getClient: credentials.getClient,
    cacheResult,
    onOutcome: handleOutcome,
  });

  function sendAndAwaitOutcome(actionId) {
    processor.processQueue();
    if (processor.isInBackoff()) return QUEUED_OUTCOME;
    return new Promise((resolve) => {
      const timer = setTimeout(() => settleOutcome(QUEUED_OUTCOME), OUTCOME_TIMEOUT_MS);
      function settleOutcome(outcome) {
        clearTimeout(timer);
        outcomeListeners.delete(actionId);
        resolve(outcome);
      }
      outcomeListeners.set(actionId, settleOutcome);
    });
  }

  /** A new idempotency key, since the server refuses a known key with another request. */
  function createAttemptState() {
    return { id: createId(), status: 'pending', attempts: 0, lastError: null };
  }

  async function submitAction(draft) {
    getActionType(draft.type);
    const { user, siteId } = session.getState();
    const author = { userId: user.id, userName: user.displayName };
    const action = {
      siteId,
      ...draft,
      ...author,
      ...createAttemptState(),
      createdAt: clock.getTimestamp(),
    };
    await queue.appendAction(action).catch(throwStorageError);

    const outcome = await sendAndAwaitOutcome(action.id);
    if (outcome.status !== 'rejected') return outcome;
    // The form is still open and holds the content.
    await queue.removeAction(action.id);
    throw outcome.error;
  }

  /** Moves the actions that follow `action` on its record to `recordId`. */
  async function retargetLaterActions(action, recordId) {
    const laterActions = queue
      .getState()
      .actions.filter(
        (other) => other.recordId === action.recordId && other.sequence > action.sequence
      );
    for (const laterAction of laterActions) {
      await queue.updateAction(laterAction.id, { ...createAttemptState(), recordId });
    }
  }

  /** Replaces a rejected action, keeping its author and position. It stays if it is refused again. */
  async function correctAction(action, draft) {
    const attemptState = createAttemptState();
    const isReplaced = await queue
      .updateAction(action.id, { ...draft, ...attemptState })
      .catch(throwStorageError);
    if (!isReplaced)
      throw new UserFacingError('The original was sent meanwhile. Edit the record instead.');
    if (draft.recordId !== action.recordId) await retargetLaterActions(action, draft.recordId);

    const outcome = await sendAndAwaitOutcome(attemptState.id);
    if (outcome.status === 'rejected') throw outcome.error;
    return outcome;
  }

  async function setActionStatus(action, status) {
    await queue.updateAction(action.id, { status });
    processor.processQueue();
  }

  async function discardAction(action) {
    await queue.removeAction(action.id);
    processor.processQueue();
  }

  return {
    ...processor,
    submitAction,
    correctAction,
    discardAction,
    retryAction: (action) => setActionStatus(action, 'pending'),
    rejectAction: (action) => setActionStatus(action, 'rejected'),
  };
}
