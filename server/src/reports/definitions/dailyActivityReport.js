import { getLocalTimeSql } from './sqlExpressions.js';
import { calculateDailyTotals, formatRowCount, groupRows } from './totals.js';

/** @type {import('./index.js').ReportDefinition} */
export const dailyActivityReport = {
  recordName: 'Daily reports',
  columns: [
    { width: 9, fields: { Date: 'date' } },
    { width: 14, fields: { Guard: 'display_name' } },
    { width: 35, fields: { Summary: 'summary' } },
    { width: 30, fields: { Notes: 'notes' } },
    { width: 12, fields: { Submitted: getLocalTimeSql('submitted_at') } },
  ],
  source: `
    FROM daily_reports
    JOIN users ON users.id = guard_id
    WHERE site_id = $1 AND date >= $2::timestamptz::date AND date < $3::timestamptz::date
    ORDER BY date, lower(display_name), daily_reports.id`,
  summaryFields: { date: 'date', guardId: 'guard_id' },

  summarizeRows(rows) {
    return {
      figures: {
        Reports: formatRowCount(rows),
        Guards: formatRowCount(groupRows(rows, 'guardId')),
      },
      chart: { title: 'Reports by day', totals: calculateDailyTotals(rows) },
    };
  },
};
