import { REPORT_TYPE_LABELS } from '@gatebook/domain/reports';
import { DateTime } from 'luxon';
import PDFDocument from 'pdfkit';

import { REPORT_DEFINITIONS } from '../definitions/index.js';
import { drawSummary } from './drawSummary.js';
import { drawLines, drawText } from './drawText.js';
import { wordmarkFont } from './fonts.js';
import { CELL_PADDING, countPages, layOutTables } from './tableLayout.js';
import { COLORS, CONTENT, SECTION_GAP, TEXT_STYLES } from './theme.js';

const HEADER_BASELINE_Y = 44;
const FOOTER_Y = 562;
const WORDMARK_SIZE = 18;
const FULL_WIDTH = { x: CONTENT.left, width: CONTENT.width };

function formatDate(date) {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('d LLLL yyyy');
}

function buildCaptions({ type, from, to, sites, siteLabel, authorName }) {
  const hasOneTimezone = sites.every((site) => site.timezone === sites[0].timezone);
  const zone = hasOneTimezone ? sites[0].timezone : 'UTC';
  const createdAt = DateTime.local({ zone, locale: 'en' }).toFormat('yyyy-MM-dd HH:mm');
  return {
    title: `${REPORT_TYPE_LABELS[type]} report`,
    site: siteLabel,
    range: from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`,
    timezone: hasOneTimezone ? `Times in ${zone}` : "Times in each site's timezone",
    origin: `Created ${createdAt} (${zone}) by ${authorName}`,
  };
}

function buildBreakdownTable({ title, headers, rows }) {
  return {
    title,
    width: CONTENT.width / 2,
    columns: headers.map((header, index) =>
      index === 0
        ? { headers: [header], width: 3 }
        : { headers: [header], width: 2, align: 'right' }
    ),
    rows: rows.map((row) => row.map((value) => [value])),
  };
}

function buildSiteTable(definition, site) {
  const columns = definition.columns.map(({ fields, ...column }) => ({
    ...column,
    headers: Object.keys(fields),
  }));
  return {
    title: `${definition.recordName} at ${site.name} (${site.timezone})`,
    width: CONTENT.width,
    columns,
    rows: site.rows.map((row) =>
      columns.map(({ headers }) => headers.map((header) => row[header]))
    ),
  };
}

/** Returns the y below the title. */
function drawTitle(doc, { title, site, range, timezone }) {
  const siteY = drawText(doc, title, TEXT_STYLES.title, { ...FULL_WIDTH, y: CONTENT.top });
  const rangeY = drawText(doc, site, TEXT_STYLES.heading, { ...FULL_WIDTH, y: siteY });
  return drawText(doc, `${range} · ${timezone}`, TEXT_STYLES.subtitle, {
    ...FULL_WIDTH,
    y: rangeY,
  });
}

function drawBlock(doc, { kind, cells, y, width, height }) {
  if (kind === 'header') doc.roundedRect(CONTENT.left, y, width, height, 4).fill(COLORS.tint);
  if (kind === 'body') doc.rect(CONTENT.left, y + height, width, 0.5).fill(COLORS.border);
  for (const { lines, ...box } of cells) drawLines(doc, lines, { ...box, y: y + CELL_PADDING.y });
}

function drawHeaderAndFooter(doc, { title, range, origin }, pageLabel) {
  const { detail } = TEXT_STYLES;
  const rightEdge = { x: CONTENT.right, align: 'right' };
  doc
    .font(wordmarkFont, WORDMARK_SIZE)
    .fillColor(COLORS.primary)
    .text('Gatebook', CONTENT.left, HEADER_BASELINE_Y, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
  drawText(doc, `${title} · ${range}`, detail, {
    ...rightEdge,
    y: HEADER_BASELINE_Y - detail.size,
  });
  drawText(doc, origin, detail, { x: CONTENT.left, y: FOOTER_Y, width: CONTENT.width * 0.85 });
  drawText(doc, pageLabel, detail, { ...rightEdge, y: FOOTER_Y });
}

/**
 * Yields the bytes of the PDF as its pages are drawn.
 *
 * @param {import('../service.js').Report} report Each of its sites has `rows`.
 */
export function* renderReport(report) {
  const definition = REPORT_DEFINITIONS[report.type];
  const rows = report.sites.flatMap((site) => site.rows);
  const summary = definition.summarizeRows(rows);
  const tables = report.sites.map((site) => buildSiteTable(definition, site));
  if (summary.breakdown) tables.unshift(buildBreakdownTable(summary.breakdown));

  const captions = buildCaptions(report);
  const doc = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    lang: 'en',
    pdfVersion: '1.5',
    info: { Title: `${captions.title}, ${captions.site}, ${captions.range}`, Creator: 'Gatebook' },
  });
  const tablesY = drawSummary(doc, summary, report, drawTitle(doc, captions) + SECTION_GAP);
  if (rows.length === 0) {
    const notice = `No ${definition.recordName.toLowerCase()} on these dates.`;
    drawText(doc, notice, TEXT_STYLES.subtitle, { ...FULL_WIDTH, y: tablesY + SECTION_GAP });
  }

  const pageCount = countPages(tables, tablesY);
  let pageNumber = 0;
  for (const { blocks } of layOutTables(tables, tablesY)) {
    pageNumber += 1;
    for (const block of blocks) drawBlock(doc, block);
    drawHeaderAndFooter(doc, captions, `Page ${pageNumber} of ${pageCount}`);
    // Both calls flush the finished page to the document's stream.
    if (pageNumber < pageCount) doc.addPage();
    else doc.end();
    for (let chunk = doc.read(); chunk; chunk = doc.read()) yield chunk;
  }
}
