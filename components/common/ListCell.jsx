import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/**
 * The `CellRendererComponent` of a list with `contentStyles.list`. The space between rows must be
 * inside the cells: when the end of its window is in no cell, VirtualizedList renders every row.
 */
export default function ListCell({ style, onLayout, onFocusCapture, children }) {
  return (
    <View style={[style, styles.cell]} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.gap },
});
