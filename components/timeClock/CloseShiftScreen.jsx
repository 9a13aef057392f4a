import TimeCorrectionForm from './TimeCorrectionForm';
import { closeShift } from '../../api/shifts';
import { shiftCollection } from '../../caching/shiftQueries';
import { useServerWrite } from '../../hooks/useServerWrite';

/** `route.params.entry` is the shift's clock-in. The time has no default, so it must be entered. */
export default function CloseShiftScreen({ route }) {
  const { entry } = route.params;
  const { saveRecord } = useServerWrite();
  return (
    <TimeCorrectionForm
      title="Close shift"
      submitLabel="Add clock-out"
      timeLabel="Clock-out time"
      entry={entry}
      shift={{ siteId: entry.siteId, startedAt: entry.at, maxMinutes: entry.maxShiftMinutes }}
      onSubmit={(correction) =>
        saveRecord(shiftCollection, (client) => closeShift(client, entry.id, correction))
      }
    />
  );
}
