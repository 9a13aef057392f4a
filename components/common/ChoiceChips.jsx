import { StyleSheet, View } from 'react-native';

import Chip from './Chip';
import { spacing } from '../../theme';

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
      {entries.map(([optionValue, optionLabel]) => (
        <Chip
          key={optionValue}
          role="radio"
          text={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
