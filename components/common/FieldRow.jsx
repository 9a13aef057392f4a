import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

/**
 * A row of fields that wraps below `minFieldWidth`.
 *
 * @param {number} [props.minFieldWidth] It is multiplied by the font scale.
 */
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
