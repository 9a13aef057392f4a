import { needsShaping } from './fonts.js';
import { containsRtlScript, reverseText, splitIntoRuns } from './textRuns.js';
import { LINE_SPACING } from './theme.js';
import { wrapText } from './wrapText.js';

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

const pagesWithMissingGlyph = new WeakSet();

/** Whether a character that no font has was drawn on the pdfkit `page`. */
export function hasMissingGlyph(page) {
  return pagesWithMissingGlyph.has(page);
}

function getTextOptions(run) {
  // With `features`, pdfkit lays out the whole text at once instead of word by word.
  const features = needsShaping(run.text) ? undefined : [];
  return { features, lineBreak: false, baseline: 'alphabetic' };
}

/**
 * Shaping reorders, splits and shares glyphs, so search and copy need the characters as ActualText.
 * Poppler expects right-to-left ActualText in visual order, and positions it with the matrix at the
 * end of the span, which must therefore be the unflipped one that pdfkit draws text with.
 */
function drawWithActualText(doc, text, drawContent) {
  const flipVertically = () => doc.save().transform(1, 0, 0, -1, 0, doc.page.height);
  flipVertically().markContent('Span', {
    actual: containsRtlScript(text) ? reverseText(text) : text,
  });
  flipVertically();
  drawContent();
  doc.restore().endMarkedContent().restore();
}

/**
 * pdfkit shapes each word together with the space after it, and sets the words from left to right.
 * So right-to-left words are passed in reverse, and the last one's space starts left of `x`.
 */
function drawGlyphs(doc, run, x, baselineY) {
  doc.font(run.font);
  if (containsRtlScript(run.text)) {
    const text = `${run.text.split(' ').reverse().join(' ')} `;
    doc.text(text, x - doc.widthOfString(' '), baselineY, getTextOptions(run));
  } else {
    doc.text(run.text, x, baselineY, getTextOptions(run));
  }
}

function drawRun(doc, run, x, baselineY) {
  const drawContent = () => drawGlyphs(doc, run, x, baselineY);
  if (run.hasMissingGlyph) pagesWithMissingGlyph.add(doc.page);
  if (run.hasMissingGlyph || needsShaping(run.text)) drawWithActualText(doc, run.text, drawContent);
  else drawContent();
}

function measureRuns(doc, runs) {
  return runs.reduce(
    (total, run) => total + doc.font(run.font).widthOfString(run.text, getTextOptions(run)),
    0
  );
}

/** Most lines are one left-aligned run, which needs no measuring. */
function drawLine(doc, line, { x, y, width = 0, align = 'left' }) {
  doc.fontSize(line.style.size).fillColor(line.style.color);
  const runs = splitIntoRuns(line);
  const alignmentFactor = ALIGNMENT_FACTORS[line.align ?? align];
  let runX = alignmentFactor === 0 ? x : x + (width - measureRuns(doc, runs)) * alignmentFactor;
  for (const run of runs) {
    drawRun(doc, run, runX, y + line.style.size);
    if (run !== runs.at(-1)) runX += measureRuns(doc, [run]);
  }
}

/**
 * Draws the result of `wrapText`, and returns the y below it.
 *
 * @param {{x: number, y: number, width?: number, align?: 'left' | 'center' | 'right'}} box Without
 *   a `width`, the text is aligned to `x`.
 */
export function drawLines(doc, lines, box) {
  let { y } = box;
  for (const line of lines) {
    drawLine(doc, line, { ...box, y });
    y += line.style.size * LINE_SPACING;
  }
  return y;
}

export function drawText(doc, text, style, box) {
  return drawLines(doc, wrapText(text, style, box.width), box);
}
