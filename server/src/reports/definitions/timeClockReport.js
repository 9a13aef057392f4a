import { SHIFT_STATE_LABELS, TIME_ENTRY_FLAG_LABELS } from '@gatebook/domain/timeEntries';

import {
  calculateHoursSql,
  formatDateSql,
  getLocalTimeSql,
  getLabelSql,
} from './sqlExpressions.js';
import {
  calculateDailyTotals,
  formatNumber,
  formatRowCount,
  groupRows,
  sortByFirstCell,
  sumField,
  sumHours,
} from './totals.js';

const STATE_SQL = `
  CASE WHEN is_open THEN 'open' WHEN ended_at IS NULL THEN 'missing_out'
    WHEN is_over_maximum THEN 'over_maximum' ELSE 'ended' END`;

/** @param {string} entry The SQL alias of a time entry. */
function buildEntryFields(entry, headerPrefix) {
  return {
    [`${headerPrefix} flags`]: `(
      SELECT string_agg(${getLabelSql('flag', TIME_ENTRY_FLAG_LABELS)}, ', ')
      FROM unnest(${entry}.flags) AS flag)`,
    [`${headerPrefix} reason`]: `${entry}.override_reason`,
    [`${headerPrefix} correction`]: `(
      SELECT 'Corrected by ' || display_name || ': ' || ${entry}.correction_reason
      FROM users WHERE id = ${entry}.corrected_by)`,
  };
}

function summarizeGuard(rows) {
  return [
    rows[0].Guard,
    formatRowCount(rows),
    formatRowCount(rows, (row) => !row['Clocked out']),
    formatNumber(sumHours(rows), 2),
    formatNumber(sumField(rows, 'Minutes')),
  ];
}

/** @type {import('./index.js').ReportDefinition} */
export const timeClockReport = {
  recordName: 'Shifts',
  columns: [
    { width: 15, fields: { Guard: 'guards.display_name' } },
    { width: 12, fields: { 'Clocked in': getLocalTimeSql('started_at') } },
    { width: 12, fields: { 'Clocked out': getLocalTimeSql('ended_at') } },
    { width: 12, fields: { Status: getLabelSql(STATE_SQL, SHIFT_STATE_LABELS) } },
    { width: 19, fields: buildEntryFields('in_entry', 'Clock-in') },
    { width: 19, fields: buildEntryFields('out_entry', 'Clock-out') },
    { width: 7, align: 'right', fields: { Hours: calculateHoursSql('worked_minutes') } },
    { width: 7, align: 'right', isLastInCsv: true, fields: { Minutes: 'worked_minutes' } },
  ],
  source: `
    FROM shifts
    JOIN users AS guards ON guards.id = shifts.user_id
    JOIN time_entries AS in_entry ON in_entry.id = shifts.id
    LEFT JOIN time_entries AS out_entry ON out_entry.id = out_entry_id
    WHERE shifts.site_id = $1 AND started_at >= $2 AND started_at < $3
    ORDER BY started_at, shifts.id`,
  summaryFields: {
    date: formatDateSql('started_at'),
    guardId: 'shifts.user_id',
    isFlagged: `is_over_maximum OR in_entry.flags || out_entry.flags <> '{}'`,
  },

  summarizeRows(rows) {
    return {
      figures: {
        Hours: formatNumber(sumHours(rows), 2),
        Shifts: formatRowCount(rows),
        Flagged: formatRowCount(rows, (row) => row.isFlagged),
        'Not clocked out': formatRowCount(rows, (row) => !row['Clocked out']),
      },
      chart: { title: 'Hours by day', totals: calculateDailyTotals(rows, sumHours) },
      breakdown: {
        title: 'Hours per guard',
        headers: ['Guard', 'Shifts', 'Not clocked out', 'Hours', 'Minutes'],
        rows: sortByFirstCell(groupRows(rows, 'guardId').map(summarizeGuard)),
      },
    };
  },
};
