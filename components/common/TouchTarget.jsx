import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../theme';

/**
 * The base of every control: at least 48 points, and dimmed while pressed or disabled.
 *
 * @param {string} props.label The accessibility label.
 * @param {string} [props.role] The accessibility role.
 * @param {boolean} [props.disabled]
 */
export default function TouchTarget({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
