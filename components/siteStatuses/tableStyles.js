import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

/** Each row draws its part of the table's frame, because the rows are virtualized. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 20,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: {
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});

/** By the keys of SITE_FIGURES. */
export const columnStyles = StyleSheet.create({
  site: { flexBasis: 110, flexGrow: 5 },
  guards: { flexBasis: 68, flexGrow: 1 },
  visitors: { flexBasis: 56, flexGrow: 1 },
  patrols: { flexBasis: 150, flexGrow: 13 },
  reviewItems: { flexBasis: 116, flexGrow: 1 },
  lastContact: { flexBasis: 96, flexGrow: 1 },
});
