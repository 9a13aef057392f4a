import { useState } from 'react';

import DateRangeSheet from './DateRangeSheet';
import SelectField from './SelectField';

/** `range` and `onChange` are the result of useDateRange. */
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
