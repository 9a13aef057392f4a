/** Returns false, and has no effect, once the visit has a later event or this one is delivered. */
export async function updateDeliveryStatus(db, visit, accessControlStatus) {
  const { rowCount } = await db.query({
    name: 'update_access_control_status',
    text: `UPDATE visits SET access_control_status = $3
           WHERE id = $1 AND status = $2 AND access_control_status NOT IN ('notified', $3)`,
    values: [visit.id, visit.status, accessControlStatus],
  });
  return rowCount === 1;
}

/** Keeps the failed delivery of each visit's latest event off the review list. */
export async function markDeliveryFailuresReviewed(db, visitIds) {
  await db.query(
    `UPDATE visits SET reviewed_causes = reviewed_causes || (status || '_not_notified')
     WHERE id = ANY ($1) AND access_control_status = 'failed'
       AND status || '_not_notified' <> ALL (reviewed_causes)`,
    [visitIds]
  );
}
