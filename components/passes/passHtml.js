import { buildPassValue, buildRecurringPassValue } from '@gatebook/domain/passes';

import { colors } from '../../theme';
import { formatFullDate, formatFullTimestamp } from '../../utils/dates';
import { buildPrintDocument, buildQrSvg, escapeHtml } from '../../utils/html';
import { CARD_FORMAT, getSheetFormat } from '../../utils/pageFormats';
import { describeValidity } from '../recurringPasses/passText';

const PASS_CSS = `
main { max-width: 120mm; margin: auto; padding: 10mm; text-align: center;
  border: 0.4mm solid ${colors.border}; border-radius: 6mm; }
main + main { break-before: page; }
.kind { font-size: 14pt; font-weight: 600; color: ${colors.primary}; }
.name { margin-top: 4mm; font-size: 24pt; font-weight: 700; }
.code { max-width: 75mm; margin: auto; }
.line { margin-top: 1.5mm; font-size: 13pt; }
.hint { margin-top: 6mm; font-size: 11pt; color: ${colors.muted}; }`;

// In black only, for label printers. iOS prints CSS lengths 7% larger, which the height allows for.
const BADGE_CSS = `
main { display: flex; align-items: center; max-width: 82mm; height: 46mm; padding-left: 3mm;
  border: 0.2mm solid; border-radius: 3mm; }
.text { flex: 1; min-width: 0; }
.code { width: 30mm; }
p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1; overflow: hidden; }
.kind { font-size: 11pt; font-weight: 700; letter-spacing: 0.15em; }
.name { margin: 1mm 0; font-size: 14pt; font-weight: 700; -webkit-line-clamp: 3; }
.line { font-size: 9pt; line-height: 1.25; }`;

/** Returns a `<p>` element for each non-empty value of `texts`. */
function buildParagraphs(className, ...texts) {
  return texts
    .filter(Boolean)
    .map((text) => `<p class="${className}"><bdi>${escapeHtml(text)}</bdi></p>`)
    .join('');
}

async function buildQrElement(qrValue) {
  return `<div class="code">${await buildQrSvg(qrValue)}</div>`;
}

/** @param {{visitor: object, qrValue: string, details: string[]}[]} pages */
async function buildPassPages(title, site, pages) {
  const buildPage = async ({ visitor, qrValue, details }) => `<main>
    ${buildParagraphs('kind', `${title} · ${site.name}`)}
    ${buildParagraphs('name', visitor.fullName)}
    ${await buildQrElement(qrValue)}
    ${buildParagraphs('line', ...details)}
    ${buildParagraphs('hint', 'Show this code when you arrive and leave.')}
  </main>`;
  return buildPrintDocument({
    title,
    css: PASS_CSS,
    pageFormat: getSheetFormat(site.timezone),
    bodyHtml: (await Promise.all(pages.map(buildPage))).join(''),
  });
}

/** Returns the print document of the pass for `booking`, which is scanned at check-in. */
export function buildPassDocument(booking, site) {
  const details = [
    booking.scheduledAt && formatFullTimestamp(booking.scheduledAt, site.timezone),
    `Host: ${booking.hostName}`,
    `Destination: ${booking.destination}`,
    booking.bookingCode && `Booking code: ${booking.bookingCode}`,
  ];
  const page = { visitor: booking.visitor, qrValue: buildPassValue(booking), details };
  return buildPassPages('Visitor pass', site, [page]);
}

/** Returns a print document that has one page for each of `passes`. */
export function buildRecurringPassDocument(passes, site) {
  const pages = passes.map((pass) => ({
    visitor: pass.visitor,
    qrValue: buildRecurringPassValue(pass),
    details: [
      describeValidity(pass, { formatDate: formatFullDate }),
      pass.groupName,
      `Host: ${pass.hostName}`,
      `Destination: ${pass.destination}`,
    ],
  }));
  return buildPassPages('Multi-day pass', site, pages);
}

/** Returns the print document of the visitor badge for `visit`. */
export async function buildBadgeDocument(visit, site) {
  const details = [
    visit.visitor.company,
    `Host: ${visit.hostName}`,
    visit.destination,
    site.name,
    formatFullTimestamp(visit.checkInAt, site.timezone),
  ];
  return buildPrintDocument({
    title: 'Visitor badge',
    css: BADGE_CSS,
    pageFormat: CARD_FORMAT,
    bodyHtml: `<main>
      <div class="text">
        ${buildParagraphs('kind', 'VISITOR')}
        ${buildParagraphs('name', visit.visitor.fullName)}
        ${buildParagraphs('line', ...details)}
      </div>
      ${await buildQrElement(buildPassValue(visit))}
    </main>`,
  });
}
