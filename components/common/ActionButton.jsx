import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { colors, radii, sizes, spacing, tones } from '../../theme';

const VARIANTS = {
  primary: { background: colors.primary, foreground: colors.onPrimary },
  secondary: { background: colors.secondary, foreground: colors.text },
  destructive: tones.red,
  urgent: { background: tones.red.foreground, foreground: colors.onPrimary },
  urgentSecondary: { background: colors.card, foreground: tones.red.foreground },
  link: { background: 'transparent', foreground: colors.primary },
};

/**
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof VARIANTS} [props.variant]
 * @param {string} [props.icon] An Ionicons name.
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isCompact] For a button inside a card.
 * @param {boolean} [props.disabled]
 */
export default function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isCompact = false,
  disabled = false,
  style,
}) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <TouchTarget
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.mainAction,
        { backgroundColor: background },
        style,
      ]}>
      {isBusy && <ActivityIndicator size={18} color={foreground} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText variant={isCompact ? 'label' : 'button'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
  },
  mainAction: { minHeight: sizes.mainAction },
  label: { textAlign: 'center' },
});
