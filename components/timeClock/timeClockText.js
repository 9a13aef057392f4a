import {
  calculateShiftMinutes,
  isShiftOverMaximum,
  SHIFT_STATE_LABELS,
  TIME_ENTRY_FLAG_LABELS,
} from '@gatebook/domain/timeEntries';

import { formatDuration } from '../../utils/dates';
import { humanizeIdentifier } from '../../utils/text';

const POSITION_FLAGS = ['outside_zone', 'low_accuracy', 'mock_location', 'no_position'];
const FLAG_TONES = { outside_zone: 'red', mock_location: 'red', delayed_sync: 'grey' };

export const ON_SHIFT_BADGE = { label: SHIFT_STATE_LABELS.open, tone: 'green' };
export const MISSING_OUT_BADGE = { label: SHIFT_STATE_LABELS.missing_out, tone: 'red' };
export const OVER_MAXIMUM_BADGE = { label: SHIFT_STATE_LABELS.over_maximum, tone: 'amber' };

export function formatShiftDuration(shift) {
  return formatDuration(calculateShiftMinutes(shift));
}

export function formatMetres(distanceM) {
  return `${Math.round(distanceM)} m`;
}

export function isAddedBySupervisor(entry) {
  return entry.deviceAt === null;
}

export function getFlagBadge(flag) {
  return {
    label: TIME_ENTRY_FLAG_LABELS[flag] ?? humanizeIdentifier(flag),
    tone: FLAG_TONES[flag] ?? 'amber',
  };
}

export function getEntryBadges(entry) {
  if (isAddedBySupervisor(entry)) {
    return [{ label: 'Added by supervisor', tone: 'violet' }, ...entry.flags.map(getFlagBadge)];
  }
  const isInsideZone = !entry.flags.some((flag) => POSITION_FLAGS.includes(flag));
  return [
    isInsideZone && { label: 'Inside zone', tone: 'green' },
    ...entry.flags.map(getFlagBadge),
    entry.correctionReason && { label: 'Corrected', tone: 'violet' },
    !entry.photoPath && !entry.erasedAt && { label: 'Photo pending', tone: 'grey' },
  ].filter(Boolean);
}

export function getShiftBadge(shift, now) {
  const { isOpen, endedAt, isPending } = shift;
  if (isShiftOverMaximum(shift, now)) return { ...OVER_MAXIMUM_BADGE, isPending };
  if (endedAt) return { label: 'Completed', tone: 'grey', isPending };
  return { ...(isOpen ? ON_SHIFT_BADGE : MISSING_OUT_BADGE), isPending };
}
