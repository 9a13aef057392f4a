import { sortPeopleMissingFirst } from './personOrder';
import {
  formatSafeCount,
  getEvacuationBadge,
  getPersonBadge,
  getRollCallDetailRows,
  PERSON_KIND_LABELS,
} from './rollCallLabels';
import { formatTime, getLocalDate } from '../../utils/dates';
import { buildPrintDocument, escapeHtml } from '../../utils/html';
import { getSheetFormat } from '../../utils/pageFormats';

const CSS = `
body { font-size: 11pt; }
h2, section, table { margin-top: 4mm; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { min-width: 22mm; padding: 1.5mm; border-bottom: 0.2mm solid; text-align: left; }
.missing { font-weight: bold; }`;

function buildPersonRow(person, timezone) {
  const { fullName, kind, company, hostName, destination, safeAt } = person;
  const status = getPersonBadge(person, (timestamp) => formatTime(timestamp, timezone)).label;
  const cells = [fullName, PERSON_KIND_LABELS[kind], company, hostName, destination, status];
  const cellsHtml = cells.map((text) => `<td>${escapeHtml(text ?? '')}</td>`).join('');
  return `<tr class="${safeAt ? 'safe' : 'missing'}">${cellsHtml}</tr>`;
}

function buildDetailsSection(valuesByLabel) {
  const linesHtml = Object.entries(valuesByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => `<p>${label}: ${escapeHtml(value)}</p>`);
  return `<section>${linesHtml.join('')}</section>`;
}

/** Returns the options of `services.printing.sharePdf`. */
export function buildRollCallDocument(evacuation, { name: siteName, timezone }) {
  const formatDateTime = (timestamp) =>
    `${getLocalDate(timestamp, timezone)} ${formatTime(timestamp, timezone)}`;
  const title = `Roll call: ${siteName}`;
  const sectionsHtml = evacuation.rollCalls.map((rollCall) =>
    buildDetailsSection(getRollCallDetailRows(evacuation, rollCall, formatDateTime))
  );
  const rowsHtml = sortPeopleMissingFirst(evacuation.people).map((person) =>
    buildPersonRow(person, timezone)
  );
  const bodyHtml = `
<h1>${escapeHtml(title)}</h1>
<h2>${formatSafeCount(evacuation)}</h2>
${buildDetailsSection({ Result: getEvacuationBadge(evacuation).label, Timezone: timezone })}
${sectionsHtml.join('')}
<table>
<thead><tr><th>Name</th><th>Type</th><th>Destination</th><th>Status</th></tr></thead>
<tbody>${rowsHtml.join('')}</tbody>
</table>`;

  return {
    ...buildPrintDocument({ title, css: CSS, bodyHtml, pageFormat: getSheetFormat(timezone) }),
    fileName: `roll-call-${formatDateTime(evacuation.startedAt).replace(/\D/g, '-')}.pdf`,
  };
}
