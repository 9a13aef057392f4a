import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import { colors, radii, spacing, tones } from '../../theme';

/**
 * @param {Record<string, string>} props.options Labels by value.
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export default function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {Object.entries(options).map(([optionValue, label]) => {
        const isSelected = optionValue === value;
        return (
          <TouchTarget
            key={optionValue}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onChange(optionValue)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? colors.primary : tones.grey.foreground}>
                {label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.divider },
  target: { flex: 1, padding: spacing.tiny },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - spacing.tiny,
  },
  selected: { backgroundColor: colors.card },
});
