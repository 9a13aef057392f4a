import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { colors, radii, spacing } from '../../theme';

// Fits the narrowest screen. A percentage `maxWidth` has no effect in a horizontal ScrollView.
const MAX_CHIP_WIDTH = 280;

/**
 * @param {string} props.label The accessibility label of the group.
 * @param {string[] | Record<string, string>} props.options Values, or labels by value.
 * @param {string} [props.value]
 * @param {(value: string) => void} props.onChange
 */
export default function ChoiceChips({ label, options, value, onChange }) {
  const entries = Array.isArray(options)
    ? options.map((option) => [option, option])
    : Object.entries(options);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {entries.map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <TouchTarget
            key={optionValue}
            role="radio"
            label={optionLabel}
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.chip, isSelected && styles.selected]}>
            {isSelected && <Icon name="checkmark-circle" size={16} color={colors.primary} />}
            <AppText
              variant="label"
              numberOfLines={1}
              color={isSelected ? colors.primary : colors.text}>
              {optionLabel}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
});
