import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

/** The column layout that scroll content and footers share. */
export const contentStyles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    paddingBottom: spacing.gutter,
  },
  // ListCell has the space between the rows.
  list: { gap: 0 },
  listHeader: { gap: spacing.gap, paddingBottom: spacing.gap },
  fullWidth: { maxWidth: '100%' },
});
