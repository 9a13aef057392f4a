import FieldRow from './FieldRow';
import FormDateField from './FormDateField';
import FormTextField from './FormTextField';
import { TIME_INPUT } from './inputPresets';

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
