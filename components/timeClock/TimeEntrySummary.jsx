import { calculateShiftMinutes } from '@gatebook/domain/timeEntries';

import { formatMetres, getShiftBadge, isAddedBySupervisor } from './timeClockText';
import { useSiteTime } from '../../hooks/useSiteTime';
import { formatDuration } from '../../utils/dates';
import DetailPanel from '../common/DetailPanel';

const COORDINATE_DIGIT_COUNT = 5;

function getPositionRows({ lat, lng, accuracyM, distanceM }) {
  if (distanceM === null) return {};
  return {
    'From site centre': formatMetres(distanceM),
    Accuracy: `±${formatMetres(accuracyM)}`,
    Position: [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', '),
  };
}

function describeShift(shift) {
  return shift.endedAt ? formatDuration(calculateShiftMinutes(shift)) : getShiftBadge(shift).label;
}

export default function TimeEntrySummary({ entry, shift }) {
  const { formatTimestamp } = useSiteTime();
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
          Shift: shift && describeShift(shift),
          'Device time': formatOtherTime(entry.deviceAt),
          [isAdded ? 'Added' : 'Received']: formatOtherTime(entry.receivedAt),
          [isAdded ? 'Entered by' : 'Corrected by']: entry.correctedByName,
          Reason: entry.correctionReason,
        }}
      />
    </>
  );
}
