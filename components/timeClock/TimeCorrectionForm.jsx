import { createTextFields } from '@gatebook/domain/textFields';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useSiteTime } from '../../stores/useSiteTime';
import { combineDateAndTime, parseTimeOfDay } from '../../utils/dates';
import AppText from '../common/AppText';
import FieldRow from '../common/FieldRow';
import FormDateField from '../common/FormDateField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import RecordHeading from '../common/RecordHeading';
import { TIME_INPUT } from '../common/inputPresets';
import { useValidatedForm } from '../common/useValidatedForm';

// The time input is named `at`, so that the server's errors for that field show beside it.
const correctionFormSchema = z.object({
  date: z.iso.date(),
  at: z.preprocess(parseTimeOfDay, z.string('Enter a time, such as 18:00')),
  reason: createTextFields(z).reason,
});

/**
 * A screen on which a supervisor enters a time and the reason for it.
 *
 * @param {object} props.entry Named in the heading. Its date is the initial one.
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
  const navigation = useNavigation();
  const { timezone, getDate, formatTimestamp } = useSiteTime();
  const form = useValidatedForm({
    schema: correctionFormSchema,
    defaultValues: { date: getDate(entry.at), at: initialTime, reason: '' },
    onSubmit: ({ date, at, reason }) =>
      onSubmit({ at: combineDateAndTime(date, at, timezone), reason }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      <RecordHeading
        title={entry.userName}
        subtitle={`Clocked ${entry.kind} ${formatTimestamp(entry.at)}`}
      />
      <FieldRow>
        <FormDateField name="date" label="Date" isRequired />
        <FormTextField name="at" label={timeLabel} isRequired nextField="reason" {...TIME_INPUT} />
      </FieldRow>
      <FormTextField name="reason" label="Reason" isRequired />
      <AppText variant="secondary">
        The audit log keeps this change, with your name and reason.
      </AppText>
    </FormScreen>
  );
}
