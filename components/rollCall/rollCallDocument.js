import { sortPeopleMissingFirst } from './personOrder';
import { formatSafeCount, getRollCallDetailRows, PERSON_KIND_LABELS } from './rollCallLabels';
import { formatTime, getLocalDate } from '../../utils/dates';
import { buildPrintDocument, escapeHtml } from '../../utils/html';
import { getSheetFormat } from '../../utils/pageFormats';

const CSS = `
body { font-size: 11pt; }
h2, table { margin-top: 4mm; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { min-width: 22mm; padding: 1.5mm; border-bottom: 0.2mm solid; text-align: left; }
.missing { font-weight: bold; }`;

function buildPersonRow({ fullName, kind, destination, safeAt }, timezone) {
  const status = safeAt ? `Safe at ${formatTime(safeAt, timezone)}` : 'Missing';
  const cells = [fullName, PERSON_KIND_LABELS[kind], destination ?? '', status];
  const cellsHtml = cells.map((text) => `<td>${escapeHtml(text)}</td>`).join('');
  return `<tr class="${safeAt ? 'safe' : 'missing'}">${cellsHtml}</tr>`;
}

/** Returns the options of `services.printing.sharePdf`. */
export function buildRollCallDocument(rollCall, { name: siteName, timezone }) {
  const formatDateTime = (timestamp) =>
    `${getLocalDate(timestamp, timezone)} ${formatTime(timestamp, timezone)}`;
  const title = `Roll call: ${siteName}`;
  const details = { ...getRollCallDetailRows(rollCall, formatDateTime), Timezone: timezone };
  const detailsHtml = Object.entries(details).map(
    ([label, value]) => `<p>${label}: ${escapeHtml(value)}</p>`
  );
  const rowsHtml = sortPeopleMissingFirst(rollCall.people).map((person) =>
    buildPersonRow(person, timezone)
  );
  const bodyHtml = `
<h1>${escapeHtml(title)}</h1>
${detailsHtml.join('')}
<h2>${formatSafeCount(rollCall)}</h2>
<table>
<thead><tr><th>Name</th><th>Type</th><th>Destination</th><th>Status</th></tr></thead>
<tbody>${rowsHtml.join('')}</tbody>
</table>`;

  return {
    ...buildPrintDocument({ title, css: CSS, bodyHtml, pageFormat: getSheetFormat(timezone) }),
    fileName: `roll-call-${formatDateTime(rollCall.startedAt).replace(/\D/g, '-')}.pdf`,
  };
}
