import { recordAudits } from '../audit/recordAudit.js';
import { logSiteWideChange, logUserChange } from '../changeLog/writeTransaction.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { redactAuditRows } from './auditRows.js';
import { createMentionFinder, replaceMentions } from './mentionFinder.js';
import * as queries from './mentionQueries.js';
import { AUDITED_TEXT_FIELDS } from './mentions.js';
import { selectRecordAuditRows } from './queries.js';

/** Returns `(recordId, text) => string`, which replaces only the kinds of mention in `mentions`. */
function createMentionRedactor(histories, mentions) {
  const { findMentions } = createMentionFinder(histories.flatMap((history) => history.identities));
  const selectedKeys = new Set(mentions.map(({ id, isPossible }) => `${id}/${isPossible}`));
  return (recordId, text) => {
    const isSelected = ({ isPossible }) => selectedKeys.has(`${recordId}/${isPossible}`);
    return replaceMentions(text, findMentions(text).filter(isSelected));
  };
}

/** Redacts `mentions`, which are items of `listMentions`, in their records and audit rows. */
export async function redactMentions(db, user, histories, mentions) {
  if (mentions.length === 0) return;
  const redactText = createMentionRedactor(histories, mentions);
  const records = [...new Map(mentions.map((mention) => [mention.id, mention])).values()];
  const recordIds = records.map(({ id }) => id);
  const filterRecords = (type) => records.filter(({ recordType }) => recordType === type);

  for (const table of queries.FREE_TEXT_TABLES) {
    const ids = filterRecords(table.recordType).map(({ id }) => id);
    if (ids.length > 0) await queries.rewriteTexts(db, table, ids, redactText);
  }
  for (const entry of filterRecords('watchlist_entry')) {
    await queries.rewriteCopiedReasons(db, entry, redactText);
  }
  for (const siteId of new Set(records.map((record) => record.siteId))) {
    const auditRows = await selectRecordAuditRows(db, siteId, recordIds);
    await redactAuditRows(db, auditRows, (field, text, { recordId }) =>
      AUDITED_TEXT_FIELDS.has(field) ? redactText(recordId, text) : text
    );
    // Not every record is in the feed. A snapshot evicts the others from the site's devices.
    logSiteWideChange(db, siteId);
  }
  const visitIds = await queries.selectAdmittedVisitIds(db, recordIds);
  await clearRequestHashes(db, [...recordIds, ...visitIds]);
  for (const id of await queries.selectReportAuthorIds(db, recordIds)) logUserChange(db, id);

  const changes = records.map(({ id, siteId, recordType }) => ({
    recordType,
    action: 'redact',
    newValues: { id, siteId },
  }));
  await recordAudits(db, user, changes);
}
