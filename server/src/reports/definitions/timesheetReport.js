import { calculateHoursSql, getLocalTimeSql } from './sqlExpressions.js';
import {
  calculateDailyTotals,
  formatNumber,
  groupRows,
  sortByFirstCell,
  sumField,
  sumHours,
} from './totals.js';

function summarizePerson(rows) {
  return [
    rows[0].Guard,
    rows[0]['Employee number'],
    formatNumber(sumField(rows, 'Shifts')),
    formatNumber(sumField(rows, 'Minutes')),
    formatNumber(sumHours(rows), 2),
    formatNumber(sumField(rows, 'Unconfirmed shifts')),
  ];
}

/**
 * A shift belongs to the date of its clock-in, as in the time clock report. It is unconfirmed while
 * it has no clock-out or is over its maximum, and only a shift of the second kind has a duration.
 *
 * @type {import('./index.js').ReportDefinition}
 */
export const timesheetReport = {
  recordName: 'Days worked',
  columns: [
    { width: 10, fields: { Date: 'date' } },
    { width: 20, fields: { Guard: 'display_name' } },
    { width: 12, fields: { 'Employee number': 'employee_number' } },
    { width: 13, fields: { 'First clock-in': getLocalTimeSql('first_started_at') } },
    { width: 13, fields: { 'Last clock-out': getLocalTimeSql('last_ended_at') } },
    { width: 6, align: 'right', fields: { Shifts: 'shift_count' } },
    { width: 7, align: 'right', fields: { Minutes: 'worked_minutes' } },
    { width: 7, align: 'right', fields: { Hours: calculateHoursSql('worked_minutes') } },
    { width: 10, align: 'right', fields: { 'Unconfirmed shifts': 'unconfirmed_count' } },
    { width: 10, align: 'right', fields: { 'Unconfirmed minutes': 'unconfirmed_minutes' } },
  ],
  source: `
    FROM (
      SELECT user_id, started_at::date AS date, min(started_at) AS first_started_at,
        max(ended_at) AS last_ended_at, count(worked_minutes) AS shift_count,
        coalesce(sum(worked_minutes), 0) AS worked_minutes,
        count(*) - count(worked_minutes) AS unconfirmed_count,
        coalesce(sum(duration_minutes) FILTER (WHERE worked_minutes IS NULL), 0)
          AS unconfirmed_minutes
      FROM shifts
      WHERE site_id = $1 AND started_at >= $2 AND started_at < $3
      GROUP BY user_id, started_at::date
    ) AS days
    JOIN users ON users.id = user_id
    ORDER BY lower(display_name), user_id, date`,
  summaryFields: { date: 'date', guardId: 'user_id' },

  summarizeRows(rows) {
    const rowsByPerson = groupRows(rows, 'guardId');
    return {
      figures: {
        Hours: formatNumber(sumHours(rows), 2),
        Minutes: formatNumber(sumField(rows, 'Minutes')),
        People: formatNumber(rowsByPerson.length),
        'Unconfirmed shifts': formatNumber(sumField(rows, 'Unconfirmed shifts')),
      },
      chart: { title: 'Hours by day', totals: calculateDailyTotals(rows, sumHours) },
      breakdown: {
        title: 'Totals per person',
        headers: ['Guard', 'Employee number', 'Shifts', 'Minutes', 'Hours', 'Unconfirmed shifts'],
        labelCount: 2,
        rows: sortByFirstCell(rowsByPerson.map(summarizePerson)),
      },
    };
  },
};
