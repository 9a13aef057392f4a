import {
  formatIncidentReference,
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_SEVERITY_LABELS,
  INCIDENT_STATUS_LABELS,
} from '@gatebook/domain/incidents';
import { getEpochMs } from '@gatebook/domain/time';

import { buildParagraph, formatTimestamp } from './pdf/content.js';
import { renderDocument } from './pdf/renderDocument.js';

const DETAIL_COLUMNS = [
  { headers: ['Happened'], width: 20 },
  { headers: ['Location'], width: 38 },
  { headers: ['Category'], width: 14 },
  { headers: ['Severity'], width: 14 },
  { headers: ['Status'], width: 14 },
];
const TIMELINE_COLUMNS = [
  { headers: ['Time'], width: 20 },
  { headers: ['By'], width: 20 },
  { headers: ['Entry'], width: 60 },
];

function buildDetailRow(incident, timezone) {
  return [
    formatTimestamp(incident.occurredAt, timezone),
    incident.locationText ?? 'Not given',
    INCIDENT_CATEGORY_LABELS[incident.category],
    INCIDENT_SEVERITY_LABELS[incident.severity],
    INCIDENT_STATUS_LABELS[incident.status],
  ];
}

/** A comment can be later than the closure. */
function buildTimelineRows(incident, timezone) {
  const { createdAt, reporterName, comments, closedAt, closedByName, closingNote } = incident;
  const laterEntries = [...comments];
  if (closedAt) {
    const text = closingNote ? `Closed: ${closingNote}` : 'Closed';
    laterEntries.push({ createdAt: closedAt, authorName: closedByName, text });
  }
  laterEntries.sort((first, second) => getEpochMs(first.createdAt) - getEpochMs(second.createdAt));
  return [{ createdAt, authorName: reporterName, text: 'Reported' }, ...laterEntries].map(
    (entry) => [formatTimestamp(entry.createdAt, timezone), entry.authorName, entry.text]
  );
}

/** @param {import('./service.js').Report & {incident: object, photos: Uint8Array[]}} report */
export function renderIncidentPdf(report) {
  const { incident, photos, sites } = report;
  const { timezone } = sites[0];
  return renderDocument(report, {
    layout: 'portrait',
    title: formatIncidentReference(incident),
    period: `Reported ${formatTimestamp(incident.createdAt, timezone)}`,
    originalTextSource: 'The CSV of the incident report',
    sections: [
      { table: { columns: DETAIL_COLUMNS, rows: [buildDetailRow(incident, timezone)] } },
      { title: 'What happened', paragraphs: [buildParagraph(incident.description)] },
      {
        title: 'Timeline',
        table: { columns: TIMELINE_COLUMNS, rows: buildTimelineRows(incident, timezone) },
      },
      { title: 'Photos', photos, photosPerRow: 2 },
    ],
  });
}
