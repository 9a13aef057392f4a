import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import CorrectedTimeFields from './CorrectedTimeFields';
import ReasonField from './ReasonField';
import ShiftEndFields from './ShiftEndFields';
import { useSiteTime } from '../../hooks/useSiteTime';
import { combineDateAndTime } from '../../utils/dates';
import FormScreen from '../common/FormScreen';
import RecordHeading from '../common/RecordHeading';
import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

// The time input is named `at`, so that the server's `error.field` matches it.
const correctionFormSchema = z.object({
  date: z.iso.date(),
  at: timeOfDaySchema,
  reason: createTextFields(z).reason,
});

/**
 * A screen on which a supervisor enters a time and the reason for it.
 *
 * @param {object} props.entry Supplies the heading, the timezone and the default date.
 * @param {object} [props.editedEntry] The entry whose time is corrected. Without it, the time starts
 *   empty.
 * @param {object} [props.shift] The shift whose resulting hours are shown.
 * @param {(correction: import('../../api/schema').TimeCorrection, expectedValues: object) =>
 *   Promise<unknown>} props.onSubmit
 */
export default function TimeCorrectionForm({
  title,
  submitLabel,
  timeLabel,
  entry,
  editedEntry,
  shift,
  onSubmit,
}) {
  const { timezone, getDate, formatTime, formatTimestamp } = useSiteTime(entry.siteId);
  const form = useEditForm({
    schema: correctionFormSchema.check(createSkippedTimeCheck(timezone, 'at')),
    record: editedEntry,
    fieldViews: { at: { label: timeLabel, format: formatTimestamp } },
    getFormValues: ({ at }) => ({
      date: getDate(at ?? entry.at),
      at: at ? formatTime(at) : '',
      reason: '',
    }),
    getFields: ({ date, at }) => ({ at: combineDateAndTime(date, at, timezone) }),
    // The server requires `at`, also when only the reason is new.
    onSave: (edit, { reason }, { seenRecord }) =>
      onSubmit({ at: edit.at ?? seenRecord.at, reason }, { at: seenRecord.at }),
    onSuccess: useSuccessHandler('Time saved'),
  });
  const fieldProps = { shift, dateName: 'date', timeName: 'at', timeLabel, nextField: 'reason' };

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      <RecordHeading
        title={entry.userName}
        subtitle={`Clocked ${entry.kind} ${formatTimestamp(entry.at)}`}
      />
      {editedEntry ? (
        <CorrectedTimeFields entry={entry} {...fieldProps} />
      ) : (
        <ShiftEndFields {...fieldProps} />
      )}
      <ReasonField userId={entry.userId} />
    </FormScreen>
  );
}
