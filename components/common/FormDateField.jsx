import { useState } from 'react';
import { useController } from 'react-hook-form';

import BottomSheet from './BottomSheet';
import MonthCalendar from './MonthCalendar';
import SelectField from './SelectField';
import { useSiteTime } from '../../hooks/useSiteTime';

/**
 * A YYYY-MM-DD form field, selected in a MonthCalendar. `defaultValues` must include `name`.
 *
 * @param {string} props.name
 * @param {string} props.label
 * @param {boolean} [props.isRequired]
 * @param {string} [props.maxDate] The last date that can be selected.
 */
export default function FormDateField({ name, label, isRequired, maxDate }) {
  const { field, fieldState } = useController({ name });
  const { formatDate } = useSiteTime();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date) {
    setIsOpen(false);
    field.onChange(date);
    field.onBlur();
  }

  return (
    <>
      <SelectField
        label={label}
        value={formatDate(field.value)}
        icon="calendar-outline"
        isRequired={isRequired}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            from={field.value}
            to={field.value}
            maxDate={maxDate}
            onSelectDate={selectDate}
          />
        </BottomSheet>
      )}
    </>
  );
}
