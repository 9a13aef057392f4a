import { formatDateSql, getLocalTimeSql } from './sqlExpressions.js';
import { calculateDailyTotals, formatNumber, formatRowCount, sumField } from './totals.js';

/**
 * Lists the visitors who have a visit or a booking in the range. Counts and times cover only the
 * range, and a visit counts once it is checked in.
 *
 * @type {import('./index.js').ReportDefinition}
 */
export const visitorReport = {
  recordName: 'Visitors',
  columns: [
    { width: 20, fields: { Visitor: 'full_name' } },
    { width: 18, fields: { Company: 'company' } },
    { width: 20, fields: { Phone: 'phone', Email: 'email' } },
    { width: 12, fields: { 'First visit': getLocalTimeSql('first_check_in_at') } },
    { width: 12, fields: { 'Last visit': getLocalTimeSql('last_check_in_at') } },
    { width: 6, align: 'right', fields: { Visits: 'visit_count' } },
    { width: 9, align: 'right', fields: { 'Unused bookings': 'unused_booking_count' } },
  ],
  source: `
    FROM (
      SELECT visitor_id, count(check_in_at) AS visit_count,
        count(*) - count(check_in_at) AS unused_booking_count,
        min(check_in_at) AS first_check_in_at, max(check_in_at) AS last_check_in_at,
        array_remove(array_agg(${formatDateSql('check_in_at')}), NULL) AS check_in_dates
      FROM visits
      WHERE site_id = $1 AND sort_timestamp >= $2 AND sort_timestamp < $3
      GROUP BY visitor_id
    ) AS totals
    JOIN visitors ON visitors.id = visitor_id
    ORDER BY lower(full_name), visitors.id`,
  summaryFields: { checkInDates: 'check_in_dates' },

  summarizeRows(rows) {
    const visitorDays = rows.flatMap((row) =>
      [...new Set(row.checkInDates)].map((date) => ({ date }))
    );
    return {
      figures: {
        Visitors: formatRowCount(rows),
        Visits: formatNumber(sumField(rows, 'Visits')),
        'Came more than once': formatRowCount(rows, (row) => row.Visits > 1),
        'Booked only': formatRowCount(rows, (row) => row.Visits === 0),
      },
      chart: { title: 'Visitors by day', totals: calculateDailyTotals(visitorDays) },
    };
  },
};
