import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Lays `children` out in a row, which wraps when their labels overflow. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
