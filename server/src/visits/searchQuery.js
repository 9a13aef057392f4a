import {
  buildVisitSearchText,
  DETAILS_SEPARATOR,
  isPrimaryMatch,
  parseVisitQuery,
} from '@gatebook/domain/search';

import { mapVisitRow, SELECT_VISITS } from './queries.js';

/**
 * The descending sort key of a search result. Matches of the name, booking code and plate come
 * first. Each group has visits on site, then expected (nearest to `$7` first), then the rest (newest
 * first). The arguments are SQL expressions.
 */
function buildSortKey(isPrimary, status, timestamp, id) {
  return `ROW(
    ${isPrimary},
    CASE ${status} WHEN 'on_site' THEN 2 WHEN 'expected' THEN 1 ELSE 0 END,
    CASE ${status}
      WHEN 'expected' THEN -abs(extract(epoch FROM ${timestamp} - $7::timestamptz))
      ELSE extract(epoch FROM ${timestamp})
    END,
    ${id})`;
}

// A subquery hides its value from the planner, so that PostgreSQL reuses one plan instead of
// planning each search, which takes as long as running it.
const SITE_ID = '(SELECT $1::uuid)';
const WORD_PATTERNS = '(SELECT $13::text[])::text[]';
const PHONE_PATTERN = '(SELECT $14::text)';

const IS_PRIMARY_MATCH = `split_part(visits.search_text, '${DETAILS_SEPARATOR}', 1) LIKE ALL(${WORD_PATTERNS})`;

const VISIT_SORT_KEY = buildSortKey(
  IS_PRIMARY_MATCH,
  'visits.status',
  'visits.sort_timestamp',
  'visits.id'
);
const CURSOR_SORT_KEY = buildSortKey('$15::boolean', '$8::text', '$9::timestamptz', '$10::uuid');

const FILTER_CONDITION = `
  site_id = $1 AND (search_text LIKE ALL(${WORD_PATTERNS}) OR search_text LIKE ${PHONE_PATTERN})
  AND sort_timestamp >= $3 AND sort_timestamp < $4
  AND status = coalesce((SELECT $5::text), status)
  AND visitor_id = coalesce((SELECT $6::uuid), visitor_id)`;

// Open visits are few, so all of them are read.
const SELECT_OPEN_MATCHES = `
  SELECT id, ${IS_PRIMARY_MATCH} AS is_primary FROM visits
  WHERE status IN ('expected', 'on_site') AND ${FILTER_CONDITION}
    AND ($8::text IS NULL OR ${VISIT_SORT_KEY} < ${CURSOR_SORT_KEY})
  ORDER BY ${VISIT_SORT_KEY} DESC
  LIMIT $11`;

// About four of a long query's trigrams are selective enough, and LIKE checks each candidate.
const WORD_NGRAMS = `ARRAY(
  SELECT unnest(get_ngrams('', word, ARRAY[least(length(word), 3)],
    greatest(length(array_to_string($2::text[], '')) / 4, 1)))
  FROM unnest((SELECT $2::text[])) AS word)`;

const PERIOD_KEYS = `ARRAY(
  SELECT get_search_prefix(${SITE_ID}, period.start_at) || unnest(${WORD_NGRAMS}))`;

// OFFSET 0 keeps the other conditions out of the subquery, which leaves the planner only
// visits_search_index: it cannot estimate how common a word is.
const SELECT_PERIOD_IDS = `
  SELECT id FROM (
    SELECT * FROM visits
    WHERE status IN ('completed', 'cancelled')
      AND get_ngrams(get_search_prefix(site_id, sort_timestamp), search_text COLLATE "C", '{1,2,3}', 1)
        @> ${PERIOD_KEYS}
    OFFSET 0) AS candidates
  WHERE ${FILTER_CONDITION} AND (sort_timestamp, id) < ($12, $10)
  ORDER BY sort_timestamp DESC, id DESC
  LIMIT $11`;

// Searches each period that has visits, newest first, until the page is full.
const SELECT_HISTORY_ID_ARRAY = `
  WITH RECURSIVE searched (start_at, ids) AS (
    SELECT $4::timestamptz, '{}'::uuid[]
    UNION ALL
    SELECT period.start_at, ids || ARRAY(${SELECT_PERIOD_IDS})
    FROM searched, LATERAL (
      SELECT get_search_period(sort_timestamp) AS start_at FROM visits
      WHERE site_id = $1 AND sort_timestamp BETWEEN $3 AND $12 AND sort_timestamp < searched.start_at
      ORDER BY sort_timestamp DESC
      LIMIT 1) AS period
    WHERE cardinality(ids) < $11)
  SELECT ids FROM searched ORDER BY start_at LIMIT 1`;

/** The latest timestamp in history that can follow `cursor`. */
function getHistoryEnd(cursor) {
  if (cursor?.isDetailMatch) return '-infinity';
  const isCursorInHistory = cursor?.status === 'completed' || cursor?.status === 'cancelled';
  return isCursorInHistory ? cursor.timestamp : 'infinity';
}

/** Whether `visit`, a result of the search for `q`, matches only with its host, company or phone. */
export function isDetailMatch(visit, q) {
  return !isPrimaryMatch(buildVisitSearchText(visit), parseVisitQuery(q));
}

export async function searchVisits(db, filter) {
  const { siteId, q, startAt, endAt, status, visitorId, firstPageAt, cursor, limit } = filter;
  // Normalization also removes LIKE's wildcards.
  const { words, phoneDigits } = parseVisitQuery(q);
  if (words.length === 0) return [];

  const { rows } = await db.query({
    name: 'search_visits',
    text: `WITH open_matches AS (${SELECT_OPEN_MATCHES})
           ${SELECT_VISITS}
           WHERE visits.id = ANY((
             ARRAY(SELECT id FROM open_matches WHERE is_primary)
             || (${SELECT_HISTORY_ID_ARRAY})
             || ARRAY(SELECT id FROM open_matches WHERE NOT is_primary))[:$11])
           ORDER BY ${VISIT_SORT_KEY} DESC`,
    values: [
      siteId,
      words,
      startAt,
      endAt,
      status,
      visitorId,
      firstPageAt,
      cursor?.status,
      cursor?.timestamp,
      cursor?.id,
      limit + 1,
      getHistoryEnd(cursor),
      words.map((word) => `%${word}%`),
      phoneDigits && `%#%${phoneDigits}%`,
      !cursor?.isDetailMatch,
    ],
  });
  return rows.map(mapVisitRow);
}
