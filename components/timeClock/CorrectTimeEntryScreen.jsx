import TimeCorrectionForm from './TimeCorrectionForm';
import { correctTimeEntry, getTimeEntry } from '../../api/timeEntries';
import { timeEntryCollection } from '../../caching/timeEntryQueries';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useServerWrite } from '../../hooks/useServerWrite';

export default function CorrectTimeEntryScreen({ route }) {
  const entry = usePolledRecord(timeEntryCollection, route.params.entry, getTimeEntry);
  const { saveRecord } = useServerWrite();
  return (
    <TimeCorrectionForm
      title="Correct time"
      submitLabel="Save correction"
      timeLabel={`Clock-${entry.kind} time`}
      entry={entry}
      editedEntry={entry}
      shift={route.params.shift}
      onSubmit={(correction, expectedValues) =>
        saveRecord(timeEntryCollection, (client) =>
          correctTimeEntry(client, entry.id, { ...correction, expectedValues })
        )
      }
    />
  );
}
