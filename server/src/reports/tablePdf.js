import { listDates } from '@gatebook/domain/dateRanges';
import { REPORT_TITLES } from '@gatebook/domain/reports';

import { getOverallRange } from '../sites/dateRange.js';
import { REPORT_DEFINITIONS } from './definitions/index.js';
import { buildNote, buildTotalsTable, formatRange } from './pdf/content.js';
import { renderDocument } from './pdf/renderDocument.js';

// Of the page's width.
const BREAKDOWN_COLUMN_RATIO = 1 / 7;

function buildBreakdownSection({ title, headers, rows, labelCount }) {
  const widthRatio = Math.min(1, headers.length * BREAKDOWN_COLUMN_RATIO);
  return { title, table: { ...buildTotalsTable(headers, rows, labelCount), widthRatio } };
}

function buildSiteSection(definition, site, period) {
  const columns = definition.columns.map(({ fields, ...column }) => ({
    ...column,
    headers: Object.keys(fields),
  }));
  const rows = site.rows.map((row) =>
    columns.map(({ headers }) => headers.map((header) => row[header]))
  );
  const ownPeriod = formatRange(site) === period ? '' : `, ${formatRange(site)}`;
  return {
    title: `${definition.recordName} at ${site.name} (${site.timezone})${ownPeriod}`,
    table: { columns, rows },
  };
}

/** @param {import('./service.js').Report} report Each site has `rows`. */
export function renderTablePdf(report) {
  const { type, sites } = report;
  const definition = REPORT_DEFINITIONS[type];
  const rows = sites.flatMap((site) => site.rows);
  const { figures, chart, breakdown, notice } = definition.summarizeRows(rows, sites);
  const range = getOverallRange(sites);
  const period = formatRange(range);
  const emptyNotice = `No ${definition.recordName.toLowerCase()} on these dates.`;
  const notes = [rows.length === 0 && emptyNotice, notice].filter(Boolean).map(buildNote);

  return renderDocument(report, {
    layout: 'landscape',
    title: REPORT_TITLES[type],
    period,
    originalTextSource: 'The CSV of this report',
    sections: [
      { figures, chart: { ...chart, dates: listDates(range) } },
      notes.length > 0 && { paragraphs: notes },
      breakdown?.rows.length > 0 && buildBreakdownSection(breakdown),
      ...sites
        .filter((site) => site.rows.length > 0)
        .map((site) => buildSiteSection(definition, site, period)),
    ].filter(Boolean),
  });
}
