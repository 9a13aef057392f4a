import { useImportUndo } from './useImportUndo';
import ActionButton from '../common/ActionButton';

export default function UndoImportButton({ importId, onUndone }) {
  const [undoImport, isBusy] = useImportUndo(importId, onUndone);
  return (
    <ActionButton
      label="Undo import"
      icon="arrow-undo-outline"
      variant="secondary"
      isBusy={isBusy}
      onPress={undoImport}
    />
  );
}
