import { VEHICLE_TYPE_LABELS } from '@gatebook/domain/vehicles';
import { VISIT_STATUS_LABELS } from '@gatebook/domain/visits';

import {
  countDigitsSql,
  countMinutesSql,
  formatDateSql,
  getLocalTimeSql,
  getLabelSql,
} from './sqlExpressions.js';
import {
  calculateDailyTotals,
  formatMinorUnits,
  formatRowCount,
  groupRows,
  sortByFirstCell,
  sumField,
} from './totals.js';

function formatAmountSql(amountMinor, currency) {
  const digitCount = countDigitsSql(currency);
  return `CASE WHEN ${currency} IS NOT NULL THEN
    round(${amountMinor} / (10 ^ ${digitCount})::numeric, ${digitCount}) END`;
}

// A quote of "no fee" has no currency of its own.
const QUOTED_CURRENCY_SQL = `CASE WHEN quoted_fee_minor IS NOT NULL THEN
  coalesce(quoted_currency, parking_currency) END`;

function summarizeCurrency(rows) {
  const [{ Currency: currency, digitCount }] = rows;
  return [
    currency,
    formatRowCount(rows, (row) => row.feeMinor > 0),
    formatMinorUnits(sumField(rows, 'feeMinor'), digitCount),
  ];
}

/** @type {import('./index.js').ReportDefinition} */
export const visitReport = {
  recordName: 'Visits',
  columns: [
    {
      width: 16,
      fields: { Visitor: 'full_name', Company: 'company', Phone: 'phone', Email: 'visitors.email' },
    },
    { width: 14, fields: { Host: 'host_name', Purpose: 'purpose', Destination: 'destination' } },
    {
      width: 12,
      fields: {
        Status: getLabelSql('status', VISIT_STATUS_LABELS),
        'Booking code': 'booking_code',
        Scheduled: getLocalTimeSql('scheduled_at'),
      },
    },
    {
      width: 12,
      fields: {
        'Checked in': getLocalTimeSql('check_in_at'),
        'Checked in by': 'check_in_guard.display_name',
      },
    },
    {
      width: 12,
      fields: {
        'Checked out': getLocalTimeSql('check_out_at'),
        'Checked out by': 'check_out_guard.display_name',
      },
    },
    {
      width: 10,
      fields: {
        Plate: 'vehicle_plate',
        'Vehicle type': getLabelSql('vehicle_type', VEHICLE_TYPE_LABELS),
        'Vehicle colour': 'vehicle_colour',
      },
    },
    {
      width: 7,
      align: 'right',
      fields: { 'Duration (min)': countMinutesSql('check_in_at', 'check_out_at') },
    },
    {
      width: 9,
      align: 'right',
      fields: {
        'Parking fee': formatAmountSql('parking_fee_minor', 'parking_currency'),
        Currency: 'parking_currency',
      },
    },
    {
      width: 11,
      align: 'right',
      isLastInCsv: true,
      fields: {
        'Quoted fee': formatAmountSql('quoted_fee_minor', QUOTED_CURRENCY_SQL),
        'Quoted currency': QUOTED_CURRENCY_SQL,
        'Corrected by': 'corrector.display_name',
      },
    },
  ],
  source: `
    FROM visits
    JOIN visitors ON visitors.id = visitor_id
    LEFT JOIN users AS check_in_guard ON check_in_guard.id = check_in_by
    LEFT JOIN users AS check_out_guard ON check_out_guard.id = check_out_by
    LEFT JOIN users AS corrector ON corrector.id = corrected_by
    WHERE visits.site_id = $1 AND sort_timestamp >= $2 AND sort_timestamp < $3
    ORDER BY sort_timestamp, visits.id`,
  summaryFields: {
    date: formatDateSql('sort_timestamp'),
    status: 'status',
    feeMinor: 'parking_fee_minor',
    digitCount: countDigitsSql('parking_currency'),
  },

  summarizeRows(rows) {
    const rowsWithFee = rows.filter((row) => row.Currency);
    return {
      figures: {
        Visits: formatRowCount(rows),
        'Checked in': formatRowCount(rows, (row) => row['Checked in']),
        'Still on site': formatRowCount(rows, (row) => row.status === 'on_site'),
        'With a vehicle': formatRowCount(rows, (row) => row.Plate),
      },
      chart: { title: 'Visits by day', totals: calculateDailyTotals(rows) },
      breakdown: {
        title: 'Parking fees',
        headers: ['Currency', 'Charged visits', 'Total'],
        rows: sortByFirstCell(groupRows(rowsWithFee, 'Currency').map(summarizeCurrency)),
      },
    };
  },
};
