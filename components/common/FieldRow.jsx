import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

/** Fields side by side. They stack below `minFieldWidth`, which scales with the system text. */
export default function FieldRow({ minFieldWidth = 136, children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minFieldWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
