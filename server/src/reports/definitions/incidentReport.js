import {
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_SEVERITY_LABELS,
  INCIDENT_STATUS_LABELS,
} from '@gatebook/domain/incidents';

import { formatDateSql, getLocalTimeSql, getLabelSql } from './sqlExpressions.js';
import { calculateDailyTotals, formatRowCount } from './totals.js';

// The text of `formatReferenceNumber`. As a number, it would lose its zeros in a spreadsheet.
const REFERENCE_SQL = `to_char(reference_number, 'FM9999990000')`;

/** @type {import('./index.js').ReportDefinition} */
export const incidentReport = {
  recordName: 'Incidents',
  columns: [
    {
      width: 14,
      isLastInCsv: true,
      fields: { Reference: REFERENCE_SQL, Happened: getLocalTimeSql('occurred_at') },
    },
    {
      width: 14,
      fields: {
        Reported: getLocalTimeSql('incidents.created_at'),
        'Reported by': 'reporters.display_name',
      },
    },
    {
      width: 9,
      fields: {
        Severity: getLabelSql('severity', INCIDENT_SEVERITY_LABELS),
        Category: getLabelSql('category', INCIDENT_CATEGORY_LABELS),
      },
    },
    { width: 12, fields: { Location: 'location_text' } },
    { width: 28, fields: { Description: 'description' } },
    {
      width: 21,
      isLastInCsv: true,
      fields: {
        'Closing note': 'closing_note',
        Comments: `(
          SELECT string_agg(display_name || ': ' || text, E'\\n' ORDER BY comments.created_at)
          FROM incident_comments AS comments JOIN users ON users.id = author_id
          WHERE incident_id = incidents.id)`,
      },
    },
    {
      width: 14,
      fields: {
        Status: getLabelSql('status', INCIDENT_STATUS_LABELS),
        Closed: getLocalTimeSql('closed_at'),
        'Closed by': 'supervisors.display_name',
      },
    },
    {
      width: 6,
      align: 'right',
      fields: { Photos: '(SELECT count(*) FROM media WHERE incident_id = incidents.id)' },
    },
  ],
  source: `
    FROM incidents
    JOIN users AS reporters ON reporters.id = reporter_id
    LEFT JOIN users AS supervisors ON supervisors.id = closed_by
    WHERE site_id = $1 AND incidents.created_at >= $2 AND incidents.created_at < $3
    ORDER BY incidents.created_at, incidents.id`,
  summaryFields: {
    date: formatDateSql('incidents.created_at'),
    status: 'status',
    severity: 'severity',
  },

  summarizeRows(rows) {
    return {
      figures: {
        Incidents: formatRowCount(rows),
        'Still open': formatRowCount(rows, (row) => row.status === 'open'),
        'Critical severity': formatRowCount(rows, (row) => row.severity === 'critical'),
        'High severity': formatRowCount(rows, (row) => row.severity === 'high'),
      },
      chart: { title: 'Incidents by day', totals: calculateDailyTotals(rows) },
    };
  },
};
