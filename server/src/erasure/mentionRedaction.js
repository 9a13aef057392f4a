import { buildVisitSearchText } from '@gatebook/domain/search';
import { isOpenVisit } from '@gatebook/domain/visits';

import { recordAudits } from '../audit/recordAudit.js';
import { logSiteWideChange, logUserChange } from '../changeLog/writeTransaction.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { selectVisitsByIds } from '../visits/queries.js';
import { redactAuditRows } from './auditRows.js';
import { replaceMentions } from './mentionFinder.js';
import * as queries from './mentionQueries.js';
import { searchSelectedMentions } from './mentions.js';
import { selectRecordAuditRows } from './queries.js';
import { AUDITED_TEXT_FIELDS, TEXT_SOURCES } from './textSources.js';

/** Returns `({recordId, field, text}) => string`, which replaces only the kinds in `mentions`. */
function createMentionRedactor({ mentions, findRowMentions }) {
  const selectedKeys = new Set(mentions.map(({ id, isPossible }) => `${id}/${isPossible}`));
  return (row) => {
    const isSelected = ({ isPossible }) => selectedKeys.has(`${row.recordId}/${isPossible}`);
    return replaceMentions(row.text, findRowMentions(row).filter(isSelected));
  };
}

async function redactRecords(db, records, redactText) {
  const filterRecords = (type) => records.filter(({ recordType }) => recordType === type);
  for (const source of TEXT_SOURCES) {
    const ids = filterRecords(source.recordType).map(({ id }) => id);
    if (ids.length > 0) await queries.rewriteTexts(db, source, ids, redactText);
  }
  for (const entry of filterRecords('watchlist_entry')) {
    await queries.rewriteCopiedReasons(db, entry, redactText);
  }
}

/** Redacts the site's other copies of the texts of `recordIds`. */
async function redactSiteCopies(db, siteId, recordIds, redactText) {
  const auditRows = await selectRecordAuditRows(db, siteId, recordIds);
  await redactAuditRows(db, auditRows, (field, text, { recordId }) =>
    AUDITED_TEXT_FIELDS.includes(field) ? redactText({ recordId, field, text }) : text
  );
  // The search text of an open visit has its host's name.
  for (const visit of (await selectVisitsByIds(db, siteId, recordIds)).filter(isOpenVisit)) {
    await queries.updateVisitSearchText(db, visit.id, buildVisitSearchText(visit));
  }
  // Not every record is in the feed. A snapshot evicts the others from the site's devices.
  logSiteWideChange(db, siteId);
}

/** Redacts the selected mentions of `subject`. Returns `{id, siteId, recordType}` for each record. */
export async function redactMentions(db, user, subject, selection) {
  const search = await searchSelectedMentions(db, user, subject, selection);
  if (search.mentions.length === 0) return [];
  const redactText = createMentionRedactor(search);
  const records = [...new Map(search.mentions.map((mention) => [mention.id, mention])).values()];
  const recordIds = records.map(({ id }) => id);

  await redactRecords(db, records, redactText);
  for (const siteId of new Set(records.map((record) => record.siteId))) {
    await redactSiteCopies(db, siteId, recordIds, redactText);
  }
  const visitIds = await queries.selectRequestedVisitIds(db, recordIds);
  await clearRequestHashes(db, [...recordIds, ...visitIds]);
  for (const id of await queries.selectReportAuthorIds(db, recordIds)) logUserChange(db, id);

  const changes = records.map(({ id, siteId, recordType }) => ({
    recordType,
    action: 'redact',
    newValues: { id, siteId },
  }));
  await recordAudits(db, user, changes);
  return records;
}
