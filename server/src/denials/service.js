import { assessDeviceTime } from '@gatebook/domain/time';
import { summarizeWatchlistHits } from '@gatebook/domain/watchlist';
import { randomUUID } from 'node:crypto';

import { flagRecord } from '../review/service.js';
import { lockOrCreateVisitor } from '../visitors/service.js';
import { isVisitOfVisitor } from '../watchlist/matchQueries.js';
import { reconcileHits, saveMatch } from '../watchlist/matchService.js';

export async function recordDenial(db, user, id, denial) {
  const { siteId, plate, hits: reportedHits } = denial;
  const denialTime = assessDeviceTime(denial.occurredAt);
  const occurredAt = denialTime.at;
  const visitor = await lockOrCreateVisitor(db, user, {
    id: randomUUID(),
    ...denial.visitor,
    siteId,
  });
  const identity = { ...denial.visitor, plate };
  const { hits } = await reconcileHits(db, { visitor, identity, occurredAt, reportedHits });
  // The booking may have been deleted while the device was offline.
  const hasBooking = await isVisitOfVisitor(db, denial.visitId, visitor.id);

  await saveMatch(db, user, visitor, {
    id,
    visitId: hasBooking ? denial.visitId : null,
    occurredAt,
    outcome: 'turned_away',
    kind: 'arrival',
    isFlagged: false,
    ...summarizeWatchlistHits(hits, identity),
  });
  await flagRecord(db, user, 'watchlist_match', id, denialTime);
}
