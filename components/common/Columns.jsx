import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/**
 * Two groups of content. Both stay mounted when `isSideBySide` changes.
 *
 * @param {React.ReactNode} props.first
 * @param {React.ReactNode} props.second
 * @param {boolean} props.isSideBySide When false, `second` is below `first`.
 */
export default function Columns({ first, second, isSideBySide }) {
  const columnStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: 2 * spacing.gutter },
  column: { flex: 1 },
});
