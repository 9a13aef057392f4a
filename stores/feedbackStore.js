import { createStore } from 'zustand/vanilla';

const MAX_SHOWN_WARNING_COUNT = 3;

/** The app-wide snackbar and confirmation dialog. */
export function createFeedbackStore() {
  const store = createStore(() => ({ message: null, confirmation: null }));

  /** Sets `message` to `text`, unless the current message has `isWarning`. */
  function showMessage(text) {
    if (!store.getState().message?.isWarning) store.setState({ message: { text } });
  }

  /** Shows `text`, with a suffix when `actionResult.status` is `queued`. */
  function showSuccessMessage(text, actionResult) {
    showMessage(actionResult.status === 'queued' ? `${text} · waiting to send` : text);
  }

  /** @param {string} [options.rejectedActionId] The queued action that the warning describes. */
  function showWarning(text, { rejectedActionId } = {}) {
    store.setState({ message: { text, isWarning: true, rejectedActionId } });
  }

  /** Shows `text` below the appended warnings that are still open, such as those of one group. */
  function appendWarning(text) {
    const warnings = [...new Set([...(store.getState().message?.warnings ?? []), text])];
    const lines = warnings.slice(-MAX_SHOWN_WARNING_COUNT);
    const hiddenCount = warnings.length - lines.length;
    if (hiddenCount > 0) lines.push(`And ${hiddenCount} more`);
    store.setState({ message: { text: lines.join('\n'), isWarning: true, warnings } });
  }

  function dismissMessage() {
    store.setState({ message: null });
  }

  function answerConfirmation(answer) {
    store.getState().confirmation?.resolve(answer);
    store.setState({ confirmation: null });
  }

  /**
   * @param {{title: string, highlight?: string, message?: string, confirmLabel: string,
   *   cancelLabel?: string, isDestructive?: boolean, hasInputDelay?: boolean}} options With
   *   `hasInputDelay`, the second press of a double tap cannot confirm.
   * @param {{label: string, value: unknown}[]} [options.choices] Replace the confirm button.
   * @param {React.ComponentType} [options.Dialog] Replaces the dialog. See ConfirmDialog.
   * @returns {Promise<unknown>} False on cancel, and otherwise true or the chosen `value`.
   */
  function requestConfirmation(options) {
    answerConfirmation(false);
    return new Promise((resolve) => store.setState({ confirmation: { ...options, resolve } }));
  }

  function confirmDeletion(recordName, message = 'This cannot be undone.') {
    return requestConfirmation({
      title: `Delete this ${recordName}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  /** Removes the message, and resolves a pending confirmation as cancelled. */
  function clearFeedback() {
    dismissMessage();
    answerConfirmation(false);
  }

  return {
    ...store,
    clearFeedback,
    showMessage,
    showSuccessMessage,
    showWarning,
    appendWarning,
    dismissMessage,
    answerConfirmation,
    requestConfirmation,
    confirmDeletion,
  };
}
