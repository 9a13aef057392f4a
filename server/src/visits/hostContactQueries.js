import { formatJsonTimestamp } from '../db/jsonTimestamp.js';

/** A subquery for the select list of `visits`. Its JSON array has the earliest attempt first. */
export const HOST_CONTACT_ATTEMPTS = `(
  SELECT coalesce(json_agg(json_build_object(
    'id', attempts.id, 'outcome', outcome, 'guardId', guard_id,
    'guardName', (SELECT display_name FROM users WHERE id = guard_id),
    'attemptedAt', ${formatJsonTimestamp('attempted_at')}
  ) ORDER BY attempted_at, attempts.id), '[]')
  FROM host_contact_attempts AS attempts WHERE attempts.visit_id = visits.id)`;

export async function insertHostContactAttempt(db, attempt) {
  await db.query(
    `INSERT INTO host_contact_attempts (id, visit_id, guard_id, outcome, attempted_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [attempt.id, attempt.visitId, attempt.guardId, attempt.outcome, attempt.attemptedAt]
  );
}
