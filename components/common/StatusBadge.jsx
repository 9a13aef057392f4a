import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { getBadgeText } from './badgeText';
import { radii, spacing, tones } from '../../theme';

/**
 * @param {string} props.label
 * @param {keyof tones} props.tone
 * @param {boolean} [props.isPending] True when the record has a pending action.
 */
export default function StatusBadge({ label, tone, isPending }) {
  const { background, foreground } = tones[isPending ? 'amber' : tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="badge" color={foreground} numberOfLines={2}>
        {getBadgeText({ label, isPending })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
});
