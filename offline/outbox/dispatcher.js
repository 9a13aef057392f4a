import { createAuthorPauses } from './authorPauses';
import { createQueueProcessor } from './queueProcessor';
import { createResultWaiter } from './resultWaiter';
import { isUploadAction, isUrgentAction, selectNextAction } from '../actionSelectors';
import { getActionType } from '../actionTypes';

const MAX_URGENT_BACKOFF_MS = 3000;

function isRecordAction(action) {
  return !isUploadAction(action) && !isUrgentAction(action);
}

function isUrgentCreate(action) {
  return isUrgentAction(action) && Boolean(getActionType(action.type).createsRecord);
}

/** The action itself is not rejected then: it waits for its author again. */
function isDelegateRejected({ error }) {
  return error?.code === 'delegation_not_allowed';
}

/**
 * Runs one queue processor for records and one for uploads, so that a slow or failing upload delays
 * only other uploads and the later actions on their records. A record's actions are sent in order
 * across both processors, so the result of one can unblock the other. A third processor sends urgent
 * actions, which therefore wait for no backlog and no backoff of the others.
 */
export function createDispatcher({
  queue,
  actionSender,
  actionWriter,
  responseHandler,
  onActionResult,
}) {
  const resultWaiter = createResultWaiter();
  const { pauseAuthor, isActionPaused, clearPauses } = createAuthorPauses({
    onResume: processQueue,
  });
  const recordProcessor = createQueueProcessor({
    queue,
    getNextAction: () => getNextAction(isRecordAction),
    sendRequest: actionSender.sendAction,
    cacheResponse: responseHandler.cacheRecordResponse,
    onResult: handleRecordResult,
    onWriteLimit: pauseAuthor,
  });
  const uploadProcessor = createQueueProcessor({
    queue,
    getNextAction: () => getNextAction(isUploadAction),
    sendRequest: actionSender.sendUpload,
    cacheResponse: responseHandler.cacheUploadResponse,
    onResult: handleUnawaitedResult,
    onWriteLimit: pauseAuthor,
  });
  const urgentProcessor = createQueueProcessor({
    queue,
    // An SOS also precedes the responses to other alerts.
    getNextAction: () => getNextAction(isUrgentCreate) ?? getNextAction(isUrgentAction),
    sendRequest: actionSender.sendAction,
    cacheResponse: responseHandler.cacheRecordResponse,
    onResult: handleUnawaitedResult,
    maxBackoffMs: MAX_URGENT_BACKOFF_MS,
  });
  const processors = [urgentProcessor, recordProcessor, uploadProcessor];

  function getNextAction(isOwnAction) {
    return selectNextAction(
      queue.getState().actions,
      (action) =>
        isOwnAction(action) && actionSender.canSendAction(action) && !isActionPaused(action)
    );
  }

  async function handleRecordResult(action, result) {
    if (isDelegateRejected(result)) {
      await actionWriter.setDelegate(action, null);
      return;
    }
    const isAwaited = resultWaiter.hasWaiter(action.id);
    const needsFollowUp = result.status === 'rejected' && !isAwaited;
    if (needsFollowUp && (await actionWriter.replaceWithFollowUp(action, result.error))) return;

    onActionResult(action, { ...result, isAwaited });
    if (result.status === 'queued') {
      // The failure of `action` also delays the other actions, so no caller keeps waiting.
      resultWaiter.resolveAllWaiters(result);
      return;
    }
    resultWaiter.resolveWaiter(action.id, result);
    // The caller that awaits a rejected action may still remove its uploads from the queue.
    if (result.status === 'sent' || !isAwaited) uploadProcessor.processQueue();
  }

  async function handleUnawaitedResult(action, result) {
    if (isDelegateRejected(result)) {
      await actionWriter.setDelegate(action, null);
      return;
    }
    onActionResult(action, { ...result, isAwaited: false });
    if (result.status !== 'queued') recordProcessor.processQueue();
  }

  /** Resolves when no more records can be sent now. It does not wait for uploads. */
  async function processQueue() {
    const urgentRun = urgentProcessor.processQueue();
    uploadProcessor.processQueue();
    await Promise.all([urgentRun, recordProcessor.processQueue()]);
  }

  return {
    processRecords: recordProcessor.processQueue,
    processUploads: uploadProcessor.processQueue,
    processUrgentActions: urgentProcessor.processQueue,
    processQueue,

    /** Processes the records, and resolves with the ActionResult of the queued `actionId`. */
    async dispatchAction(actionId) {
      recordProcessor.processQueue();
      const action = queue.getState().actions.find(({ id }) => id === actionId);
      const isPaused = action && isActionPaused(action);
      if (isPaused || recordProcessor.isInBackoff()) return { status: 'queued' };
      return resultWaiter.waitForResult(actionId);
    },

    startProcessors: () => processors.forEach((processor) => processor.startProcessor()),
    stopProcessors() {
      processors.forEach((processor) => processor.stopProcessor());
      clearPauses();
    },
  };
}
