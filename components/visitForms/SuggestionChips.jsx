import { normalizeSearchText } from '@gatebook/domain/search';
import { useFormContext, useWatch } from 'react-hook-form';

import ChipScroller from '../common/ChipScroller';
import ChoiceChips from '../common/ChoiceChips';

const MAX_CHIP_COUNT = 8;

function selectChips(options, value, isAlwaysVisible) {
  if (options.includes(value)) return isAlwaysVisible ? options : [];
  const term = normalizeSearchText(value);
  return options.filter((option) => normalizeSearchText(option).includes(term));
}

/**
 * A row of chips that set the text field `name`. `options` are filtered by the field's value.
 *
 * @param {boolean} [props.isAlwaysVisible] Also renders the row when the value is in `options`.
 */
export default function SuggestionChips({ name, label, options, isAlwaysVisible = false }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  const chips = selectChips(options, value, isAlwaysVisible).slice(0, MAX_CHIP_COUNT);
  if (chips.length === 0) return null;

  return (
    <ChipScroller>
      <ChoiceChips
        label={label}
        options={chips}
        value={value}
        onChange={(option) => setValue(name, option, { shouldDirty: true, shouldValidate: true })}
      />
    </ChipScroller>
  );
}
