import { useState } from 'react';

import DateRangeSheet from './DateRangeSheet';
import SelectField from './SelectField';

/**
 * A list filter whose props are the result of useDateRange.
 *
 * @param {{from: string, to: string, label: string}} props.range
 * @param {(selection: object) => void} props.onChange
 */
export default function DateRangeField({ range, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function applySelection(selection) {
    setIsOpen(false);
    onChange(selection);
  }

  return (
    <>
      <SelectField
        label="Dates"
        value={range.label}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet range={range} onSelect={applySelection} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
