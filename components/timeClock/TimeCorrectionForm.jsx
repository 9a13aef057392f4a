import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import { useSiteTime } from '../../hooks/useSiteTime';
import { combineDateAndTime } from '../../utils/dates';
import AppText from '../common/AppText';
import FormDateTimeFields, { timeOfDaySchema } from '../common/FormDateTimeFields';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import RecordHeading from '../common/RecordHeading';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

// The time input is named `at`, so that the server's `error.field` matches it.
const correctionFormSchema = z.object({
  date: z.iso.date(),
  at: timeOfDaySchema,
  reason: createTextFields(z).reason,
});

/**
 * A screen on which a supervisor enters a time and the reason for it.
 *
 * @param {object} props.entry Supplies the heading and the default date.
 * @param {string} [props.initialTime]
 * @param {(correction: import('../../api/schema').TimeCorrection) => Promise<unknown>} props.onSubmit
 */
export default function TimeCorrectionForm({
  title,
  submitLabel,
  timeLabel,
  entry,
  initialTime = '',
  onSubmit,
}) {
  const { timezone, getDate, formatTimestamp } = useSiteTime();
  const form = useValidatedForm({
    schema: correctionFormSchema,
    defaultValues: { date: getDate(entry.at), at: initialTime, reason: '' },
    onSubmit: ({ date, at, reason }) =>
      onSubmit({ at: combineDateAndTime(date, at, timezone), reason }),
    onSuccess: useSuccessHandler('Time saved'),
  });

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      <RecordHeading
        title={entry.userName}
        subtitle={`Clocked ${entry.kind} ${formatTimestamp(entry.at)}`}
      />
      <FormDateTimeFields timeName="at" timeLabel={timeLabel} nextField="reason" />
      <FormTextField name="reason" label="Reason" isRequired />
      <AppText variant="secondary">
        The audit log keeps this change, with your name and reason.
      </AppText>
    </FormScreen>
  );
}
