import IconButton from './IconButton';
import { useDeleteCommand } from './useDeleteCommand';

/**
 * A header button that runs useDeleteCommand.
 *
 * @param {import('./useDeleteCommand').Deletion} deletion
 */
export default function DeleteButton(deletion) {
  const requestDeletion = useDeleteCommand(deletion);

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete ${deletion.recordName}`}
      onPress={requestDeletion}
    />
  );
}
