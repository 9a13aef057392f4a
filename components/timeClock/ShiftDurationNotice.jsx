import { calculateShiftMinutes, isShiftOverMaximum } from '@gatebook/domain/timeEntries';

import { formatShiftDuration } from './timeClockText';
import Notice from '../common/Notice';

/** The hours that a form would give `shift`. Renders nothing unless its end follows its start. */
export default function ShiftDurationNotice({ shift }) {
  if (!shift.startedAt || calculateShiftMinutes(shift) <= 0) return null;
  const text = `That is a shift of ${formatShiftDuration(shift)}`;
  return isShiftOverMaximum(shift) ? (
    <Notice text={`${text}, which counts only once it is confirmed`} />
  ) : (
    <Notice tone="indigo" icon="time-outline" text={text} />
  );
}
