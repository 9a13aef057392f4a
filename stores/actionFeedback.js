import { isActionVisible } from '../offline/actionSelectors';
import { getActionType } from '../offline/actionTypes';

/** The outbox's `onActionResult`. It shows a response's warning or a rejection in the snackbar. */
export function showActionResult({ session, feedback }, action, result) {
  if (!isActionVisible(action, session.getState().user)) return;
  const { describeAction, getResponseWarning } = getActionType(action.type);

  const responseWarning = result.record && getResponseWarning?.(result.record);
  if (responseWarning) feedback.appendWarning(responseWarning);

  // When `isAwaited` is true, the caller shows the error itself.
  if (result.status === 'rejected' && !result.isAwaited) {
    feedback.showWarning(`Not sent. ${describeAction(action).title}. ${result.error.message}`, {
      rejectedActionId: action.id,
    });
  }
}

/** Dismisses a rejection's warning once its action is corrected, retried or discarded. */
export function dismissOutdatedRejection(feedback, actions) {
  const actionId = feedback.getState().message?.rejectedActionId;
  if (!actionId) return;
  const isRejected = actions.some(({ id, status }) => id === actionId && status === 'rejected');
  if (!isRejected) feedback.dismissMessage();
}
