import { DAY_MS } from './time.js';

export const DATE_PRESET_LABELS = {
  today: 'Today',
  last_7_days: 'Last 7 days',
  this_month: 'This month',
  last_month: 'Last month',
};

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** `from` and `to` are inclusive. */
export function countDays({ from, to }) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDates(range) {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

/** Returns the inclusive `{from, to}` of `preset` at a site whose date is `today`. */
export function getPresetRange(preset, today) {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const rangesByPreset = {
    today: { from: today, to: today },
    last_7_days: { from: addDays(today, -6), to: today },
    this_month: { from: getMonthStart(today), to: today },
    last_month: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
  };
  return rangesByPreset[preset];
}

/** @param z The caller's zod module. */
export function createPresetSchema(z) {
  return z
    .enum(Object.keys(DATE_PRESET_LABELS), 'Choose a preset')
    .optional()
    .meta({ description: "Replaces `from` and `to` with each site's own dates." });
}
