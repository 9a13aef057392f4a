import FieldRow from './FieldRow';
import FormTextField from './FormTextField';
import FormWeekdaysField from './FormWeekdaysField';
import { TIME_INPUT } from './inputPresets';

const TIME_FIELD = { isRequired: true, placeholder: 'hh:mm', ...TIME_INPUT };

/**
 * The fields of `weeklyWindowFormShape`.
 *
 * @param {string} [props.nextField] The field that the return key of `endTime` focuses.
 */
export default function WeeklyWindowFields({ nextField }) {
  return (
    <>
      <FormWeekdaysField label="Starts on" />
      <FieldRow>
        <FormTextField name="startTime" label="From" nextField="endTime" {...TIME_FIELD} />
        <FormTextField name="endTime" label="Until" nextField={nextField} {...TIME_FIELD} />
      </FieldRow>
    </>
  );
}
