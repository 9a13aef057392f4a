import TimeCorrectionForm from './TimeCorrectionForm';
import { correctTimeEntry } from '../../api/timeEntries';
import { timeEntryCollection } from '../../caching/timeEntryQueries';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSiteTime } from '../../hooks/useSiteTime';

export default function CorrectTimeEntryScreen({ route }) {
  const { entry } = route.params;
  const { formatTime } = useSiteTime();
  const { saveRecord } = useServerWrite();
  return (
    <TimeCorrectionForm
      title="Correct time"
      submitLabel="Save correction"
      timeLabel={`Clock-${entry.kind} time`}
      entry={entry}
      initialTime={formatTime(entry.at)}
      onSubmit={(correction) =>
        saveRecord(timeEntryCollection, (client) => correctTimeEntry(client, entry.id, correction))
      }
    />
  );
}
