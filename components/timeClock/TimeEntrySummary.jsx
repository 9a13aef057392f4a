import { isShiftOverMaximum } from '@gatebook/domain/timeEntries';

import {
  formatMetres,
  formatShiftDuration,
  getShiftBadge,
  isAddedBySupervisor,
} from './timeClockText';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import DetailPanel from '../common/DetailPanel';

const COORDINATE_DIGIT_COUNT = 5;

function getPositionRows({ lat, lng, accuracyM, distanceM, erasedAt }) {
  if (erasedAt) return { 'Selfie and position': 'Erased after the retention period' };
  if (distanceM === null) return {};
  return {
    'From site centre': formatMetres(distanceM),
    Accuracy: `±${formatMetres(accuracyM)}`,
    Position: [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', '),
  };
}

function describeShift(shift, now) {
  const isCounted = shift.endedAt && !isShiftOverMaximum(shift);
  return isCounted ? formatShiftDuration(shift) : getShiftBadge(shift, now).label;
}

export default function TimeEntrySummary({ entry, shift }) {
  const { formatTimestamp } = useSiteTime();
  const now = useNow();
  const isAdded = isAddedBySupervisor(entry);

  /** Returns null when `timestamp` formats to the same text as the entry's time. */
  function formatOtherTime(timestamp) {
    const text = timestamp && formatTimestamp(timestamp);
    return text === formatTimestamp(entry.at) ? null : text;
  }

  return (
    <>
      <DetailPanel rows={{ ...getPositionRows(entry), 'Override reason': entry.overrideReason }} />
      <DetailPanel
        rows={{
          Shift: shift && describeShift(shift, now),
          'Says they left': shift?.leftAt && formatTimestamp(shift.leftAt),
          'Device time': formatOtherTime(entry.deviceAt),
          [isAdded ? 'Added' : 'Received']: formatOtherTime(entry.receivedAt),
          [isAdded ? 'Entered by' : 'Corrected by']: entry.correctedByName,
          Reason: entry.correctionReason,
        }}
      />
    </>
  );
}
