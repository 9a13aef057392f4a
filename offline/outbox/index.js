import { createActionSender } from './actionSender';
import { createActionWriter } from './actionWriter';
import { createDispatcher } from './dispatcher';
import { createResponseHandler } from './responseHandler';
import { isUrgentAction } from '../actionSelectors';

/**
 * What a `build…Action` function returns. The outbox adds the author, site and time.
 *
 * @typedef {object} ActionInput
 * @property {string} type A key of the table in actionTypes.js.
 * @property {string} recordId
 * @property {string} [parentRecordId] The record that it belongs to, whose ID can still change.
 * @property {object} payload
 * @property {string[]} [photoPaths] Results of `photoStore.stagePhoto`.
 * @property {string} [draftCreatedAt] The `createdAt` of the form draft that it submits.
 * @property {{id: string, displayName: string}} [author] The default is the active user.
 */

/**
 * The one write path of field work, online and offline. `submitAction` and `correctAction` resolve
 * with a `sent` or `queued` ActionResult, and throw the error of a `rejected` one.
 *
 * @param {(action, result: object) => void} options.onActionResult Called after each attempt with
 *   its ActionResult and `isAwaited`, which is true when one of those two methods receives it too.
 */
export function createOutbox({
  queue,
  acknowledged,
  alerts,
  cache,
  photoStore,
  session,
  credentials,
  clock,
  createId,
  onActionResult,
}) {
  const actionWriter = createActionWriter({ queue, session, clock, createId });
  const actionSender = createActionSender({ credentials, photoStore, clock });
  const responseHandler = createResponseHandler({
    cache,
    acknowledged,
    alerts,
    session,
    actionWriter,
  });
  const dispatcher = createDispatcher({
    queue,
    actionSender,
    actionWriter,
    responseHandler,
    onActionResult,
  });

  /** For input without a form, such as a scan. Resolves once `actionInput` is stored. */
  async function enqueueAction(actionInput) {
    await actionWriter.appendAction(actionInput);
    if (isUrgentAction(actionInput)) dispatcher.processUrgentActions();
    else dispatcher.processRecords();
  }

  /** Stores all of `actionInputs` or none, so screens render once. None of them may be urgent. */
  async function enqueueActions(actionInputs) {
    if (actionInputs.length === 0) return;
    await actionWriter.appendActions(actionInputs);
    dispatcher.processRecords();
  }

  /** A rejected action stays in the queue when `isFormOpen` returns false by then. */
  async function submitAction(actionInput, { isFormOpen = () => true } = {}) {
    const { action, uploads } = await actionWriter.appendAction(actionInput);
    const result = await dispatcher.dispatchAction(action.id);
    if (result.status !== 'rejected') return result;
    if (!isFormOpen()) {
      await queueFollowUps();
      dispatcher.processQueue();
      return { status: 'queued' };
    }
    // The calling form still holds the values and the staged photos, so nothing is lost.
    await queue.removeActions([action, ...uploads]);
    throw result.error;
  }

  /** Replaces the rejected `action` with `actionInput`. It stays queued if it is rejected again. */
  async function correctAction(action, actionInput) {
    const newActionId = await actionWriter.replaceAction(action, actionInput);
    const result = await dispatcher.dispatchAction(newActionId);
    if (result.status !== 'rejected') return result;
    const rejectedAction = queue.getState().actions.find(({ id }) => id === newActionId);
    // The form cannot correct an error that has a follow-up.
    if (await actionWriter.replaceWithFollowUp(rejectedAction, result.error)) {
      dispatcher.processRecords();
      return { status: 'queued' };
    }
    dispatcher.processUploads();
    throw result.error;
  }

  /** Call it at launch: an earlier release, or a killed form, can leave such rejections. */
  async function queueFollowUps() {
    for (const action of queue.getState().actions) {
      if (action.status === 'rejected')
        await actionWriter.replaceWithFollowUp(action, action.lastError);
    }
  }

  async function discardAction(action) {
    await actionWriter.removeAction(action);
    dispatcher.processQueue();
  }

  /** The signed-in supervisor sends the work of `action`'s author, who has lost access to its site. */
  async function sendAsDelegate(action) {
    await actionWriter.setDelegate(action, session.getState().user.id);
    dispatcher.processQueue();
  }

  async function setActionStatus(action, status) {
    await queue.updateAction(action.id, { status });
    dispatcher.processQueue();
  }

  return {
    processQueue: dispatcher.processQueue,
    startProcessors: dispatcher.startProcessors,
    stopProcessors: dispatcher.stopProcessors,
    enqueueAction,
    enqueueActions,
    submitAction,
    correctAction,
    queueFollowUps,
    discardAction,
    sendAsDelegate,
    subscribeToRecordId: responseHandler.subscribeToRecordId,
    canSendAction: actionSender.canSendAction,
    retryAction: (action) => setActionStatus(action, 'pending'),
    rejectAction: (action) => setActionStatus(action, 'rejected'),
  };
}
