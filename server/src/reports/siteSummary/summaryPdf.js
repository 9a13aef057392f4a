import { REPORT_TITLES } from '@gatebook/domain/reports';

import { formatMinorUnits, formatNumber, formatRowCount } from '../definitions/totals.js';
import {
  buildNote,
  buildParagraph,
  buildTotalsTable,
  formatRange,
  formatTimestamp,
} from '../pdf/content.js';
import { renderDocument } from '../pdf/renderDocument.js';
import * as daily from './dailySections.js';
import * as events from './eventSections.js';

function listPeriodNotes({ countedUntil }, timezone) {
  if (!countedUntil) return [];
  const time = formatTimestamp(countedUntil, timezone);
  return [buildNote(`This period is not over. The figures run up to ${time}.`)];
}

function buildFigureSection(summary, timezone) {
  return {
    paragraphs: listPeriodNotes(summary, timezone),
    figures: {
      ...daily.buildPatrolFigure(summary),
      ...daily.buildCoverageFigure(summary),
      Visits: formatNumber(summary.visitTotals.visitCount),
      Incidents: formatRowCount(summary.incidents),
      Alerts: formatRowCount(summary.alerts),
      Evacuations: formatRowCount(summary.evacuations),
    },
  };
}

function buildVisitorSection({ visitCount, visitorCount, bookedCount, vehicleCount }) {
  const countsByHeader = {
    Visits: visitCount,
    'Different people': visitorCount,
    'Booked ahead': bookedCount,
    'With a vehicle': vehicleCount,
  };
  const row = Object.values(countsByHeader).map((count) => formatNumber(count));
  return { title: 'Visitors', table: buildTotalsTable(Object.keys(countsByHeader), [row]) };
}

/** A site whose guards collect no fees has no columns for payments. */
function buildParkingSection(parkingTotals) {
  const hasPayments = parkingTotals.some((total) => total.collectedMinor + total.waivedMinor > 0);
  const fieldsByHeader = {
    'Fees charged': 'chargedMinor',
    ...(hasPayments && { Collected: 'collectedMinor', Waived: 'waivedMinor' }),
  };
  const rows = parkingTotals.map((total) => [
    total.currency,
    formatNumber(total.chargedCount),
    ...Object.values(fieldsByHeader).map((field) =>
      formatMinorUnits(total[field], total.digitCount)
    ),
  ]);
  const headers = ['Currency', 'Charged visits', ...Object.keys(fieldsByHeader)];
  return { title: 'Parking', table: buildTotalsTable(headers, rows) };
}

/** @param {import('../service.js').Report & {summary: object}} report */
export function renderSummaryPdf(report) {
  const { type, summary } = report;
  const [site] = report.sites;
  const { comment, visitTotals, parkingTotals } = summary;
  const sections = [
    buildFigureSection(summary, site.timezone),
    comment && { title: "Supervisor's comment", paragraphs: [buildParagraph(comment)] },
    daily.buildPatrolSection(summary),
    daily.buildCoverageSection(summary),
    buildVisitorSection(visitTotals),
    parkingTotals.length > 0 && buildParkingSection(parkingTotals),
    events.buildAlertSection(summary),
    summary.alerts.length > 0 && events.buildAlertListSection(summary, site.timezone),
    events.buildEvacuationSection(summary, site.timezone),
    ...events.buildIncidentSections(summary, site.timezone),
    daily.buildDailySection(summary),
  ];
  return renderDocument(report, {
    layout: 'portrait',
    title: REPORT_TITLES[type],
    period: formatRange(site),
    originalTextSource: 'The CSV of the incident report',
    sections: sections.filter(Boolean),
  });
}
