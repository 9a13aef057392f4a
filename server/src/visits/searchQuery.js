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
  return [
    isPrimary,
    `CASE ${status} WHEN 'on_site' THEN 2 WHEN 'expected' THEN 1 ELSE 0 END`,
    `CASE ${status}
       WHEN 'expected' THEN -abs(date_part('epoch', ${timestamp} - $7::timestamptz))
       ELSE date_part('epoch', ${timestamp})
     END`,
    id,
  ];
}

// A subquery hides its value from the planner, so that PostgreSQL reuses one plan instead of
// planning each search, which takes as long as running it.
const SITE_ID = '(SELECT $1::uuid)';
const WORD_PATTERNS = '(SELECT $13::text[])::text[]';
const PHONE_PATTERN = '(SELECT $14::text)';

const IS_PRIMARY_MATCH = `split_part(visits.search_text, '${DETAILS_SEPARATOR}', 1) LIKE ALL(${WORD_PATTERNS})`;

const MATCH_SORT_KEY = buildSortKey('is_primary', 'status', 'sort_timestamp', 'id');
const CURSOR_SORT_KEY = buildSortKey('$15::boolean', '$8::text', '$9::timestamptz', '$10::uuid');

const FILTER_CONDITION = `
  site_id = $1 AND sort_timestamp >= $3 AND sort_timestamp < $4
  AND (status = (SELECT $5::text)) IS NOT FALSE AND (visitor_id = (SELECT $6::uuid)) IS NOT FALSE`;

// Open visits are few, so all of them are read.
const SELECT_OPEN_MATCHES = `
  SELECT ctid AS tuple_id, id, status, sort_timestamp, ${IS_PRIMARY_MATCH} AS is_primary FROM visits
  WHERE status IN ('expected', 'on_site') AND ${FILTER_CONDITION}
    AND (search_text LIKE ALL(${WORD_PATTERNS}) OR search_text LIKE ${PHONE_PATTERN})`;

function buildOpenIdQuery(condition) {
  return `
    SELECT tuple_id FROM open_matches
    WHERE ${condition} AND ($8::text IS NULL OR (${MATCH_SORT_KEY.join()}) < (${CURSOR_SORT_KEY.join()}))
    ORDER BY ${MATCH_SORT_KEY.map((expression) => `${expression} DESC`).join()}`;
}

// Each n-gram costs one index lookup per period. A long word's non-overlapping trigrams are
// selective enough, and LIKE checks each candidate.
const WORD_NGRAMS = `ARRAY(
  SELECT unnest(get_ngrams('', word, ARRAY[least(length(word), 3)],
    least(greatest(length(word) - 3, 1), 3)))
  FROM unnest((SELECT $2::text[])) AS word)`;

const PERIOD_KEYS = `ARRAY(
  SELECT get_search_prefix(${SITE_ID}, period.start_at) || unnest(${WORD_NGRAMS}))`;

// OFFSET 0 keeps the other conditions out of the subquery, which leaves the planner only
// visits_search_index: it cannot estimate how common a word is.
const SELECT_PERIOD_IDS = `
  SELECT tuple_id FROM (
    SELECT ctid AS tuple_id, id, site_id, visitor_id, status, sort_timestamp, search_text
    FROM visits
    WHERE status IN ('completed', 'cancelled')
      AND get_ngrams(get_search_prefix(site_id, sort_timestamp), search_text COLLATE "C", '{1,2,3}', 1)
        @> ${PERIOD_KEYS}
    OFFSET 0) AS candidates
  WHERE ${FILTER_CONDITION} AND search_text LIKE ALL(${WORD_PATTERNS})
    AND (sort_timestamp, id) < ($12, $10)
  ORDER BY sort_timestamp DESC, id DESC
  LIMIT $11`;

// Searches each period that has visits, newest first, until the page is full.
const SELECT_HISTORY_ID_ARRAY = `
  WITH RECURSIVE searched (start_at, ids) AS (
    SELECT $4::timestamptz, '{}'::tid[]
    UNION ALL
    SELECT period.start_at, ids || ARRAY(${SELECT_PERIOD_IDS})
    FROM searched, LATERAL (
      SELECT get_search_period(sort_timestamp) AS start_at FROM visits
      WHERE site_id = $1 AND sort_timestamp BETWEEN $3 AND $12 AND sort_timestamp < searched.start_at
      ORDER BY sort_timestamp DESC
      LIMIT 1) AS period
    WHERE cardinality(ids) < $11)
  SELECT ids FROM searched ORDER BY start_at LIMIT 1`;

// PostgreSQL runs the branches in order, and skips those that a full page does not need. They return
// tuple IDs, with which the same statement reads the page's rows again without an index lookup.
const SELECT_PAGE_IDS = `
  WITH open_matches AS (${SELECT_OPEN_MATCHES})
  (${buildOpenIdQuery('is_primary')})
  UNION ALL
  SELECT unnest((${SELECT_HISTORY_ID_ARRAY}))
  UNION ALL
  (${buildOpenIdQuery('NOT is_primary')})
  LIMIT $11`;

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
    text: `WITH page AS MATERIALIZED (SELECT ARRAY(${SELECT_PAGE_IDS}) AS ids)
           ${SELECT_VISITS}
           WHERE visits.ctid = ANY((SELECT ids FROM page)::tid[])
           ORDER BY array_position((SELECT ids FROM page), visits.ctid)`,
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
