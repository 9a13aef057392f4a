import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../../theme';

/**
 * @param {keyof typography} [props.variant]
 * @param {string} [props.color] Overrides the color of `variant`.
 */
export default function AppText({ variant = 'body', color, style, ...textProps }) {
  return (
    <Text style={[styles.text, typography[variant], color && { color }, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1, minWidth: 0 },
});
