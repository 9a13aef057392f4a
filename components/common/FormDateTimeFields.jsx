import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { z } from 'zod';

import FieldRow from './FieldRow';
import FormDateField from './FormDateField';
import FormTextField from './FormTextField';
import { TIME_INPUT } from './inputPresets';
import { isSkippedTime } from '../../utils/dates';

/** The schema of the time input. Its output is HH:mm, where 24:00 is the end of the day. */
export const timeOfDaySchema = z.preprocess(
  (text) => parseTimeOfDay(text)?.time,
  z.string('Enter a time, such as 09:30')
);

/** A check of a form's schema that rejects a time that a clock change skips. */
export function createSkippedTimeCheck(timezone, timeName, dateName = 'date') {
  return z.refine((values) => !isSkippedTime(values[dateName], values[timeName], timezone), {
    path: [timeName],
    error: 'The clocks go forward on this date and skip this time',
    when: ({ issues }) => !issues.some(({ path }) => [dateName, timeName].includes(path?.[0])),
  });
}

/** The date field `dateName`, beside the time-of-day field `timeName`. */
export default function FormDateTimeFields({
  dateName = 'date',
  dateLabel = 'Date',
  timeName,
  timeLabel = 'Time',
  maxDate,
  nextField,
}) {
  return (
    <FieldRow>
      <FormDateField name={dateName} label={dateLabel} isRequired maxDate={maxDate} />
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
