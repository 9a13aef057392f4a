import { recordAudit } from '../audit/recordAudit.js';
import { logSiteWideChange, logUserChange } from '../changeLog/writeTransaction.js';
import { redactAuditRows } from './auditRows.js';
import { createMentionFinder } from './mentionFinder.js';
import * as queries from './mentionQueries.js';

const EXCERPT_MARGIN_LENGTH = 60;

/** The fields of an audit row that hold a column of FREE_TEXTS, or the reason for its change. */
const AUDITED_TEXT_FIELDS = new Set([
  'changeReason',
  'closingNote',
  'commentText',
  'description',
  'gateNote',
  'locationText',
  'notes',
  'summary',
  'text',
]);

function listAuditedTexts(values) {
  return Object.entries(values).flatMap(([field, value]) => {
    if (typeof value === 'string') return AUDITED_TEXT_FIELDS.has(field) ? [value] : [];
    return value ? listAuditedTexts(value) : [];
  });
}

function buildExcerpt(text, { start, end }) {
  const startIndex = Math.max(start - EXCERPT_MARGIN_LENGTH, 0);
  const endIndex = end + EXCERPT_MARGIN_LENGTH;
  const excerpt = text.slice(startIndex, endIndex).replace(/\s+/g, ' ').toWellFormed();
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`;
}

/** Returns the site's `texts` and `auditRows` that have a mention. */
async function searchSite(db, { terms, findMentions }, filter) {
  if (terms.length === 0 || filter.recordIds?.length === 0) return { texts: [], auditRows: [] };
  const hasMention = (text) => findMentions(text).length > 0;
  const texts = await queries.selectCandidateTexts(db, { ...filter, terms });
  const auditRows = await queries.selectCandidateAuditRows(db, { ...filter, terms });
  return {
    texts: texts.filter(({ text }) => hasMention(text)),
    auditRows: auditRows.filter((row) => listAuditedTexts(row).some(hasMention)),
  };
}

/** A record's excerpts start with those of its current text. */
function groupByRecord({ findMentions }, { texts, auditRows }) {
  const auditedTexts = auditRows.flatMap((row) =>
    listAuditedTexts(row).map((text) => ({ ...row, writtenAt: row.receivedAt, text }))
  );
  const recordsById = new Map();
  for (const { recordId: id, recordType, siteId, writtenAt, text } of [...texts, ...auditedTexts]) {
    for (const mention of findMentions(text)) {
      if (!recordsById.has(id)) {
        recordsById.set(id, { id, recordType, siteId, writtenAt, isPartial: true, excerpts: [] });
      }
      const record = recordsById.get(id);
      const excerpt = buildExcerpt(text, mention);
      record.isPartial &&= mention.isPartial;
      if (!record.excerpts.includes(excerpt)) record.excerpts.push(excerpt);
    }
  }
  return [...recordsById.values()];
}

/**
 * Lists the records at the user's sites whose text mentions one of `identities`, or once did. Those
 * with only a partial mention are last. `recordIds` is an optional filter.
 */
export async function listMentions(db, user, identities, recordIds) {
  const finder = createMentionFinder(identities);
  const recordLists = [];
  for (const siteId of user.siteIds) {
    recordLists.push(groupByRecord(finder, await searchSite(db, finder, { siteId, recordIds })));
  }
  return recordLists
    .flat()
    .sort(
      (first, second) => first.isPartial - second.isPartial || second.writtenAt - first.writtenAt
    );
}

/** Replaces the mentions of `identities` in the records `recordIds` and in their audit rows. */
export async function redactMentions(db, user, identities, recordIds) {
  const finder = createMentionFinder(identities);
  const redactField = (field, text) =>
    AUDITED_TEXT_FIELDS.has(field) ? finder.redactText(text) : text;

  for (const siteId of user.siteIds.toSorted()) {
    const result = await searchSite(db, finder, { siteId, recordIds });
    const records = groupByRecord(finder, result);
    if (records.length === 0) continue;

    for (const text of result.texts) await queries.rewriteText(db, text, finder.redactText);
    // An edit can have added an audit row while `rewriteText` waited for its lock.
    const { auditRows } = await searchSite(db, finder, { siteId, recordIds });
    await redactAuditRows(db, auditRows, redactField);
    for (const { id, recordType } of records) {
      await recordAudit(db, user, { recordType, action: 'redact', newValues: { id, siteId } });
    }
    // Daily reports are not in the feed. A snapshot evicts them from their readers' devices.
    logSiteWideChange(db, siteId);
    const redactedIds = records.map(({ id }) => id);
    for (const id of await queries.selectReportAuthorIds(db, redactedIds)) logUserChange(db, id);
  }
}
