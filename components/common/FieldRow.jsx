import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side. They stack on a narrow screen or with large system text. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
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
