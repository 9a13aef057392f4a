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
  site: { flex: 6 },
  guards: { flex: 2.5 },
  visitors: { flex: 2 },
  patrols: { flex: 12 },
  reviewItems: { flex: 4 },
  lastContact: { flex: 4 },
});
