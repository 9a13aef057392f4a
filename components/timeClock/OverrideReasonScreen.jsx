import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import OverrideReasonField from './OverrideReasonField';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';
import { useActionSubmitter } from '../../stores/useActionSubmitter';
import { useSiteTime } from '../../stores/useSiteTime';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const reasonFormSchema = z.object({ overrideReason: createTextFields(z).reason });

/** Corrects a queued entry that was refused because the geofence changed before it was sent. */
export default function OverrideReasonScreen() {
  const { correctedAction, submitAction } = useActionSubmitter();
  const { formatTimestamp } = useSiteTime();
  const { body } = correctedAction.payload;
  const form = useValidatedForm({
    schema: reasonFormSchema,
    defaultValues: { overrideReason: '' },
    onSubmit: (values) =>
      submitAction(buildCreateTimeEntryAction(correctedAction.recordId, { ...body, ...values })),
    onSuccess: useSuccessHandler('Reason added'),
  });

  return (
    <FormScreen title="Add a reason" form={form} submitLabel="Send">
      <Notice
        text={`The site zone has changed, and your clock-${body.kind} (${formatTimestamp(body.at)}) is outside it.`}
      />
      <OverrideReasonField />
    </FormScreen>
  );
}
