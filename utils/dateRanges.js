import { DATE_PRESET_LABELS, getPresetRange } from '@gatebook/domain/dateRanges';

import { formatDate } from './dates';

/**
 * Returns `{from, to, label}`, and the `preset` of a selection that has one.
 *
 * @param {{preset: string} | {from: string, to: string}} selection A `preset` is relative to
 *   `today`.
 */
export function resolveDateRange(selection, today) {
  const { preset, from, to } = selection;
  if (preset)
    return { ...getPresetRange(preset, today), preset, label: DATE_PRESET_LABELS[preset] };
  const dates = from === to ? [from] : [from, to];
  return { from, to, label: dates.map((date) => formatDate(date, today)).join(' – ') };
}
