import FieldRow from './FieldRow';
import FormDateField from './FormDateField';
import FormTextField from './FormTextField';
import { TIME_INPUT } from './inputPresets';

/**
 * A date field beside a time-of-day field.
 *
 * @param {string} [props.dateName]
 * @param {string} [props.dateLabel]
 * @param {string} props.timeName The name of a field whose schema is `timeOfDaySchema`.
 * @param {string} [props.timeLabel]
 * @param {string} [props.maxDate] The last date that can be selected.
 * @param {string} [props.nextField] The field that the return key focuses.
 */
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
