import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { capitalizeText } from '../../utils/text';

/**
 * @typedef {object} Deletion
 * @property {string} recordName For example "visit".
 * @property {string} [confirmationMessage] Replaces the confirmation's default message.
 * @property {() => Promise<string>} [fetchConfirmationMessage] For a message that needs a request.
 * @property {() => Promise<object | void>} onDelete Resolves with an ActionResult when it uses the
 *   outbox.
 */

/**
 * Returns a press handler that requests confirmation, calls `onDelete` and shows a message.
 *
 * @param {Deletion} deletion
 */
export function useDeleteCommand({
  recordName,
  confirmationMessage,
  fetchConfirmationMessage,
  onDelete,
}) {
  const { feedback } = useStores();

  const [requestDeletion] = useCommand(async () => {
    const message = fetchConfirmationMessage
      ? await fetchConfirmationMessage()
      : confirmationMessage;
    if (!(await feedback.confirmDeletion(recordName, message))) return;
    const actionResult = await onDelete();
    feedback.showSuccessMessage(`${capitalizeText(recordName)} deleted`, actionResult ?? {});
  });

  return requestDeletion;
}
