import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

/** The column that scrolling content and pinned actions share. */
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
  fullWidth: { maxWidth: '100%' },
});
