import { buildVisitSearchText } from '@gatebook/domain/search';
import { buildVisitorSearchText } from '@gatebook/domain/visitorSearch';
import { buildWatchlistKeys } from '@gatebook/domain/watchlist';
import { isDeepStrictEqual } from 'node:util';

const BATCH_ROW_COUNT = 10_000;

/** The columns that store the results of domain/ functions. */
const DERIVED_COLUMNS = {
  // A closed visit's ASCII text is the same in every release.
  'visits.search_text': {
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
  'visitors.search_text': {
    selectSql: `
      SELECT id, search_text AS value, full_name AS "fullName", phone FROM visitors
      WHERE search_text ~ '[^ -~]'`,
    buildValue: buildVisitorSearchText,
    updateSql: `
      UPDATE visitors SET search_text = value
      FROM json_to_recordset($1) AS changes (id uuid, value text) WHERE visitors.id = changes.id`,
  },
  'watchlist_entries.match_keys': {
    selectSql: `
      SELECT id, match_keys AS value, full_name AS "fullName", phone, email, plate
      FROM watchlist_entries`,
    buildValue: buildWatchlistKeys,
    updateSql: `
      UPDATE watchlist_entries AS entries SET match_keys = value
      FROM json_to_recordset($1) AS changes (id uuid, value text[]) WHERE entries.id = changes.id`,
  },
};

/** Reads through a cursor, and writes only the rows whose value changes. */
async function rewriteColumn(db, { selectSql, buildValue, updateSql }) {
  await db.query(`DECLARE source_rows NO SCROLL CURSOR FOR ${selectSql}`);
  let rows;
  do {
    ({ rows } = await db.query(`FETCH ${BATCH_ROW_COUNT} FROM source_rows`));
    const changes = rows.flatMap((row) => {
      const value = buildValue(row);
      return isDeepStrictEqual(value, row.value) ? [] : [{ id: row.id, value }];
    });
    await db.query(updateSql, [JSON.stringify(changes)]);
  } while (rows.length === BATCH_ROW_COUNT);
  await db.query('CLOSE source_rows');
}

/**
 * Computes again the columns that migrations have listed in `stale_columns`. Call it after the last
 * migration: it uses the current functions, which need the current schema.
 */
export async function rewriteStaleColumns(db) {
  await db.query('BEGIN');
  const { rows } = await db.query('DELETE FROM stale_columns RETURNING name');
  // Every row of each cursor is read, so the planner must not favour a fast first row.
  await db.query('SET LOCAL cursor_tuple_fraction = 1');
  for (const { name } of rows) await rewriteColumn(db, DERIVED_COLUMNS[name]);
  await db.query('COMMIT');
}
