import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, radii, sizes, spacing } from '../../theme';

/**
 * The outlined box of a field, with its label above the value.
 *
 * @param {string} props.label
 * @param {boolean} [props.isRequired] Adds an asterisk to `label`.
 * @param {boolean} [props.isFocused]
 * @param {boolean} [props.isInvalid]
 * @param {React.ReactNode} [props.trailing] An icon or button on the right.
 */
export default function FieldFrame({
  label,
  isRequired,
  isFocused,
  isInvalid,
  trailing,
  children,
}) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <View style={styles.content}>
        <AppText variant="caption" aria-hidden>
          {label}
          {isRequired && (
            <AppText variant="caption" color={colors.error}>
              {' *'}
            </AppText>
          )}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    paddingLeft: spacing.gutter,
    paddingRight: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  content: { flex: 1, gap: 2, paddingVertical: spacing.small },
});
