import { buildPhoneKey } from '@gatebook/domain/phoneNumbers';
import { getPlateSearchText, normalizeSearchText, splitSearchWords } from '@gatebook/domain/search';

// A subquery hides its value from the planner, so that PostgreSQL reuses one plan.
const SITE_ID = '(SELECT $1::uuid)';
const CHECK_IN_AT = '(SELECT $3::timestamptz)';

const VISITOR_NAME = `split_part(search_text, ' ', 1)`;

// The visits other than $2 that can be the stay which it starts: those on site, and those that ended
// after its check-in. With no upper bound for check_out_at, the planner would expect a third of the
// site's visits, and read the whole table.
const SELECT_OTHER_STAYS = `
  SELECT id, status, check_in_at AS "checkInAt", check_in_by AS "checkInBy",
    check_out_at AS "checkOutAt", booking_code AS "bookingCode", booking_id AS "bookingId",
    recurring_pass_id AS "recurringPassId", json_build_object('plate', vehicle_plate) AS vehicle,
    (SELECT json_build_object('id', id, 'fullName', full_name, 'phone', phone, 'email', email)
     FROM visitors WHERE id = visitor_id) AS visitor
  FROM (
    SELECT * FROM visits WHERE site_id = ${SITE_ID} AND status = 'on_site'
    UNION ALL
    SELECT * FROM visits
    WHERE site_id = ${SITE_ID} AND check_out_at > ${CHECK_IN_AT} AND check_out_at < 'infinity'
      AND check_in_at < ${CHECK_IN_AT} + interval '12 hours') AS stays
  WHERE id <> $2`;

/** The stays whose visitor's name is spelled as that of `arrival`, earliest first. */
export async function selectStaysByName(db, arrival) {
  const { id, siteId, visitor, checkInAt } = arrival;
  const { rows } = await db.query({
    name: 'select_stays_by_name',
    text: `${SELECT_OTHER_STAYS} AND ${VISITOR_NAME} = (SELECT $4::text) ORDER BY check_in_at`,
    values: [siteId, id, checkInAt, normalizeSearchText(visitor.fullName)],
  });
  return rows;
}

/** Null matches nothing. Normalization has removed LIKE's wildcards from `normalizedText`. */
function buildContainsPattern(normalizedText) {
  return normalizedText ? `%${normalizedText}%` : null;
}

/**
 * The stays that can be of the same or a similar person as `arrival`, earliest first. Each has its
 * visitor, every word of their name, or one word and their plate, phone or email. The holders of two
 * multi-day passes are two people, also with one name and their employer's phone number.
 */
export async function selectCandidateStays(db, arrival) {
  const { id, siteId, visitor, vehicle, checkInAt, recurringPassId } = arrival;
  const { rows } = await db.query({
    name: 'select_candidate_stays',
    text: `${SELECT_OTHER_STAYS} AND ($4::uuid IS NULL OR recurring_pass_id IS NULL)
             AND CASE
               WHEN visitor_id = $5 THEN true
               WHEN ${VISITOR_NAME} LIKE ANY($6) THEN ${VISITOR_NAME} LIKE ALL($6)
                 OR search_text LIKE $7
                 OR (SELECT visitors.search_text LIKE $8 OR lower(email) = lower($9)
                     FROM visitors WHERE id = visitor_id)
             END
           ORDER BY check_in_at`,
    values: [
      siteId,
      id,
      checkInAt,
      recurringPassId,
      visitor.id,
      splitSearchWords(visitor.fullName).map(buildContainsPattern),
      buildContainsPattern(getPlateSearchText(vehicle)),
      buildContainsPattern(buildPhoneKey(visitor.phone ?? '')),
      visitor.email,
    ],
  });
  return rows;
}

/** Serializes simultaneous walk-ins of one name, which have no row in common to lock. */
export async function lockVisitorName(db, siteId, fullName) {
  await db.query({
    name: 'lock_visitor_name',
    text: `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`,
    values: [[siteId, ...splitSearchWords(fullName).sort()].join(' ')],
  });
}

/** Whether `id` is an alias, or the ID of a visit that has one. */
export async function isMergedVisit(db, id) {
  const { rowCount } = await db.query({
    name: 'is_merged_visit',
    text: `SELECT FROM visits WHERE alias_ids <> '{}' AND (id = $1 OR alias_ids @> ARRAY(SELECT $1::uuid))`,
    values: [id],
  });
  return rowCount > 0;
}

export async function addVisitAliases(db, visitId, aliasIds) {
  await db.query(`UPDATE visits SET alias_ids = alias_ids || $2::uuid[] WHERE id = $1`, [
    visitId,
    aliasIds,
  ]);
}

export async function removeVisitAlias(db, visitId, aliasId) {
  await db.query(`UPDATE visits SET alias_ids = array_remove(alias_ids, $2) WHERE id = $1`, [
    visitId,
    aliasId,
  ]);
}

/** The tables with a foreign key that can refer to a walk-in. */
export const VISIT_RECORD_TABLES = [
  'host_contact_attempts',
  'merged_check_ins',
  'watchlist_matches',
];

export async function moveVisitRecords(db, duplicateId, keptId) {
  for (const tableName of VISIT_RECORD_TABLES) {
    await db.query(`UPDATE ${tableName} SET visit_id = $2 WHERE visit_id = $1`, [
      duplicateId,
      keptId,
    ]);
  }
}

export async function copyLatestCorrection(db, duplicateId, keptId) {
  await db.query(
    `UPDATE visits SET (corrected_at, corrected_by, correction_reason)
       = (SELECT corrected_at, corrected_by, correction_reason FROM visits WHERE id = $1)
     WHERE id = $2`,
    [duplicateId, keptId]
  );
}

export async function removeVisitorFlag(db, visitorId, flag) {
  await db.query(
    `UPDATE visits SET flags = array_remove(flags, $2) WHERE visitor_id = $1 AND $2 = ANY(flags)`,
    [visitorId, flag]
  );
}
