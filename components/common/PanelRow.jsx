import { StyleSheet, View } from 'react-native';

import TouchTarget from './TouchTarget';
import { spacing } from '../../theme';

/**
 * A pressable row of a Panel. `children` are its lines of text. Other props are passed to the
 * TouchTarget.
 *
 * @param {React.ReactNode} [props.leading]
 * @param {React.ReactNode} [props.trailing]
 */
export default function PanelRow({ leading, trailing, style, children, ...targetProps }) {
  return (
    <TouchTarget {...targetProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>{children}</View>
      {trailing}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: { flex: 1 },
});
