import { normalizeSearchText } from '@gatebook/domain/search';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import ChoiceChips from '../common/ChoiceChips';

const MAX_CHIP_COUNT = 8;

function selectChips(options, value, isAlwaysVisible) {
  if (options.includes(value)) return isAlwaysVisible ? options : [];
  const term = normalizeSearchText(value);
  return options.filter((option) => normalizeSearchText(option).includes(term));
}

/**
 * One row of chips that fill the text field `name` with one tap. Typing narrows them.
 *
 * @param {boolean} [props.isAlwaysVisible] Keeps the row once the field has one of the `options`.
 */
export default function SuggestionChips({ name, label, options, isAlwaysVisible = false }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  const chips = selectChips(options, value, isAlwaysVisible).slice(0, MAX_CHIP_COUNT);
  if (chips.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      <ChoiceChips
        label={label}
        options={chips}
        value={value}
        onChange={(option) => setValue(name, option, { shouldDirty: true, shouldValidate: true })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
