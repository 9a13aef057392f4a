import { DateTime } from 'luxon';

import { TEXT_STYLES } from './theme.js';

export function formatDate(date, pattern = 'd LLLL yyyy') {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat(pattern);
}

export function formatRange({ from, to }) {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatTimestamp(time, zone) {
  return DateTime.fromJSDate(new Date(time), { zone, locale: 'en' }).toFormat('d LLL yyyy, HH:mm');
}

export function buildParagraph(text) {
  return { text, style: TEXT_STYLES.paragraph };
}

export function buildNote(text) {
  return { text, style: TEXT_STYLES.note };
}

/** A table whose first `labelCount` columns are text, and whose others are figures. */
export function buildTotalsTable(headers, rows, labelCount = 1) {
  const columns = headers.map((header, index) =>
    index < labelCount
      ? { headers: [header], width: 3 }
      : { headers: [header], width: 2, align: 'right' }
  );
  return { columns, rows };
}
