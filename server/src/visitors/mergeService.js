import { pickFields } from '@gatebook/domain/edits';

import { recordAudit } from '../audit/recordAudit.js';
import { logDismissedEntries } from '../watchlist/matchService.js';
import { convertToAlias, moveVisitorRecords } from './mergeQueries.js';
import * as queries from './queries.js';
import { logVisitChanges } from './service.js';

const OPTIONAL_FIELDS = ['phone', 'email', 'company'];

/** Locks in ID order, as a roll call and an import do. The result is in the order of `ids`. */
export async function lockVisitors(db, ids) {
  const visitorsById = new Map();
  for (const id of ids.toSorted()) visitorsById.set(id, await queries.lockVisitor(db, id));
  return ids.map((id) => visitorsById.get(id));
}

/**
 * Gives `visitor` the records of `duplicate`, and those of its values that `visitor` lacks. The
 * caller has locked both.
 */
export async function mergeVisitorRecords(db, user, visitor, duplicate) {
  const addedValues = pickFields(
    duplicate,
    OPTIONAL_FIELDS.filter((name) => !visitor[name])
  );
  const mergedVisitor = { ...visitor, ...addedValues };
  await moveVisitorRecords(db, duplicate.id, visitor.id);
  await convertToAlias(db, duplicate.id, visitor.id);
  await queries.updateVisitorRow(db, mergedVisitor);
  await queries.updateLastUsedAt(db, visitor.id);
  await queries.updateVisitSearchTexts(db, mergedVisitor);
  await logVisitChanges(db, mergedVisitor);
  await logDismissedEntries(db, mergedVisitor);

  const change = { recordType: 'visitor', action: 'merge' };
  const mergedDetails = pickFields(duplicate, ['fullName', ...OPTIONAL_FIELDS]);
  await recordAudit(db, user, {
    ...change,
    oldValues: visitor,
    newValues: { ...addedValues, mergedDetails },
  });
  await recordAudit(db, user, {
    ...change,
    oldValues: duplicate,
    newValues: { mergedInto: pickFields(visitor, ['id', 'fullName']) },
  });
}
