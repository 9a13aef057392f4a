import { isActionVisible, isUploadAction, selectNextAction } from './actionSelectors';
import { getActionType } from './actionTypes';
import { createQueueProcessor } from './queueProcessor';
import { buildUploads, diffUploads, selectDependentUploads } from './uploadActions';
import { selectRecords } from '../caching/cacheStore';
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
 * The one write path of field work, online and offline. An `actionInput` is
 * `{type, recordId, payload, photoPaths?}`, where `photoPaths` come from `photoStore.stagePhoto`.
 * `submitAction` and `correctAction` resolve with `{status: 'sent', record}` or
 * `{status: 'queued'}`, and reject when the server rejects the action within OUTCOME_TIMEOUT_MS.
 *
 * Records and uploads have a processor each, so a slow or failing upload delays only other uploads
 * and the later actions on their records.
 */
export function createOutbox({
  queue,
  cache,
  photoStore,
  session,
  credentials,
  clock,
  createId,
  showWarning,
}) {
  const outcomeListeners = new Map();

  function isVisibleToCurrentUser(action) {
    const { user } = session.getState();
    return Boolean(user) && isActionVisible(action, user);
  }

  function sendRequest(action, requestOptions) {
    const client = credentials.getClient(action.userId);
    return getActionType(action.type).sendAction(client, action, requestOptions);
  }

  async function sendUploadRequest(action, requestOptions) {
    const file = await photoStore.createUploadPart(action.payload.photoPath);
    return sendRequest(action, { ...requestOptions, file });
  }

  async function cacheResult(action, record) {
    // An upsert may answer with the ID of a record that another device created.
    if (record && record.id !== action.recordId) await retargetLaterActions(action, record.id);
    if (!isVisibleToCurrentUser(action)) return;
    const { collection } = getActionType(action.type);
    await cache.saveWriteResult(action.siteId, collection, record?.id ?? action.recordId, record);
  }

  /** An upload's response has no record, so the photo is added to the cached one. */
  async function cacheUploadResult(action) {
    const { collection, applyAction } = getActionType(action.type);
    const record = selectRecords(cache.getState(), action.siteId, collection).get(action.recordId);
    if (record) await cacheResult(action, applyAction(record, action));
  }

  function showActionResult(action, { status, record, error }) {
    if (!isVisibleToCurrentUser(action)) return;
    const { describeAction, describeResult } = getActionType(action.type);
    const resultWarning = record && describeResult?.(record);
    if (resultWarning) showWarning(resultWarning);
    if (status === 'rejected' && !outcomeListeners.has(action.id)) {
      showWarning(`Not sent. ${describeAction(action).title}. ${error.message}`);
    }
  }

  function handleRecordOutcome(action, outcome) {
    showActionResult(action, outcome);
    if (outcome.status === 'queued') {
      outcomeListeners.forEach((listener) => listener(outcome));
      return;
    }
    const listener = outcomeListeners.get(action.id);
    listener?.(outcome);
    // After a rejection, the waiting caller first decides what happens to the action's uploads.
    if (outcome.status === 'sent' || !listener) uploadProcessor.processQueue();
  }

  function handleUploadOutcome(action, outcome) {
    showActionResult(action, outcome);
    if (outcome.status !== 'queued') recordProcessor.processQueue();
  }

  /** An action whose author has no token is paused. */
  function getNextAction({ isUpload }) {
    return selectNextAction(
      queue.getState().actions,
      (action) => isUploadAction(action) === isUpload && credentials.hasToken(action.userId)
    );
  }

  const recordProcessor = createQueueProcessor({
    queue,
    getNextAction: () => getNextAction({ isUpload: false }),
    sendRequest,
    cacheResult,
    onOutcome: handleRecordOutcome,
  });
  const uploadProcessor = createQueueProcessor({
    queue,
    getNextAction: () => getNextAction({ isUpload: true }),
    sendRequest: sendUploadRequest,
    cacheResult: cacheUploadResult,
    onOutcome: handleUploadOutcome,
  });
  const processors = [recordProcessor, uploadProcessor];

  /** Resolves when no more records can be sent now. It does not wait for uploads. */
  function processQueue() {
    uploadProcessor.processQueue();
    return recordProcessor.processQueue();
  }

  function sendAndAwaitOutcome(actionId) {
    recordProcessor.processQueue();
    if (recordProcessor.isInBackoff()) return QUEUED_OUTCOME;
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

  /** A new idempotency key, since the server rejects a known key with another request. */
  function createAttemptState() {
    return { id: createId(), status: 'pending', attempts: 0, lastError: null };
  }

  function addAttemptState(fields) {
    return { ...fields, ...createAttemptState() };
  }

  /** Resolves with the stored actions: that of `actionInput`, and then its uploads. */
  async function storeAction(actionInput) {
    const { user, siteId } = session.getState();
    const author = { userId: user.id, userName: user.displayName };
    const action = addAttemptState({
      siteId,
      ...actionInput,
      ...author,
      createdAt: clock.getTimestamp(),
    });
    const actions = [action, ...buildUploads(action).map(addAttemptState)];
    await queue.appendActions(actions).catch(throwStorageError);
    return actions;
  }

  /** For rapid input without a form. Resolves once it is stored; a rejection marks it rejected. */
  async function enqueueAction(actionInput) {
    await storeAction(actionInput);
    recordProcessor.processQueue();
  }

  async function submitAction(actionInput) {
    const actions = await storeAction(actionInput);
    const outcome = await sendAndAwaitOutcome(actions[0].id);
    if (outcome.status !== 'rejected') return outcome;
    // The form is still open and holds the content and the photos.
    await queue.removeActions(actions);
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

  async function correctUploads(action, actionInput) {
    const { actions } = queue.getState();
    const { addedUploads, removedUploads } = diffUploads(actions, action, {
      ...action,
      ...actionInput,
    });
    await queue.removeActions(removedUploads);
    await queue.appendActions(addedUploads.map(addAttemptState));
  }

  /**
   * Replaces a rejected action, keeping its author and position, and its photos unless `actionInput` has
   * `photoPaths`. It stays if it is rejected again.
   */
  async function correctAction(action, actionInput) {
    const attemptState = createAttemptState();
    if (actionInput.photoPaths) await correctUploads(action, actionInput).catch(throwStorageError);
    const isReplaced = await queue
      .updateAction(action.id, { ...actionInput, ...attemptState })
      .catch(throwStorageError);
    if (!isReplaced)
      throw new UserFacingError('The original was sent meanwhile. Edit the record instead.');
    if (actionInput.recordId !== action.recordId)
      await retargetLaterActions(action, actionInput.recordId);

    const outcome = await sendAndAwaitOutcome(attemptState.id);
    if (outcome.status !== 'rejected') return outcome;
    uploadProcessor.processQueue();
    throw outcome.error;
  }

  async function setActionStatus(action, status) {
    await queue.updateAction(action.id, { status });
    processQueue();
  }

  async function discardAction(action) {
    await queue.removeActions([
      ...selectDependentUploads(queue.getState().actions, action),
      action,
    ]);
    processQueue();
  }

  return {
    processQueue,
    startProcessor: () => processors.forEach((processor) => processor.startProcessor()),
    stopProcessor: () => processors.forEach((processor) => processor.stopProcessor()),
    enqueueAction,
    submitAction,
    correctAction,
    discardAction,
    retryAction: (action) => setActionStatus(action, 'pending'),
    rejectAction: (action) => setActionStatus(action, 'rejected'),
  };
}
