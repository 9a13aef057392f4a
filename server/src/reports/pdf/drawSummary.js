import { DateTime } from 'luxon';

import { formatNumber } from '../definitions/totals.js';
import { drawText } from './drawText.js';
import { COLORS, CONTENT, TEXT_STYLES } from './theme.js';

const CARD = { width: 130, height: 56, gap: 8, padding: 12, radius: 8 };
const SUMMARY_HEIGHT = 2 * CARD.height + CARD.gap;
const CHART_X = CONTENT.left + 2 * (CARD.width + CARD.gap);
const PLOT_MARGINS = { left: 44, right: 20, top: 32, bottom: 24 };
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;
const MAX_DATE_LABEL_COUNT = 8;

function drawCard(doc, { x, y, width, height }) {
  doc.roundedRect(x, y, width, height, CARD.radius).lineWidth(0.75).stroke(COLORS.border);
}

function drawFigures(doc, figures, startY) {
  Object.entries(figures).forEach(([label, value], index) => {
    const x = CONTENT.left + (index % 2) * (CARD.width + CARD.gap);
    const y = startY + Math.floor(index / 2) * (CARD.height + CARD.gap);
    drawCard(doc, { ...CARD, x, y });
    const labelY = drawText(doc, value, TEXT_STYLES.figure, { x: x + CARD.padding, y: y + 9 });
    drawText(doc, label, TEXT_STYLES.detail, { x: x + CARD.padding, y: labelY });
  });
}

function listDays({ from, to }) {
  const firstDay = DateTime.fromISO(from, { zone: 'utc', locale: 'en' });
  const dayCount = DateTime.fromISO(to, { zone: 'utc' }).diff(firstDay, 'days').days + 1;
  return Array.from({ length: dayCount }, (_, days) => firstDay.plus({ days }));
}

/** An axis end of at least `maxValue`, whose half is a round integer too. */
function calculateAxisMaximum(maxValue) {
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}

function drawBarChart(doc, { title, totals }, days, y) {
  drawCard(doc, { x: CHART_X, y, width: CONTENT.right - CHART_X, height: SUMMARY_HEIGHT });
  drawText(doc, title, TEXT_STYLES.label, { x: CHART_X + CARD.padding, y: y + 10 });

  const left = CHART_X + PLOT_MARGINS.left;
  const right = CONTENT.right - PLOT_MARGINS.right;
  const bottom = y + SUMMARY_HEIGHT - PLOT_MARGINS.bottom;
  const axisMaximum = calculateAxisMaximum(Math.max(0, ...totals.values()));
  const scale = (bottom - y - PLOT_MARGINS.top) / axisMaximum;

  for (const value of [0, axisMaximum / 2, axisMaximum]) {
    const lineY = bottom - value * scale;
    doc.moveTo(left, lineY).lineTo(right, lineY).lineWidth(0.5).stroke(COLORS.border);
    const labelBox = { x: left - 6, y: lineY - 5, align: 'right' };
    drawText(doc, formatNumber(value), TEXT_STYLES.detail, labelBox);
  }

  const dayWidth = (right - left) / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO);
  const labelInterval = Math.ceil(days.length / MAX_DATE_LABEL_COUNT);
  days.forEach((day, index) => {
    const centerX = left + (index + 0.5) * dayWidth;
    const height = (totals.get(day.toISODate()) ?? 0) * scale;
    if (height > 0) {
      doc.rect(centerX - barWidth / 2, bottom - height, barWidth, height).fill(COLORS.primary);
    }
    if (index % labelInterval === 0) {
      const labelBox = { x: centerX, y: bottom + 4, align: 'center' };
      drawText(doc, day.toFormat('d LLL'), TEXT_STYLES.detail, labelBox);
    }
  });
}

/**
 * Draws the figures beside the chart, and returns the y below them.
 *
 * @param {import('../definitions/index.js').ReportSummary} summary
 * @param {{from: string, to: string}} range
 */
export function drawSummary(doc, summary, range, y) {
  drawFigures(doc, summary.figures, y);
  drawBarChart(doc, summary.chart, listDays(range), y);
  return y + SUMMARY_HEIGHT;
}
