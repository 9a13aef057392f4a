import PDFDocument from 'pdfkit';

import { formatTimestamp } from './content.js';
import { drawLines, drawText, hasMissingGlyph } from './drawText.js';
import { wordmarkFont } from './fonts.js';
import { countPages, layOutPages } from './pageLayout.js';
import { CELL_PADDING, COLORS, LINE_SPACING, PAGE_FORMATS, TEXT_STYLES } from './theme.js';
import { wrapText } from './wrapText.js';

/**
 * @typedef {object} PdfContent
 * @property {'landscape' | 'portrait'} layout
 * @property {string} title
 * @property {string} period
 * @property {import('./sectionBlocks.js').Section[]} sections
 * @property {string} originalTextSource Where a reader finds a character that no font has.
 */

const WORDMARK_SIZE = 18;
const LOGO = { maxWidth: 130, gap: 10 };
// Of the page's width.
const BRAND_WIDTH_RATIO = 0.6;
const FOOTER_WIDTH_RATIO = 0.85;
const FOOTER_GAP = 10;

function describeTimes({ sites, authorName }) {
  const hasOneTimezone = sites.every((site) => site.timezone === sites[0].timezone);
  const zone = hasOneTimezone ? sites[0].timezone : 'UTC';
  return {
    timezoneNote: hasOneTimezone ? `Times in ${zone}` : "Times in each site's timezone",
    origin: `Created ${formatTimestamp(Date.now(), zone)} (${zone}) by ${authorName}`,
  };
}

/** Returns the y below the title. */
function drawTitle(doc, { title, siteLabel, subtitle }, { left: x, width, top }) {
  const siteY = drawText(doc, title, TEXT_STYLES.title, { x, width, y: top });
  const subtitleY = drawText(doc, siteLabel, TEXT_STYLES.heading, { x, width, y: siteY });
  return drawText(doc, subtitle, TEXT_STYLES.subtitle, { x, width, y: subtitleY });
}

function drawBlock(doc, { kind, cells = [], y, width, height, drawContent }, { left }) {
  if (kind === 'header') doc.roundedRect(left, y, width, height, 4).fill(COLORS.tint);
  if (kind === 'body') doc.rect(left, y + height, width, 0.5).fill(COLORS.border);
  for (const { lines, ...box } of cells) drawLines(doc, lines, { ...box, y: y + CELL_PADDING.y });
  drawContent?.(doc, y);
}

function drawWordmark(doc, { left, headerCenterY }) {
  doc
    .font(wordmarkFont, WORDMARK_SIZE)
    .fillColor(COLORS.primary)
    .text('Gatebook', left, headerCenterY, { lineBreak: false, baseline: 'middle' });
}

/** A name that needs several lines gets a smaller font. */
function drawBrand(doc, { name, logoImage }, { left, width, headerCenterY, logoHeight }) {
  let x = left;
  if (logoImage) {
    const fit = [LOGO.maxWidth, logoHeight];
    doc.image(logoImage, x, headerCenterY - logoHeight / 2, { fit, valign: 'center' });
    x += Math.min(LOGO.maxWidth, (logoHeight * logoImage.width) / logoImage.height) + LOGO.gap;
  }
  if (!name) return;
  const nameWidth = left + width * BRAND_WIDTH_RATIO - x;
  const fitsOneLine = wrapText(name, TEXT_STYLES.heading, nameWidth).length === 1;
  const style = fitsOneLine ? TEXT_STYLES.heading : TEXT_STYLES.smallPrint;
  const lines = wrapText(name, style, nameWidth);
  const y = headerCenterY - (lines.length * style.size * LINE_SPACING) / 2;
  drawLines(doc, lines, { x, y, width: nameWidth });
}

function drawHeader(doc, { brand, caption }, pageFormat) {
  const { left, width, headerCenterY } = pageFormat;
  if (brand.name || brand.logoImage) drawBrand(doc, brand, pageFormat);
  else drawWordmark(doc, pageFormat);
  const lines = wrapText(caption, TEXT_STYLES.detail);
  const y = headerCenterY - (lines.length * TEXT_STYLES.detail.size * LINE_SPACING) / 2;
  drawLines(doc, lines, { x: left + width, y, align: 'right' });
}

function drawFooter(doc, { origin, pageLabel, originalTextSource }, { left, width, bottom }) {
  const { detail } = TEXT_STYLES;
  const box = { x: left, y: bottom + FOOTER_GAP, width: width * FOOTER_WIDTH_RATIO };
  const noteY = drawText(doc, origin, detail, box);
  if (hasMissingGlyph(doc.page)) {
    const note = `A box on this page is a character that cannot be printed. ${originalTextSource} has it.`;
    drawText(doc, note, detail, { ...box, y: noteY });
  }
  drawText(doc, pageLabel, detail, { x: left + width, y: box.y, align: 'right' });
}

/**
 * Yields the bytes of the PDF as its pages are drawn.
 *
 * @param {import('../service.js').Report} report
 * @param {PdfContent} content
 */
export function* renderDocument(report, { layout, title, period, sections, originalTextSource }) {
  const { siteLabel, organisation } = report;
  const { timezoneNote, origin } = describeTimes(report);
  const pageFormat = PAGE_FORMATS[layout];
  const doc = new PDFDocument({
    size: 'A4',
    layout,
    lang: 'en',
    pdfVersion: '1.5',
    // It would keep every word of the document. fonts.js has a bounded cache instead.
    fontLayoutCache: false,
    info: { Title: `${title}, ${siteLabel}, ${period}`, Creator: 'Gatebook' },
  });
  // An opened image is embedded once for all pages.
  const logoImage = organisation.logo && doc.openImage(Buffer.from(organisation.logo));
  const header = { brand: { name: organisation.name, logoImage }, caption: `${title}\n${period}` };
  const subtitle = `${period} · ${timezoneNote}`;
  const startY = drawTitle(doc, { title, siteLabel, subtitle }, pageFormat);

  const pageCount = countPages(sections, pageFormat, startY);
  let pageNumber = 0;
  for (const { blocks } of layOutPages(sections, pageFormat, startY)) {
    pageNumber += 1;
    for (const block of blocks) drawBlock(doc, block, pageFormat);
    drawHeader(doc, header, pageFormat);
    const pageLabel = `Page ${pageNumber} of ${pageCount}`;
    drawFooter(doc, { origin, pageLabel, originalTextSource }, pageFormat);
    // Both calls flush the finished page to the document's stream.
    if (pageNumber < pageCount) doc.addPage();
    else doc.end();
    for (let chunk = doc.read(); chunk; chunk = doc.read()) yield chunk;
  }
}
