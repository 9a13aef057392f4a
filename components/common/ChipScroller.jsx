import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Keeps a form's ChoiceChips on one line, which scrolls from edge to edge. */
export default function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
