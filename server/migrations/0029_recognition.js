// This migration is JavaScript because search text and match keys are results of domain/ functions.

import { buildVisitSearchText } from '@gatebook/domain/search';
import { buildVisitorSearchText } from '@gatebook/domain/visitorSearch';
import { buildWatchlistKeys } from '@gatebook/domain/watchlist';
import { isDeepStrictEqual } from 'node:util';

const BATCH_ROW_COUNT = 10_000;

const ALTER_MATCHES = `
  -- kind says when and how the match arose. is_name_inexact is true when the name was only similar.
  ALTER TABLE watchlist_matches
    ADD COLUMN kind text NOT NULL DEFAULT 'arrival'
      CHECK (kind IN ('arrival', 'not_this_person', 'matched_after_edit', 'listed_on_site')),
    ADD COLUMN is_name_inexact boolean NOT NULL DEFAULT false,
    ADD CHECK (outcome = 'admitted' OR kind = 'arrival');

  -- A possible match that a guard has dismissed needs no review.
  CREATE FUNCTION get_match_causes(kind text, outcome text, is_flagged boolean) RETURNS text[]
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE
    WHEN kind = 'not_this_person' THEN '{}'
    WHEN kind <> 'arrival' THEN ARRAY[kind]
    WHEN is_flagged THEN '{admitted_unchecked}'
    ELSE ARRAY[outcome]
  END;

  DROP INDEX watchlist_matches_review_index;
  CREATE INDEX watchlist_matches_review_index
  ON watchlist_matches (site_id, occurred_at DESC, id DESC)
  WHERE NOT (get_match_causes(kind, outcome, is_flagged) || flags) <@ reviewed_causes;

  CREATE OR REPLACE VIEW unreviewed_watchlist_matches AS
  SELECT id, site_id, occurred_at,
    (SELECT full_name FROM visitors WHERE id = visitor_id) AS title, guard_id AS staff_id,
    get_unreviewed_causes(all_causes, reviewed_causes) AS causes
  FROM watchlist_matches,
    LATERAL (SELECT get_match_causes(kind, outcome, is_flagged) || flags AS all_causes) AS match
  WHERE NOT all_causes <@ reviewed_causes`;

// ASCII search text is unchanged, except that an open visit gains its host, company and phone.
const DERIVED_COLUMNS = [
  {
    selectSql: `
      SELECT visits.id, visits.search_text AS value, status, booking_code AS "bookingCode",
        host_name AS "hostName", json_build_object('plate', vehicle_plate) AS vehicle,
        json_build_object('fullName', full_name, 'phone', phone, 'company', company) AS visitor
      FROM visits JOIN visitors ON visitors.id = visitor_id
      WHERE (status IN ('expected', 'on_site') OR visits.search_text ~ '[^ -~]')
        AND erased_at IS NULL`,
    buildValue: buildVisitSearchText,
    updateSql: `
      UPDATE visits SET search_text = value
      FROM json_to_recordset($1) AS changes (id uuid, value text) WHERE visits.id = changes.id`,
  },
  {
    selectSql: `
      SELECT id, search_text AS value, full_name AS "fullName", phone FROM visitors
      WHERE search_text ~ '[^ -~]'`,
    buildValue: buildVisitorSearchText,
    updateSql: `
      UPDATE visitors SET search_text = value
      FROM json_to_recordset($1) AS changes (id uuid, value text) WHERE visitors.id = changes.id`,
  },
  {
    selectSql: `
      SELECT id, match_keys AS value, full_name AS "fullName", phone, email, plate
      FROM watchlist_entries`,
    buildValue: buildWatchlistKeys,
    updateSql: `
      UPDATE watchlist_entries AS entries SET match_keys = value
      FROM json_to_recordset($1) AS changes (id uuid, value text[]) WHERE entries.id = changes.id`,
  },
];

/** Reads through a cursor, and writes only the rows whose value changes. */
async function rewriteColumn(db, { selectSql, buildValue, updateSql }) {
  await db.query(`DECLARE source_rows NO SCROLL CURSOR FOR ${selectSql}`);
  let rows;
  do {
    rows = await db.select(`FETCH ${BATCH_ROW_COUNT} FROM source_rows`);
    const changes = rows.flatMap((row) => {
      const value = buildValue(row);
      return isDeepStrictEqual(value, row.value) ? [] : [{ id: row.id, value }];
    });
    await db.query(updateSql, [JSON.stringify(changes)]);
  } while (rows.length === BATCH_ROW_COUNT);
  await db.query('CLOSE source_rows');
}

export async function up({ db }) {
  await db.query(ALTER_MATCHES);
  // Every row of each cursor is read, so the planner must not favour a fast first row.
  await db.query('SET LOCAL cursor_tuple_fraction = 1');
  for (const column of DERIVED_COLUMNS) await rewriteColumn(db, column);
}
