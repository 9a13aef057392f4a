import { buildPage } from '../http/pagination.js';
import * as queries from './lateTextQueries.js';
import { selectRecordAuditRows } from './queries.js';
import { queueHeadersSchema } from './schemas.js';
import { listTexts, TEXT_FIELDS, TEXT_SOURCES } from './textSources.js';

// A late text is one that a device queued before an erasure and sent after it. The server has no
// trace of the erased name to compare it with, so an admin reads it.

// A write with a shorter delay came from a device that was online.
const MIN_DELAY_MS = 10_000;

// A late walk-in can register the erased person as a new visitor.
const LISTED_RECORD_TYPES = ['visitor', ...TEXT_SOURCES.map(({ recordType }) => recordType)];

/** Runs last in its transaction, like `saveErasureTime`, so the erasure's lock causes no deadlock. */
async function flagLateTexts(db, user, recordId, { headers, query, body }) {
  const queuedAt = headers['queued-at'] ?? body?.createdAt ?? body?.submittedAt;
  if (!queuedAt || Date.now() - queuedAt < MIN_DELAY_MS) return;
  if (listTexts(body ?? query, TEXT_FIELDS).length === 0) return;

  const records = (await queries.selectWrittenRecords(db, user, recordId)).filter(
    ({ recordType }) => LISTED_RECORD_TYPES.includes(recordType)
  );
  const siteIds = records.map(({ siteId }) => siteId);
  for (const { siteId, isReviewed } of await queries.lockLaterErasures(db, siteIds, queuedAt)) {
    if (isReviewed) {
      await queries.deleteLateTexts(db, siteId);
      await queries.flagErasure(db, siteId);
    }
    for (const record of records.filter((other) => other.siteId === siteId)) {
      await queries.insertLateText(db, record, queuedAt);
    }
  }
}

/** Adds the `Queued-At` header and `flagLateTexts` to `route`, if devices queue its writes. */
export function addLateTextCheck(route) {
  if (!route.isFieldWork) return route;
  return {
    ...route,
    headers: queueHeadersSchema.extend({ ...route.headers?.shape }),
    afterWrite: flagLateTexts,
  };
}

/** The records since the site's last review. Their texts are read now, so they follow a redaction. */
export async function listLateTexts(db, query) {
  const records = await queries.selectLateTexts(db, query);
  const recordIds = records.map(({ id }) => id);
  const rows = [
    ...(await queries.selectRecordTexts(db, query.siteId, recordIds)),
    ...(await selectRecordAuditRows(db, query.siteId, recordIds)),
  ];
  const items = records.map((record) => {
    const recordRows = rows.filter(({ recordId }) => recordId === record.id);
    const texts = listTexts(recordRows, TEXT_FIELDS).map(({ text }) => text);
    return { ...record, texts: [...new Set(texts)] };
  });
  return buildPage(items, query.limit, ({ queuedAt, id }) => ({ timestamp: queuedAt, id }));
}
