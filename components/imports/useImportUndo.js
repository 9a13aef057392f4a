import { undoBookingImport } from '../../api/imports';
import { bookingImportCollection } from '../../caching/bookingImportQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { formatCount, joinParts } from '../../utils/text';

/** @param {import('../../api/schema').BookingImport} bookingImport One that has been undone. */
export function describeUndo({ bookingCount, removedCount }) {
  return joinParts(
    `${formatCount(removedCount, 'booking')} removed`,
    bookingCount > removedCount && `${bookingCount - removedCount} already used or changed`
  );
}

/** Returns the result of useCommand for a handler that confirms and undoes the import. */
export function useImportUndo(importId, onUndone) {
  const { feedback, sync } = useStores();
  const { saveRecord } = useServerWrite();

  return useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Undo this import?',
      message: 'Its bookings are removed, except those that someone has checked in or changed.',
      confirmLabel: 'Remove bookings',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const bookingImport = await saveRecord(bookingImportCollection, (client) =>
      undoBookingImport(client, importId)
    );
    sync.syncWithServer();
    feedback.showMessage(describeUndo(bookingImport));
    onUndone?.();
  });
}
