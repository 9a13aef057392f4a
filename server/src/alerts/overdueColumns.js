import { formatJsonTimestamp } from '../db/jsonTimestamp.js';

const UNFINISHED_PATROLS = `ARRAY(
  SELECT json_build_object(
    'patrolSessionId', sessions.id, 'guardName', display_name, 'guardPhone', work_phone,
    'startedAt', ${formatJsonTimestamp('started_at')},
    'checkpointName', last_scan.name, 'checkpointScannedAt', ${formatJsonTimestamp('scanned_at')})
  FROM overdue_patrols
  JOIN patrol_sessions AS sessions ON sessions.id = patrol_session_id
  JOIN users ON users.id = guard_id
  LEFT JOIN LATERAL (
    SELECT name, scanned_at FROM patrol_scans JOIN patrol_route_checkpoints USING (checkpoint_id)
    WHERE patrol_session_id = sessions.id AND route_version_id = sessions.route_version_id
    ORDER BY scanned_at DESC LIMIT 1) AS last_scan ON true
  WHERE alert_id = alerts.id
  ORDER BY started_at)`;

/** The columns that describe a `patrol_overdue` row of `alerts`. */
export const OVERDUE_COLUMNS = `
  CASE WHEN type = 'patrol_overdue' THEN (
    SELECT json_build_object(
      'routeId', route_id,
      'routeName', (
        SELECT name FROM overdue_patrols JOIN patrol_route_versions ON id = route_version_id
        WHERE alert_id = alerts.id ORDER BY due_at DESC LIMIT 1),
      'unstartedCount', count(opens_at),
      'firstDueAt', ${formatJsonTimestamp('min(due_at) FILTER (WHERE opens_at IS NOT NULL)')},
      'lastDueAt', ${formatJsonTimestamp('max(due_at) FILTER (WHERE opens_at IS NOT NULL)')},
      'unfinishedPatrols', ${UNFINISHED_PATROLS})
    FROM overdue_patrols WHERE alert_id = alerts.id GROUP BY route_id) END AS "overduePatrols",
  device_contacts -> 0 ->> 'lastContactAt' AS "lastDeviceContactAt",
  ARRAY(
    SELECT contact || jsonb_build_object(
      'deviceName', (SELECT name FROM devices WHERE id = (contact ->> 'deviceId')::uuid))
    FROM jsonb_array_elements(device_contacts) AS contact) AS "deviceContacts"`;
