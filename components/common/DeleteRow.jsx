import MenuRow from './MenuRow';
import { useDeleteCommand } from './useDeleteCommand';

/**
 * The last row of a record's menu.
 *
 * @param {import('./useDeleteCommand').Deletion} deletion
 */
export default function DeleteRow(deletion) {
  const confirmAndDelete = useDeleteCommand(deletion);

  return (
    <MenuRow
      title={`Delete ${deletion.recordName}`}
      icon="trash-outline"
      tone="red"
      isCommand
      onPress={confirmAndDelete}
    />
  );
}
