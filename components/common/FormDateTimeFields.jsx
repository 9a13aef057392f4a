import { z } from 'zod';

import FieldRow from './FieldRow';
import FormDateField from './FormDateField';
import FormTextField from './FormTextField';
import { TIME_INPUT } from './inputPresets';
import { parseTimeOfDay } from '../../utils/dates';

/** The schema of the time input. Its output is HH:mm. */
export const timeOfDaySchema = z.preprocess(
  parseTimeOfDay,
  z.string('Enter a time, such as 09:30')
);

/** The date field `dateName`, beside the time-of-day field `timeName`. */
export default function FormDateTimeFields({
  dateName = 'date',
  dateLabel = 'Date',
  timeName,
  timeLabel = 'Time',
  nextField,
}) {
  return (
    <FieldRow>
      <FormDateField name={dateName} label={dateLabel} isRequired />
      <FormTextField
        name={timeName}
        label={timeLabel}
        isRequired
        placeholder="hh:mm"
        nextField={nextField}
        {...TIME_INPUT}
      />
    </FieldRow>
  );
}
