import { createQueueProcessor } from './queueProcessor';
import { createResultWaiter } from './resultWaiter';
import { isUploadAction, selectNextAction } from '../actionSelectors';

/** The action itself is not rejected then: it waits for its author again. */
function isDelegateRejected({ error }) {
  return error?.code === 'delegation_not_allowed';
}

/**
 * Runs one queue processor for records and one for uploads, so that a slow or failing upload delays
 * only other uploads and the later actions on their records. A record's actions are sent in order
 * across both processors, so the result of one can unblock the other.
 */
export function createDispatcher({
  queue,
  actionSender,
  actionWriter,
  responseHandler,
  onActionResult,
}) {
  const resultWaiter = createResultWaiter();
  const recordProcessor = createQueueProcessor({
    queue,
    getNextAction: () => getNextAction({ isUpload: false }),
    sendRequest: actionSender.sendAction,
    cacheResponse: responseHandler.cacheRecordResponse,
    onResult: handleRecordResult,
  });
  const uploadProcessor = createQueueProcessor({
    queue,
    getNextAction: () => getNextAction({ isUpload: true }),
    sendRequest: actionSender.sendUpload,
    cacheResponse: responseHandler.cacheUploadResponse,
    onResult: handleUploadResult,
  });
  const processors = [recordProcessor, uploadProcessor];

  function getNextAction({ isUpload }) {
    return selectNextAction(
      queue.getState().actions,
      (action) => isUploadAction(action) === isUpload && actionSender.canSendAction(action)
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

  async function handleUploadResult(action, result) {
    if (isDelegateRejected(result)) {
      await actionWriter.setDelegate(action, null);
      return;
    }
    onActionResult(action, { ...result, isAwaited: false });
    if (result.status !== 'queued') recordProcessor.processQueue();
  }

  return {
    processRecords: recordProcessor.processQueue,
    processUploads: uploadProcessor.processQueue,

    /** Resolves when no more records can be sent now. It does not wait for uploads. */
    processQueue() {
      uploadProcessor.processQueue();
      return recordProcessor.processQueue();
    },

    /** Processes the records, and resolves with the ActionResult of the queued `actionId`. */
    async dispatchAction(actionId) {
      recordProcessor.processQueue();
      if (recordProcessor.isInBackoff()) return { status: 'queued' };
      return resultWaiter.waitForResult(actionId);
    },

    startProcessors: () => processors.forEach((processor) => processor.startProcessor()),
    stopProcessors: () => processors.forEach((processor) => processor.stopProcessor()),
  };
}
