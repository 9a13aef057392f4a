import { FEE_METHOD_LABELS, isWaived } from '@gatebook/domain/feeCollections';

import { formatCollectedAmount, getReceiptNumber } from './feeCollectionText';
import { formatFullTimestamp } from '../../utils/dates';
import { buildPrintDocument, escapeHtml } from '../../utils/html';
import { RECEIPT_FORMAT } from '../../utils/pageFormats';

// In black only, for receipt printers.
const RECEIPT_CSS = `
main { max-width: 72mm; font-size: 9pt; }
h1 { font-size: 13pt; }
h1, header { text-align: center; }
section { margin-top: 3mm; padding-top: 3mm; border-top: 0.2mm dashed; break-inside: avoid; }
p { display: flex; justify-content: space-between; gap: 3mm; line-height: 1.5; }
p span { flex-shrink: 0; }
p bdi { text-align: right; }
.payment p:first-child { font-size: 12pt; font-weight: 700; }`;

/** A row without a value is omitted. */
function buildSection(className, valuesByLabel) {
  const rows = Object.entries(valuesByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => `<p><span>${label}</span><bdi>${escapeHtml(value)}</bdi></p>`);
  return `<section class="${className}">${rows.join('')}</section>`;
}

/** Returns the print document of the receipt for the `feeCollections` of `visit`. */
export function buildReceiptDocument(visit, feeCollections, site) {
  const formatTime = (timestamp) => timestamp && formatFullTimestamp(timestamp, site.timezone);

  const staySection = buildSection('stay', {
    Visitor: visit.visitor.fullName,
    Plate: visit.vehicle?.plate,
    In: formatTime(visit.checkInAt),
    Out: formatTime(visit.checkOutAt),
  });
  const paymentSections = feeCollections.map((feeCollection) =>
    buildSection('payment', {
      [isWaived(feeCollection) ? 'Waived' : 'Paid']: formatCollectedAmount(feeCollection),
      Method: !isWaived(feeCollection) && FEE_METHOD_LABELS[feeCollection.method],
      Time: formatTime(feeCollection.collectedAt),
      Guard: feeCollection.guardName,
      'Receipt number': getReceiptNumber(feeCollection),
    })
  );

  return buildPrintDocument({
    title: 'Parking receipt',
    css: RECEIPT_CSS,
    pageFormat: RECEIPT_FORMAT,
    bodyHtml: `<main>
      <header><h1>Parking receipt</h1><bdi>${escapeHtml(site.name)}</bdi></header>
      ${staySection}${paymentSections.join('')}
    </main>`,
  });
}
