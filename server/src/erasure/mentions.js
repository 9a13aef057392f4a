import { getPhoneSearchDigits } from '@gatebook/domain/search';

import { listRollCallEntries } from '../rollCalls/erasure.js';
import { createMentionFinder } from './mentionFinder.js';
import * as queries from './mentionQueries.js';
import { AUDITED_TEXT_FIELDS, listTexts, REPEATED_FIELDS, TEXT_SOURCES } from './textSources.js';

const EXCERPT_MARGIN_LENGTH = 60;

/** An erasure keeps these in the visitor's own records, unless the admin selects their mentions. */
const KEPT_FIELDS = ['hostName', 'destination'];

/**
 * Whom a search for mentions is about.
 *
 * @typedef {object} Subject
 * @property {object[]} identities Their names, contacts and plates.
 * @property {Set<string>} ownRowIds The rows that an erasure changes without a selection.
 */

/** @returns {Promise<Subject>} */
export async function loadVisitorSubject(db, histories) {
  const ownRowIds = new Set(histories.flatMap((history) => history.recordIds));
  for (const history of histories) {
    for (const { id } of await listRollCallEntries(db, history)) ownRowIds.add(id);
  }
  return { identities: histories.flatMap((history) => history.identities), ownRowIds };
}

function getIdentityField(query) {
  if (query.includes('@')) return 'email';
  return getPhoneSearchDigits(query) ? 'phone' : 'fullName';
}

/** @returns {Subject} */
export function buildQuerySubject(query) {
  return { identities: [{ [getIdentityField(query)]: query }], ownRowIds: new Set() };
}

/** The mention is in square brackets. */
function buildExcerpt(text, { start, end }) {
  const startIndex = Math.max(start - EXCERPT_MARGIN_LENGTH, 0);
  const endIndex = end + EXCERPT_MARGIN_LENGTH;
  const prefix = (startIndex > 0 ? '…' : '') + text.slice(startIndex, start);
  const suffix = text.slice(end, endIndex) + (endIndex < text.length ? '…' : '');
  return `${prefix}[${text.slice(start, end)}]${suffix}`.replace(/\s+/g, ' ').toWellFormed();
}

/** Returns `{source, text, isCommon}` for each distinct text that can have a mention. */
async function listCandidates(db, filter) {
  const candidateLists = [];
  for (const source of TEXT_SOURCES) {
    const rows = await queries.selectCandidateTexts(db, source, filter);
    candidateLists.push(rows.map((row) => ({ ...row, source })));
  }
  return candidateLists.flat();
}

/**
 * Returns `({field, text}) => Mention[]`. A part of the name is no mention in a host's name, or in a
 * text that many records share, such as the destination "Green Building".
 */
function createRowFinder({ findMentions }, candidates) {
  const commonTexts = new Set(
    candidates
      .filter(({ source, isCommon }) => isCommon && REPEATED_FIELDS.includes(source.field))
      .map(({ text }) => text)
  );
  return ({ field, text }) => {
    const needsFullName = field === 'hostName' || commonTexts.has(text);
    return findMentions(text).filter(({ isPossible }) => !(isPossible && needsFullName));
  };
}

async function listCurrentRows(db, siteIds, candidates) {
  const rowLists = [];
  for (const source of new Set(candidates.map((candidate) => candidate.source))) {
    const { field, recordType } = source;
    const texts = candidates.filter((other) => other.source === source).map(({ text }) => text);
    const rows = await queries.selectTextRows(db, source, { siteIds, texts });
    rowLists.push(rows.map((row) => ({ ...row, field, recordType })));
  }
  return rowLists.flat();
}

async function listAuditedRows(db, filter) {
  return (await queries.selectCandidateAuditRows(db, filter)).flatMap((auditRow) => {
    const { recordId, recordType, siteId, receivedAt: writtenAt } = auditRow;
    const record = { recordId, rowId: recordId, recordType, siteId, writtenAt };
    return listTexts(auditRow, AUDITED_TEXT_FIELDS).map((fields) => ({ ...record, ...fields }));
  });
}

/** A record's possible mentions are an item of their own. Its excerpts are in the order of `rows`. */
function groupMentions(rows, findRowMentions) {
  const itemsByKey = {};
  for (const row of rows) {
    const { recordId: id, recordType, siteId, writtenAt, text } = row;
    for (const { isPossible, ...range } of findRowMentions(row)) {
      const key = `${id}/${isPossible}`;
      itemsByKey[key] ??= { id, recordType, siteId, writtenAt, isPossible, excerpts: [] };
      const { excerpts } = itemsByKey[key];
      const excerpt = buildExcerpt(text, range);
      if (!excerpts.includes(excerpt)) excerpts.push(excerpt);
    }
  }
  return Object.values(itemsByKey).sort((first, second) => second.writtenAt - first.writtenAt);
}

/** Returns `{mentions, findRowMentions}`: the result of `listMentions`, and of `createRowFinder`. */
async function searchMentions(db, { siteIds }, { identities, ownRowIds }) {
  const finder = createMentionFinder(identities);
  if (finder.terms.length === 0) return { mentions: [] };
  const filter = { siteIds, terms: finder.terms };
  const candidates = await listCandidates(db, filter);
  const findRowMentions = createRowFinder(finder, candidates);

  const hasMention = ({ source: { field }, text }) => findRowMentions({ field, text }).length > 0;
  const rows = [
    ...(await listCurrentRows(db, siteIds, candidates.filter(hasMention))),
    ...(await listAuditedRows(db, filter)),
  ].filter(({ rowId, field }) => !ownRowIds.has(rowId) || KEPT_FIELDS.includes(field));
  return { mentions: groupMentions(rows, findRowMentions), findRowMentions };
}

/** Lists the records at the user's sites whose text mentions `subject`, or once did, newest first. */
export async function listMentions(db, user, subject) {
  const { mentions } = await searchMentions(db, user, subject);
  return mentions;
}

/** Each field of `selection` is a list of IDs, or `{except}` for all other records. */
export async function searchSelectedMentions(db, user, subject, selection) {
  const { mentionIds = [], possibleMentionIds = [] } = selection;
  if (mentionIds.length === 0 && possibleMentionIds.length === 0) return { mentions: [] };
  const isSelected = ({ id, isPossible }) => {
    const ids = isPossible ? possibleMentionIds : mentionIds;
    return ids.except ? !ids.except.includes(id) : ids.includes(id);
  };
  const { mentions, findRowMentions } = await searchMentions(db, user, subject);
  return { mentions: mentions.filter(isSelected), findRowMentions };
}
