import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { lockVisitors, mergeVisitorRecords } from '../visitors/mergeService.js';
import { getVisitor } from '../visitors/service.js';
import { removeVisitorFlag } from '../visits/duplicateQueries.js';
import { mergeOnSiteWalkIns } from '../visits/duplicateService.js';
import { screenEditedVisit } from '../watchlist/rescreening.js';

/** A second merge of the same two visitors changes nothing. */
export async function mergeVisitors(db, user, id, { duplicateId }) {
  const { siteId } = await getVisitor(db, user, id);
  if (duplicateId === id) {
    throw new ApiError('invalid_input', {
      field: 'duplicateId',
      message: 'Choose another visitor',
    });
  }
  const [visitor, duplicate] = await lockVisitors(db, [id, duplicateId]);
  requireSiteRecord(user, visitor);
  if (duplicate?.siteId !== siteId) throw new ApiError('not_found', { field: 'duplicateId' });
  if (duplicate.id === visitor.id) return;
  if (visitor.erasedAt || duplicate.erasedAt) throw new ApiError('visitor_erased');

  await mergeVisitorRecords(db, user, visitor, duplicate);
  await removeVisitorFlag(db, visitor.id, 'possible_duplicate');
  await mergeOnSiteWalkIns(db, user, visitor.id);
  await screenEditedVisit(db, user, { visitor });
}
