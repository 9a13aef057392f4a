import { ERASED_VISITOR_FIELDS, redactErasedPlate } from '@gatebook/domain/erasure';

import * as visitorsApi from '../../api/visitors';
import { selectRecords } from '../../caching/cacheStore';
import { visitCollection } from '../../caching/visitQueries';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import { formatCount } from '../../utils/text';

function describeErasure({ watchlistEntryCount }) {
  const message =
    'Their name, contacts, company and plates are removed from every record, including the audit log. Visit times and fees remain. This cannot be undone.';
  if (watchlistEntryCount === 0) return message;
  const entries = formatCount(watchlistEntryCount, 'watchlist entry', 'watchlist entries');
  return `${message}\n\nThis also deletes ${entries}, so guards will no longer be warned.`;
}

/** Redacts the visitor's cached visits, which are otherwise refetched only when displayed. */
function redactCachedVisits(cache, { id, siteId, erasedAt }) {
  const visits = [...selectRecords(cache.getState(), siteId, visitCollection).values()];

  function redactVisit(visit) {
    const visitor = { ...visit.visitor, ...ERASED_VISITOR_FIELDS, erasedAt };
    const redactedVisit = redactErasedPlate(visitor, { ...visit, visitor });
    return cache.saveWriteResult(siteId, visitCollection, visit.id, redactedVisit);
  }

  return Promise.all(visits.filter((visit) => visit.visitorId === id).map(redactVisit));
}

/** Returns `eraseVisitor()`, which requests confirmation first. */
export function useVisitorErasure({ id, fullName }, onErased) {
  const { cache, feedback, sync } = useStores();
  const { sendRequest, saveRecord } = useServerWrite();

  return async function eraseVisitor() {
    const preview = await sendRequest((client) => visitorsApi.previewVisitorErasure(client, id));
    const isConfirmed = await feedback.requestConfirmation({
      title: `Erase ${fullName}?`,
      message: describeErasure(preview),
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const erasedVisitor = await saveRecord(visitorCollection, (client) =>
      visitorsApi.eraseVisitor(client, id)
    );
    await redactCachedVisits(cache, erasedVisitor);
    feedback.showMessage('Visitor erased');
    onErased?.();
    await sync.syncWithServer();
  };
}
