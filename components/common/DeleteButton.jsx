import IconButton from './IconButton';
import { useDeleteCommand } from './useDeleteCommand';

/**
 * Deletes a record from its screen's header.
 *
 * @param {import('./useDeleteCommand').Deletion} deletion
 */
export default function DeleteButton(deletion) {
  const confirmAndDelete = useDeleteCommand(deletion);

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete ${deletion.recordName}`}
      onPress={confirmAndDelete}
    />
  );
}
