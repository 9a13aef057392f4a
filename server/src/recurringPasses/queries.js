import { EXPIRED_PASS_FEED_DAY_COUNT } from '@gatebook/domain/recurringPasses';

import { mapVisitRow } from '../visits/queries.js';

// It selects the visitor's columns as a visit does, so `mapVisitRow` embeds the visitor.
const SELECT_PASSES = `
  SELECT passes.id, passes.site_id AS "siteId", visitor_id AS "visitorId", host_name AS "hostName",
    host_id AS "hostId", purpose, destination, gate_note AS "gateNote",
    CASE WHEN vehicle_plate IS NOT NULL THEN
      json_build_object('plate', vehicle_plate, 'type', vehicle_type, 'colour', vehicle_colour)
    END AS vehicle,
    first_date AS "firstDate", last_date AS "lastDate", weekdays, group_name AS "groupName",
    to_char(arrival_time, 'HH24:MI') AS "arrivalTime",
    revoked_at AS "revokedAt", passes.created_at AS "createdAt",
    full_name AS "fullName", phone, email, company, visitors.created_at AS "visitorCreatedAt",
    erased_at AS "erasedAt"
  FROM recurring_passes AS passes JOIN visitors ON visitors.id = visitor_id`;

async function queryPasses(db, clauses, values) {
  const { rows } = await db.query(`${SELECT_PASSES} ${clauses}`, values);
  return rows.map(mapVisitRow);
}

export async function findPass(db, id) {
  const [pass] = await queryPasses(db, 'WHERE passes.id = $1', [id]);
  return pass;
}

/** Also locks the visitor, so that an edit of the plate cannot overlap their erasure. */
export async function lockPass(db, id) {
  const clauses = 'WHERE passes.id = $1 FOR NO KEY UPDATE OF visitors, passes';
  const [pass] = await queryPasses(db, clauses, [id]);
  // The join also has no row when a merge gave the pass another visitor while the query waited.
  return pass ?? ((await findPass(db, id)) && lockPass(db, id));
}

export function selectPasses(db, { siteId, visitorId, cursor, limit }) {
  return queryPasses(
    db,
    `WHERE passes.site_id = $1 AND ($2::uuid IS NULL OR visitor_id = $2)
       AND ($3::date IS NULL OR (last_date, passes.id) < ($3, $4))
     ORDER BY last_date DESC, passes.id DESC
     LIMIT $5`,
    [siteId, visitorId, cursor?.lastDate, cursor?.id, limit + 1]
  );
}

/** The current and future passes, revoked ones too, and those that expired recently. */
export function selectRecentPasses(db, { siteId, startAt }) {
  return queryPasses(
    db,
    'WHERE passes.site_id = $1 AND last_date >= $2::timestamptz::date - $3::integer',
    [siteId, startAt, EXPIRED_PASS_FEED_DAY_COUNT]
  );
}

export function selectPassesByIds(db, siteId, ids) {
  return queryPasses(db, 'WHERE passes.site_id = $1 AND passes.id = ANY($2)', [siteId, ids]);
}

export async function insertPasses(db, passes) {
  await db.query(
    `INSERT INTO recurring_passes
       (id, site_id, visitor_id, host_name, purpose, destination, vehicle_plate, vehicle_type,
        vehicle_colour, first_date, last_date, weekdays, group_name, host_id, gate_note,
        arrival_time)
     SELECT id, "siteId", "visitorId", "hostName", purpose, destination, vehicle->>'plate',
       vehicle->>'type', vehicle->>'colour', "firstDate", "lastDate", weekdays, "groupName",
       "hostId", "gateNote", "arrivalTime"
     FROM json_to_recordset($1) AS pass(
       id uuid, "siteId" uuid, "visitorId" uuid, "hostName" text, purpose text, destination text,
       vehicle json, "firstDate" date, "lastDate" date, weekdays smallint[], "groupName" text,
       "hostId" uuid, "gateNote" text, "arrivalTime" time)`,
    [JSON.stringify(passes)]
  );
}

export async function updatePassRow(db, pass) {
  await db.query(
    `UPDATE recurring_passes
     SET host_name = $2, purpose = $3, destination = $4, vehicle_plate = $5, vehicle_type = $6,
       vehicle_colour = $7, first_date = $8, last_date = $9, weekdays = $10, group_name = $11,
       revoked_at = $12, host_id = $13, gate_note = $14, arrival_time = $15
     WHERE id = $1`,
    [
      pass.id,
      pass.hostName,
      pass.purpose,
      pass.destination,
      pass.vehicle?.plate,
      pass.vehicle?.type,
      pass.vehicle?.colour,
      pass.firstDate,
      pass.lastDate,
      pass.weekdays,
      pass.groupName,
      pass.revokedAt,
      pass.hostId,
      pass.gateNote,
      pass.arrivalTime,
    ]
  );
}

export async function deletePassRow(db, id) {
  await db.query(`DELETE FROM recurring_passes WHERE id = $1`, [id]);
}
