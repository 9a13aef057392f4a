import { formatNumber } from '../definitions/totals.js';
import { formatDate } from './content.js';
import { drawText } from './drawText.js';
import { COLORS, TEXT_STYLES } from './theme.js';

/**
 * @typedef {object} Chart
 * @property {string} title
 * @property {string[]} dates
 * @property {Map<string, number>} totals By date.
 * @property {Map<string, number>} [targets] By date. Each is a lighter bar behind its total.
 * @property {[string, string]} [legend] The names of `totals` and `targets`.
 */

export const FIGURE_CARD = { width: 130, height: 56, gap: 8, padding: 12, radius: 8 };

const PLOT_MARGINS = { left: 44, right: 20, top: 32, bottom: 24 };
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;
const MAX_DATE_LABEL_COUNT = 8;
const LEGEND_ITEM = { width: 56, swatchSize: 7, labelOffset: 11 };

function drawCard(doc, { x, y, width, height }) {
  doc.roundedRect(x, y, width, height, FIGURE_CARD.radius).lineWidth(0.75).stroke(COLORS.border);
}

export function drawFigures(doc, figures, { cardWidth, columnCount, ...origin }) {
  const { height, gap, padding } = FIGURE_CARD;
  Object.entries(figures).forEach(([label, value], index) => {
    const x = origin.x + (index % columnCount) * (cardWidth + gap);
    const y = origin.y + Math.floor(index / columnCount) * (height + gap);
    drawCard(doc, { x, y, width: cardWidth, height });
    const labelY = drawText(doc, value, TEXT_STYLES.figure, { x: x + padding, y: y + 9 });
    drawText(doc, label, TEXT_STYLES.detail, { x: x + padding, y: labelY });
  });
}

/** An axis end of at least `maxValue`, whose half is a round integer too. */
function calculateAxisMaximum(maxValue) {
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}

function drawLegend(doc, labels, right, y) {
  const { width, swatchSize, labelOffset } = LEGEND_ITEM;
  [COLORS.primary, COLORS.target].forEach((color, index) => {
    const x = right - (labels.length - index) * width;
    doc.rect(x, y + 1.5, swatchSize, swatchSize).fill(color);
    drawText(doc, labels[index], TEXT_STYLES.detail, { x: x + labelOffset, y });
  });
}

/** @param {Chart} chart */
export function drawBarChart(doc, { title, dates, totals, targets = new Map(), legend }, box) {
  const left = box.x + PLOT_MARGINS.left;
  const right = box.x + box.width - PLOT_MARGINS.right;
  const bottom = box.y + box.height - PLOT_MARGINS.bottom;
  drawCard(doc, box);
  drawText(doc, title, TEXT_STYLES.label, { x: box.x + FIGURE_CARD.padding, y: box.y + 10 });
  if (legend) drawLegend(doc, legend, right, box.y + 10);

  const axisMaximum = calculateAxisMaximum(Math.max(0, ...totals.values(), ...targets.values()));
  const scale = (bottom - box.y - PLOT_MARGINS.top) / axisMaximum;
  for (const value of [0, axisMaximum / 2, axisMaximum]) {
    const lineY = bottom - value * scale;
    doc.moveTo(left, lineY).lineTo(right, lineY).lineWidth(0.5).stroke(COLORS.border);
    const labelBox = { x: left - 6, y: lineY - 5, align: 'right' };
    drawText(doc, formatNumber(value), TEXT_STYLES.detail, labelBox);
  }

  const dayWidth = (right - left) / dates.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO);
  const labelInterval = Math.ceil(dates.length / MAX_DATE_LABEL_COUNT);
  dates.forEach((date, index) => {
    const centerX = left + (index + 0.5) * dayWidth;
    const drawBar = (value, color) =>
      doc.rect(centerX - barWidth / 2, bottom - value * scale, barWidth, value * scale).fill(color);
    if (targets.get(date) > 0) drawBar(targets.get(date), COLORS.target);
    if (totals.get(date) > 0) drawBar(totals.get(date), COLORS.primary);
    if (index % labelInterval === 0) {
      const labelBox = { x: centerX, y: bottom + 4, align: 'center' };
      drawText(doc, formatDate(date, 'd LLL'), TEXT_STYLES.detail, labelBox);
    }
  });
}

/** Draws all of the photo, since it is evidence. */
export function drawPhoto(doc, jpeg, { x, y, width, height }) {
  doc.rect(x, y, width, height).fill(COLORS.photoBackground);
  doc.image(Buffer.from(jpeg), x, y, { fit: [width, height], align: 'center', valign: 'center' });
}
