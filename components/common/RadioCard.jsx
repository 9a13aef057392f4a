import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { colors, radii, spacing } from '../../theme';

/**
 * One option of a radio group, with room for a long value.
 *
 * @param {string} props.label
 * @param {string} props.text
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export default function RadioCard({ label, text, isSelected, onPress }) {
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? colors.primary : colors.muted}
      />
      <View style={styles.text}>
        <AppText variant="caption" color={isSelected ? colors.primary : colors.muted}>
          {label}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.tint },
  text: { flex: 1 },
});
