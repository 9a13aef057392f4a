import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { colors, radii, spacing } from '../../theme';

// Fits the narrowest screen. A percentage `maxWidth` has no effect in a horizontal ScrollView.
const MAX_CHIP_WIDTH = 280;

/**
 * @param {'radio' | 'checkbox'} props.role
 * @param {string} props.text
 * @param {string} [props.label] The accessibility label. Defaults to `text`.
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export default function Chip({ role, text, label = text, isSelected, onPress }) {
  return (
    <TouchTarget
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark-circle" size={16} color={colors.primary} />}
      <AppText variant="label" numberOfLines={1} color={isSelected ? colors.primary : colors.text}>
        {text}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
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
