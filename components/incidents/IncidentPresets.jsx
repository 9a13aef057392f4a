import { useFormContext, useWatch } from 'react-hook-form';

import ChipScroller from '../common/ChipScroller';
import ChoiceChips from '../common/ChoiceChips';

const CATEGORY_BY_PRESET = {
  'Door left open': 'security',
  Leak: 'property',
  'Suspicious person': 'security',
  'Alarm sounding': 'security',
  Damage: 'property',
  'Light out': 'safety',
  Injury: 'safety',
  'Lost property': 'property',
};
const PRESETS = Object.keys(CATEGORY_BY_PRESET);

function formatOpening(preset) {
  return preset ? `${preset}. ` : '';
}

/** A preset sets the category and starts the description, whose typed text stays. */
export default function IncidentPresets() {
  const { setValue } = useFormContext();
  const description = useWatch({ name: 'description' });
  const currentPreset = PRESETS.find((preset) => description.startsWith(formatOpening(preset)));

  function selectPreset(preset) {
    const typedText = description.slice(formatOpening(currentPreset).length);
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('description', formatOpening(preset) + typedText, options);
    setValue('category', CATEGORY_BY_PRESET[preset], options);
  }

  return (
    <ChipScroller>
      <ChoiceChips
        label="Common incidents"
        options={PRESETS}
        value={currentPreset}
        onChange={selectPreset}
      />
    </ChipScroller>
  );
}
