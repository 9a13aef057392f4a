import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { capitalizeText } from '../../utils/text';

/**
 * @typedef {object} Deletion
 * @property {string} recordName For example "visit".
 * @property {string} [consequence] Replaces the confirmation's default message.
 * @property {() => Promise<object | void>} onDelete Resolves with the outbox's actionResult, if any.
 */

/**
 * Returns a button handler that asks for confirmation, deletes, and shows the result.
 *
 * @param {Deletion} deletion
 */
export function useDeleteCommand({ recordName, consequence, onDelete }) {
  const { feedback } = useStores();

  const [confirmAndDelete] = useCommand(async () => {
    if (!(await feedback.confirmDeletion(recordName, consequence))) return;
    const actionResult = await onDelete();
    feedback.showSuccessMessage(`${capitalizeText(recordName)} deleted`, actionResult ?? {});
  });

  return confirmAndDelete;
}
