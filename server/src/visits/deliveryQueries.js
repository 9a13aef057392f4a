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
