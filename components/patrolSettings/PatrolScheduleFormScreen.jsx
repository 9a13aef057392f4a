import { useWatch } from 'react-hook-form';

import {
  formatSchedulePreview,
  getScheduleFormValues,
  scheduleFormSchema,
} from './patrolScheduleForm';
import {
  createPatrolSchedule,
  deletePatrolSchedule,
  updatePatrolSchedule,
} from '../../api/patrolSchedules';
import { patrolScheduleCollection as collection } from '../../caching/scheduledPatrolQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import FormPickerField from '../common/FormPickerField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import WeeklyWindowFields from '../common/WeeklyWindowFields';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { WEEKLY_WINDOW_FIELD_VIEWS } from '../common/weeklyWindowForm';
import { usePatrolRoutesById } from '../scheduledPatrols/useScheduledPatrols';

const INTERVAL_LABEL = 'Minutes between rounds';
const GRACE_LABEL = 'Minutes of grace';

/** Edits `route.params.schedule`, or creates a schedule when it is undefined. */
export default function PatrolScheduleFormScreen({ route }) {
  const schedule = useLiveRecord(collection, route.params.schedule);
  const id = useRecordId(schedule?.id);
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const patrolRoutes = [...usePatrolRoutesById().values()];
  const routeNames = Object.fromEntries(patrolRoutes.map((item) => [item.id, item.name]));

  const form = useEditForm({
    schema: scheduleFormSchema,
    record: schedule,
    fieldViews: {
      routeId: { label: 'Route', format: (routeId) => routeNames[routeId] ?? 'A deleted route' },
      ...WEEKLY_WINDOW_FIELD_VIEWS,
      intervalMin: { label: INTERVAL_LABEL },
      graceMin: { label: GRACE_LABEL },
    },
    getFormValues: (fields) => getScheduleFormValues({ routeId: patrolRoutes[0]?.id, ...fields }),
    onCreate: (fields) =>
      saveRecord(collection, (client) =>
        createPatrolSchedule(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) => saveRecord(collection, (client) => updatePatrolSchedule(client, id, edit)),
    onSuccess: useSuccessHandler('Schedule saved'),
  });
  const previewText = formatSchedulePreview(useWatch({ control: form.methods.control }));

  const deletion = {
    recordName: 'schedule',
    confirmationMessage: 'No more rounds will be due. Past rounds are kept.',
    onDelete: () => deleteRecord(collection, id, (client) => deletePatrolSchedule(client, id)),
  };

  return (
    <FormScreen
      title={schedule ? 'Edit schedule' : 'New schedule'}
      form={form}
      submitLabel="Save schedule"
      deletion={schedule && deletion}>
      <FormPickerField name="routeId" label="Route" options={routeNames} isRequired />
      <WeeklyWindowFields nextField="intervalMin" />
      <FormTextField
        name="intervalMin"
        label={INTERVAL_LABEL}
        isRequired
        inputMode="numeric"
        nextField="graceMin"
      />
      {previewText && <Notice tone="indigo" icon="time-outline" text={previewText} />}
      <FormTextField name="graceMin" label={GRACE_LABEL} isRequired inputMode="numeric" />
      <AppText variant="secondary">
        Supervisors are alerted when a round has not started by the end of its grace. What you save
        applies from now on, and never changes past rounds.
      </AppText>
    </FormScreen>
  );
}
