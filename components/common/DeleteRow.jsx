import MenuRow from './MenuRow';
import { useDeleteCommand } from './useDeleteCommand';

/**
 * A MenuRow that runs useDeleteCommand.
 *
 * @param {import('./useDeleteCommand').Deletion} deletion
 */
export default function DeleteRow(deletion) {
  const requestDeletion = useDeleteCommand(deletion);

  return (
    <MenuRow
      title={`Delete ${deletion.recordName}`}
      icon="trash-outline"
      tone="red"
      isCommand
      onPress={requestDeletion}
    />
  );
}
