import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import { addPatrolScan } from '../../api/patrolSessions';
import { patrolSessionCollection } from '../../caching/patrolQueries';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSiteTime } from '../../hooks/useSiteTime';
import { combineDateAndTime } from '../../utils/dates';
import DetailPanel from '../common/DetailPanel';
import FormDateTimeFields from '../common/FormDateTimeFields';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

// The time input has the API's field name, so that `error.field` matches it.
const formSchema = z.object({
  date: z.iso.date(),
  scannedAt: timeOfDaySchema,
  reason: createTextFields(z).reason,
});

export default function AddPatrolScanScreen({ route }) {
  const { session, checkpoint } = route.params;
  const { timezone, getDate, formatTimestamp } = useSiteTime();
  const { saveRecord } = useServerWrite();

  const form = useValidatedForm({
    schema: formSchema.check(createSkippedTimeCheck(timezone, 'scannedAt')),
    defaultValues: { date: getDate(session.startedAt), scannedAt: '', reason: '' },
    onSubmit: ({ date, scannedAt, reason }) =>
      saveRecord(patrolSessionCollection, (client) =>
        addPatrolScan(client, session.id, {
          checkpointId: checkpoint.id,
          scannedAt: combineDateAndTime(date, scannedAt, timezone),
          reason,
        })
      ),
    onSuccess: useSuccessHandler('Scan added'),
  });

  return (
    <FormScreen title="Add a scan" form={form} submitLabel="Add scan">
      <DetailPanel
        rows={{
          Checkpoint: checkpoint.name,
          Guard: session.guardName,
          'Patrol started': formatTimestamp(session.startedAt),
          'Patrol ended': session.endedAt && formatTimestamp(session.endedAt),
        }}
      />
      <FormDateTimeFields timeName="scannedAt" nextField="reason" />
      <FormTextField name="reason" label="Reason" isRequired />
    </FormScreen>
  );
}
