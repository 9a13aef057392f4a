import { createMentionFinder } from './mentionFinder.js';
import { selectCandidateAuditRows, selectCandidateTexts } from './mentionQueries.js';

const EXCERPT_MARGIN_LENGTH = 60;

/** The fields of an audit row that hold a column of FREE_TEXT_TABLES, or the reason for a change. */
export const AUDITED_TEXT_FIELDS = new Set([
  'admissionReason',
  'changeReason',
  'closingNote',
  'commentText',
  'correctionReason',
  'description',
  'gateNote',
  'locationText',
  'notes',
  'overrideReason',
  'reason',
  'summary',
  'text',
]);

function listAuditedTexts(values) {
  return Object.entries(values).flatMap(([field, value]) => {
    if (typeof value === 'string') return AUDITED_TEXT_FIELDS.has(field) ? [value] : [];
    return value ? listAuditedTexts(value) : [];
  });
}

/** The mention is in square brackets. */
function buildExcerpt(text, { start, end }) {
  const startIndex = Math.max(start - EXCERPT_MARGIN_LENGTH, 0);
  const endIndex = end + EXCERPT_MARGIN_LENGTH;
  const prefix = (startIndex > 0 ? '…' : '') + text.slice(startIndex, start);
  const suffix = text.slice(end, endIndex) + (endIndex < text.length ? '…' : '');
  return `${prefix}[${text.slice(start, end)}]${suffix}`.replace(/\s+/g, ' ').toWellFormed();
}

/** A record's excerpts start with those of its current text. */
async function searchSite(db, { terms, findMentions }, siteId, recordIds) {
  const texts = await selectCandidateTexts(db, { siteId, terms, recordIds });
  const auditRows = await selectCandidateAuditRows(db, { siteId, terms, recordIds });
  const auditedTexts = auditRows.flatMap((row) =>
    listAuditedTexts(row).map((text) => ({ ...row, writtenAt: row.receivedAt, text }))
  );
  const itemsByKey = {};
  for (const { recordId: id, recordType, writtenAt, text } of [...texts, ...auditedTexts]) {
    for (const { isPossible, ...range } of findMentions(text)) {
      const key = `${id}/${isPossible}`;
      itemsByKey[key] ??= { id, recordType, siteId, writtenAt, isPossible, excerpts: [] };
      const { excerpts } = itemsByKey[key];
      const excerpt = buildExcerpt(text, range);
      if (!excerpts.includes(excerpt)) excerpts.push(excerpt);
    }
  }
  return Object.values(itemsByKey);
}

/**
 * Lists the other records at the user's sites whose text mentions a visitor of `histories`, or once
 * did, newest first. A record's possible mentions are an item of their own. `recordIds` is an
 * optional filter.
 */
export async function listMentions(db, user, histories, recordIds) {
  const finder = createMentionFinder(histories.flatMap((history) => history.identities));
  if (finder.terms.length === 0 || recordIds?.length === 0) return [];
  const ownRecordIds = new Set(histories.flatMap((history) => history.recordIds));
  const itemLists = [];
  for (const siteId of user.siteIds)
    itemLists.push(await searchSite(db, finder, siteId, recordIds));
  return itemLists
    .flat()
    .filter(({ id }) => !ownRecordIds.has(id))
    .sort((first, second) => second.writtenAt - first.writtenAt);
}

/** Each field of the selection is a list of IDs, or `{except}` for all other records. */
export async function listSelectedMentions(db, user, histories, selection) {
  const { mentionIds = [], possibleMentionIds = [] } = selection;
  const needsFullSearch = mentionIds.except || possibleMentionIds.except;
  const recordIds = needsFullSearch ? undefined : [...mentionIds, ...possibleMentionIds];
  return (await listMentions(db, user, histories, recordIds)).filter(({ id, isPossible }) => {
    const ids = isPossible ? possibleMentionIds : mentionIds;
    return ids.except ? !ids.except.includes(id) : ids.includes(id);
  });
}
