import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Buttons that share a row's width, and wrap when their labels do not fit. */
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
