import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import OverrideReasonField from './OverrideReasonField';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const reasonFormSchema = z.object({ overrideReason: createTextFields(z).reason });

/** Corrects a queued entry that was rejected because the geofence changed before it was sent. */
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
