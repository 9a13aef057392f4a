import { ALERT_TYPES } from '@gatebook/domain/alerts';
import {
  formatIncidentReference,
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_SEVERITY_LABELS,
} from '@gatebook/domain/incidents';

import { formatNumber, formatRowCount, groupRows } from '../definitions/totals.js';
import { buildNote, buildParagraph, buildTotalsTable, formatTimestamp } from '../pdf/content.js';

/** A device's clock can put `endAt` before `startAt`. */
function countSeconds(startAt, endAt) {
  return Math.max(0, (endAt - startAt) / 1000);
}

function formatPreciseDuration(totalSeconds) {
  const seconds = Math.round(totalSeconds);
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds} s`;
  if (minutes < 60) return `${minutes} min ${seconds % 60} s`;
  return `${formatNumber(Math.floor(minutes / 60))} h ${minutes % 60} min`;
}

function formatElapsedTime(startAt, endAt) {
  return endAt && formatPreciseDuration(countSeconds(startAt, endAt));
}

/** In ascending order. */
function listResponseSeconds(alerts) {
  return alerts
    .filter(({ acknowledgedAt }) => acknowledgedAt)
    .map(({ raisedAt, acknowledgedAt }) => countSeconds(raisedAt, acknowledgedAt))
    .sort((first, second) => first - second);
}

function calculateMedian(sortedValues) {
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

function summarizeAlertType(alerts) {
  const seconds = listResponseSeconds(alerts);
  const responseTimes =
    seconds.length > 0
      ? [calculateMedian(seconds), seconds.at(-1)].map(formatPreciseDuration)
      : ['–', '–'];
  const { label } = ALERT_TYPES[alerts[0].type];
  return [label, formatRowCount(alerts), formatRowCount(seconds), ...responseTimes];
}

function buildEmptySection(title) {
  return { title, paragraphs: [buildNote(`No ${title.toLowerCase()} on these dates.`)] };
}

export function buildAlertSection({ alerts }) {
  if (alerts.length === 0) return buildEmptySection('Alerts');
  return {
    title: 'Alerts',
    table: buildTotalsTable(
      ['Alert', 'Raised', 'Acknowledged', 'Median response', 'Longest response'],
      groupRows(alerts, 'type').map(summarizeAlertType)
    ),
    paragraphs: [
      buildNote('Response is the time until a supervisor first acknowledged the alert.'),
    ],
    keepsTogether: true,
  };
}

export function buildAlertListSection({ alerts }, timezone) {
  const rows = alerts.map(({ type, raisedAt, acknowledgedAt, resolvedAt }) => [
    formatTimestamp(raisedAt, timezone),
    ALERT_TYPES[type].label,
    formatElapsedTime(raisedAt, acknowledgedAt) ?? 'Not acknowledged',
    formatElapsedTime(raisedAt, resolvedAt) ?? 'Still open',
  ]);
  const headers = ['Raised', 'Alert', 'Response', 'Resolved after'];
  return { title: 'Each alert', table: buildTotalsTable(headers, rows, 2) };
}

export function buildEvacuationSection({ evacuations }, timezone) {
  if (evacuations.length === 0) return buildEmptySection('Evacuations');
  const rows = evacuations.map(({ startedAt, endedAt, personCount, safeCount }) => [
    formatTimestamp(startedAt, timezone),
    formatElapsedTime(startedAt, endedAt && new Date(endedAt)) ?? 'In progress',
    ...[personCount, safeCount, personCount - safeCount].map((count) => formatNumber(count)),
  ]);
  const headers = ['Started', 'Lasted', 'People', 'Marked safe', 'Not marked'];
  return { title: 'Evacuations', table: buildTotalsTable(headers, rows) };
}

function buildIncidentTotalsSection(incidents) {
  const severities = Object.keys(INCIDENT_SEVERITY_LABELS);
  const rows = groupRows(incidents, 'category').map((group) => [
    INCIDENT_CATEGORY_LABELS[group[0].category],
    ...severities.map((severity) => formatRowCount(group, (row) => row.severity === severity)),
    formatRowCount(group),
    formatRowCount(group, (row) => row.status === 'open'),
  ]);
  const headers = ['Category', ...Object.values(INCIDENT_SEVERITY_LABELS), 'Total', 'Still open'];
  return { title: 'Incidents', table: buildTotalsTable(headers, rows), keepsTogether: true };
}

function buildIncidentSection(incident, timezone) {
  const { severity, category, closedAt, closingNote, photos, photoCount } = incident;
  const details = [
    formatTimestamp(incident.occurredAt, timezone),
    incident.locationText,
    `${INCIDENT_SEVERITY_LABELS[severity]} severity`,
    closedAt ? `Closed ${formatTimestamp(closedAt, timezone)}` : 'Still open',
  ];
  const paragraphs = [
    buildNote(details.filter(Boolean).join(' · ')),
    buildParagraph(incident.description),
    closingNote && buildParagraph(`Outcome: ${closingNote}`),
    photos.length < photoCount && buildNote("The photos are in this incident's own PDF."),
  ];
  return {
    title: `${formatIncidentReference(incident)} · ${INCIDENT_CATEGORY_LABELS[category]}`,
    paragraphs: paragraphs.filter(Boolean),
    photos,
    photosPerRow: 3,
    keepsTogether: true,
  };
}

export function buildIncidentSections({ incidents }, timezone) {
  if (incidents.length === 0) return [buildEmptySection('Incidents')];
  return [
    buildIncidentTotalsSection(incidents),
    ...incidents.map((incident) => buildIncidentSection(incident, timezone)),
  ];
}
