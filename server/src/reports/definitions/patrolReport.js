import { PATROL_STATUS_LABELS } from '@gatebook/domain/patrols';

import {
  countMinutesSql,
  formatDateSql,
  formatTimestampSql,
  getLabelSql,
} from './sqlExpressions.js';
import { calculateDailyTotals, formatRowCount } from './totals.js';

/** The share of the ended sessions. It is rounded down, so that 100% means all of them. */
function formatOnTimeRate(rows) {
  const endedCount = rows.filter((row) => row.status !== 'in_progress').length;
  const onTimeCount = rows.filter((row) => row.status === 'completed_on_time').length;
  return endedCount === 0 ? '–' : `${Math.floor((100 * onTimeCount) / endedCount)}%`;
}

/** @type {import('./index.js').ReportDefinition} */
export const patrolReport = {
  recordName: 'Patrols',
  columns: [
    { width: 14, fields: { Route: 'versions.name', Guard: 'guards.display_name' } },
    { width: 12, fields: { Started: formatTimestampSql('started_at') } },
    { width: 12, fields: { 'Last scan': formatTimestampSql('last_scanned_at') } },
    { width: 12, fields: { Ended: formatTimestampSql('ended_at') } },
    {
      width: 16,
      fields: {
        Status: getLabelSql('status', PATROL_STATUS_LABELS),
        'Missed checkpoints': `(
          SELECT string_agg(name, ', ' ORDER BY position)
          FROM patrol_route_checkpoints
          WHERE status = 'incomplete' AND route_version_id = versions.id
            AND checkpoint_id <> ALL (scanned_checkpoint_ids))`,
      },
    },
    {
      width: 7,
      align: 'right',
      fields: { 'Duration (min)': countMinutesSql('started_at', 'ended_at') },
    },
    { width: 6, align: 'right', fields: { 'Limit (min)': 'max_duration_min' } },
    { width: 7, align: 'right', fields: { Scanned: 'cardinality(scanned_checkpoint_ids)' } },
    {
      width: 10,
      align: 'right',
      fields: {
        Checkpoints: `(
          SELECT count(*) FROM patrol_route_checkpoints WHERE route_version_id = versions.id)`,
      },
    },
    { width: 10, align: 'right', fields: { 'Scans added by supervisor': 'added_scan_count' } },
  ],
  source: `
    FROM patrol_sessions AS sessions
    JOIN patrol_route_versions AS versions ON versions.id = sessions.route_version_id
    JOIN users AS guards ON guards.id = guard_id
    CROSS JOIN LATERAL (
      SELECT coalesce(array_agg(checkpoint_id), '{}') AS scanned_checkpoint_ids,
        max(scanned_at) AS last_scanned_at, count(added_by) AS added_scan_count
      FROM patrol_scans WHERE patrol_session_id = sessions.id
    ) AS scans
    WHERE sessions.site_id = $1 AND started_at >= $2 AND started_at < $3
    ORDER BY started_at, sessions.id`,
  summaryFields: { date: formatDateSql('started_at'), status: 'status' },

  summarizeRows(rows) {
    return {
      figures: {
        Patrols: formatRowCount(rows),
        'On-time rate': formatOnTimeRate(rows),
        Late: formatRowCount(rows, (row) => row.status === 'completed_late'),
        Incomplete: formatRowCount(rows, (row) => row.status === 'incomplete'),
      },
      chart: { title: 'Patrols by day', totals: calculateDailyTotals(rows) },
    };
  },
};
