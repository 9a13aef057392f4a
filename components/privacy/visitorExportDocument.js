import { formatFullTimestamp } from '../../utils/dates';
import { buildPrintDocument, escapeHtml } from '../../utils/html';
import { getSheetFormat } from '../../utils/pageFormats';
import { joinParts } from '../../utils/text';
import { describeChanges } from '../audit/auditChanges';
import { getActionBadge, getRecordTypeLabel } from '../audit/auditLabels';

const CSS = `
body { font-size: 10pt; }
h2, h3 { margin-top: 6mm; break-after: avoid; }
table { width: 100%; margin-top: 3mm; border: 0.2mm solid #999; break-inside: avoid; }
caption { font-weight: bold; text-align: left; }
th, td { padding: 0.5mm 1.5mm; text-align: left; vertical-align: top; }
th { width: 50mm; font-weight: normal; color: #555; }`;

/** @param {[label: string, text: string][]} rows */
function buildTable(rows, caption = '') {
  const rowsHtml = rows.map(
    ([label, text]) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(text)}</td></tr>`
  );
  return `<table><caption>${escapeHtml(caption)}</caption>${rowsHtml.join('')}</table>`;
}

function buildSection(title, tables) {
  return tables.length > 0 ? `<h3>${title}</h3>${tables.join('')}` : '';
}

/** Uses the audit log's formats, which also cover the fields that are added later. */
function listRows({ oldValues, newValues }, timezone) {
  // No date is in the year of an empty `today`, so each is written with its own.
  const changes = describeChanges({ oldValues, newValues, namesById: {} }, { timezone, today: '' });
  return changes.map(({ label, oldText, newText }) => [
    label,
    oldValues && newValues ? `${oldText ?? 'None'} → ${newText ?? 'None'}` : (oldText ?? newText),
  ]);
}

/** Omits the `visitor` that each visit and pass embeds. */
function buildRecordSection(title, records, timezone) {
  const tables = records.map(({ visitor, ...newValues }) =>
    buildTable(listRows({ newValues }, timezone))
  );
  return buildSection(title, tables);
}

function buildAuditTable(entry, timezone) {
  const caption = joinParts(
    formatFullTimestamp(entry.receivedAt, timezone),
    getRecordTypeLabel(entry.recordType),
    getActionBadge(entry.action).label,
    entry.reason
  );
  return buildTable(listRows(entry, timezone), caption);
}

function buildMentionTable(mention, timezone) {
  const time = formatFullTimestamp(mention.writtenAt, timezone);
  const rows = mention.excerpts.map((excerpt) => ['Text', excerpt]);
  return buildTable(rows, joinParts(time, getRecordTypeLabel(mention.recordType)));
}

function buildVisitorRecordHtml({ site: { name, timezone }, ...record }) {
  const auditTables = record.auditEntries.map((entry) => buildAuditTable(entry, timezone));
  return [
    `<h2>${escapeHtml(name)}</h2><p>Times are in ${escapeHtml(timezone)}.</p>`,
    buildRecordSection('Details', [record.visitor, ...record.mergedVisitors], timezone),
    buildRecordSection('Visits', record.visits, timezone),
    buildRecordSection('Multi-day passes', record.recurringPasses, timezone),
    buildRecordSection('Parking payments', record.feeCollections, timezone),
    buildRecordSection('Watchlist matches', record.watchlistMatches, timezone),
    buildRecordSection('Roll calls', record.rollCallEntries, timezone),
    buildSection('History of changes', auditTables),
  ].join('');
}

/** @param {import('../../api/schema').VisitorExport} visitorExport */
export function buildExportDocument({ exportedAt, visitorRecords, watchlistEntries, mentions }) {
  const [{ visitor, site }] = visitorRecords;
  const title = `Data held about ${visitor.fullName}`;
  const mentionTables = mentions.map((mention) => buildMentionTable(mention, site.timezone));
  const bodyHtml = [
    `<h1>${escapeHtml(title)}</h1>`,
    `<p>Exported ${formatFullTimestamp(exportedAt, site.timezone)} (${escapeHtml(site.timezone)})</p>`,
    ...visitorRecords.map(buildVisitorRecordHtml),
    watchlistEntries.length + mentions.length > 0 ? '<h2>Other records</h2>' : '',
    buildRecordSection('Watchlist entries', watchlistEntries, site.timezone),
    buildSection('Mentions', mentionTables),
  ].join('');
  return buildPrintDocument({
    title,
    css: CSS,
    bodyHtml,
    pageFormat: getSheetFormat(site.timezone),
  });
}
