import { useFormContext, useWatch } from 'react-hook-form';

import ChoiceChips from '../common/ChoiceChips';

/** Chips that fill the text field `name` with one tap. */
export default function SuggestionChips({ name, label, options }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  return (
    <ChoiceChips
      label={label}
      options={options}
      value={value}
      onChange={(option) => setValue(name, option, { shouldDirty: true, shouldValidate: true })}
    />
  );
}
