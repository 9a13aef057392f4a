import { StyleSheet, View } from 'react-native';

import { cardShadow, colors, radii, spacing } from '../../theme';

export default function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
});
