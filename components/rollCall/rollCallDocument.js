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

const COLUMNS = [
  { label: 'Name', getText: ({ fullName }) => fullName },
  { label: 'Type', getText: ({ kind }) => PERSON_KIND_LABELS[kind] },
  { label: 'Company', getText: ({ company }) => company },
  { label: 'Host', getText: ({ hostName }) => hostName },
  { label: 'Destination', getText: ({ destination }) => destination },
  {
    label: 'Status',
    getText: (person, timezone) =>
      getPersonBadge(person, (timestamp) => formatTime(timestamp, timezone)).label,
  },
];

function buildPersonRow(person, timezone) {
  const cellsHtml = COLUMNS.map(
    ({ getText }) => `<td>${escapeHtml(getText(person, timezone) ?? '')}</td>`
  );
  return `<tr class="${person.safeAt ? 'safe' : 'missing'}">${cellsHtml.join('')}</tr>`;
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
  const headersHtml = COLUMNS.map(({ label }) => `<th>${label}</th>`);
  const rowsHtml = sortPeopleMissingFirst(evacuation.people).map((person) =>
    buildPersonRow(person, timezone)
  );
  const bodyHtml = `
<h1>${escapeHtml(title)}</h1>
<h2>${formatSafeCount(evacuation)}</h2>
${buildDetailsSection({ Result: getEvacuationBadge(evacuation).label, Timezone: timezone })}
${sectionsHtml.join('')}
<table>
<thead><tr>${headersHtml.join('')}</tr></thead>
<tbody>${rowsHtml.join('')}</tbody>
</table>`;

  return {
    ...buildPrintDocument({ title, css: CSS, bodyHtml, pageFormat: getSheetFormat(timezone) }),
    fileName: `roll-call-${formatDateTime(evacuation.startedAt).replace(/\D/g, '-')}.pdf`,
  };
}
