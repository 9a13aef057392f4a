import { addDays, formatDate } from './dates';

function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** Inclusive date ranges by label. */
export function getDateRangePresets(today) {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return {
    Today: { from: today, to: today },
    'Last 7 days': { from: addDays(today, -6), to: today },
    'This month': { from: getMonthStart(today), to: today },
    'Last month': { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
  };
}

/**
 * Returns `{from, to, label}`.
 *
 * @param {{preset: string} | {from: string, to: string}} selection A `preset` is relative to
 *   `today`.
 */
export function resolveDateRange(selection, today) {
  const { preset, from, to } = selection;
  if (preset) return { ...getDateRangePresets(today)[preset], label: preset };
  const dates = from === to ? [from] : [from, to];
  return { from, to, label: dates.map((date) => formatDate(date, today)).join(' – ') };
}
