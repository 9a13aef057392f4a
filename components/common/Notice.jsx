import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { radii, spacing, tones } from '../../theme';

const ICONS_BY_TONE = { green: 'checkmark-circle-outline', grey: 'information-circle-outline' };

/**
 * @param {string} props.text
 * @param {keyof tones} [props.tone]
 * @param {string} [props.icon] An Ionicons name.
 * @param {number} [props.numberOfLines] Truncates `text`, for a screen that does not scroll.
 */
export default function Notice({
  text,
  tone = 'amber',
  icon = ICONS_BY_TONE[tone] ?? 'alert-circle-outline',
  numberOfLines,
}) {
  const { background, foreground } = tones[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="label" color={foreground} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.gap,
    borderRadius: radii.control,
  },
});
