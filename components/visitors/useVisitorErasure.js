import * as visitorsApi from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import { formatCount } from '../../utils/text';

function describeErasure({ watchlistEntryCount }) {
  const message =
    'Their name, contacts, company and plates are removed from every record, including the audit log. Any multi-day pass is deleted. Visit times and fees remain. This cannot be undone.';
  if (watchlistEntryCount === 0) return message;
  const entries = formatCount(watchlistEntryCount, 'watchlist entry', 'watchlist entries');
  return `${message}\n\nThis also deletes ${entries}, so guards will no longer be warned.`;
}

/** Returns `eraseVisitor()`, which requests confirmation first. */
export function useVisitorErasure({ id, fullName }, onErased) {
  const { feedback } = useStores();
  const { sendReadRequest, saveRecord } = useServerWrite();

  return async function eraseVisitor() {
    const preview = await sendReadRequest((client) =>
      visitorsApi.previewVisitorErasure(client, id)
    );
    const isConfirmed = await feedback.requestConfirmation({
      title: `Erase ${fullName}?`,
      message: describeErasure(preview),
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await saveRecord(visitorCollection, (client) => visitorsApi.eraseVisitor(client, id));
    feedback.showMessage('Visitor erased');
    onErased?.();
  };
}
