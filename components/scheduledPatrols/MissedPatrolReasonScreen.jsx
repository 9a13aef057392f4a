import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import { deleteMissedPatrolReason, updateMissedPatrolReason } from '../../api/scheduledPatrols';
import { missedPatrolReasonCollection as collection } from '../../caching/scheduledPatrolQueries';
import { useStores } from '../../contexts/storesContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildMissedPatrolReasonAction } from '../../offline/patrolActions';
import DetailPanel from '../common/DetailPanel';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const formSchema = z.object({ reason: createTextFields(z).reason });

/** Queues a reason for `route.params.scheduledPatrol`, or edits `route.params.missedPatrolReason`. */
export default function MissedPatrolReasonScreen({ route }) {
  const { scheduledPatrol } = route.params;
  const record = useLiveRecord(collection, route.params.missedPatrolReason);
  const id = useRecordId(record?.id);
  const { outbox } = useStores();
  const { saveRecord, deleteRecord } = useServerWrite();
  const { formatTimestamp } = useSiteTime();

  const form = useEditForm({
    schema: formSchema,
    record,
    fieldViews: { reason: { label: 'Reason' } },
    getFormValues: ({ reason = '' }) => ({ reason }),
    onCreate: ({ reason }) =>
      outbox.submitAction(buildMissedPatrolReasonAction(id, scheduledPatrol, reason)),
    onSave: (edit) =>
      saveRecord(collection, (client) => updateMissedPatrolReason(client, id, edit)),
    onSuccess: useSuccessHandler('Reason saved'),
  });

  const deletion = {
    recordName: 'reason',
    onDelete: () => deleteRecord(collection, id, (client) => deleteMissedPatrolReason(client, id)),
  };

  return (
    <FormScreen
      title={record ? 'Edit reason' : 'Give a reason'}
      form={form}
      submitLabel="Save reason"
      deletion={record && deletion}>
      <DetailPanel
        rows={{ Round: scheduledPatrol.routeName, Due: formatTimestamp(scheduledPatrol.dueAt) }}
      />
      <FormTextField name="reason" label="Reason" isRequired autoFocus />
      <Notice tone="grey" text="Your supervisor and colleagues can read this" />
    </FormScreen>
  );
}
