import { useState } from 'react';

import BottomSheet from './BottomSheet';
import ChoiceChips from './ChoiceChips';
import SelectField from './SelectField';

/**
 * A list filter whose `value` is selected in a BottomSheet.
 *
 * @param {string} props.label
 * @param {Record<string, string>} props.options Labels by value.
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export default function ChoiceField({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SelectField label={label} value={options[value]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceChips label={label} options={options} value={value} onChange={selectValue} />
        </BottomSheet>
      )}
    </>
  );
}
