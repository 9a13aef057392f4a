import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import StatusBadge from '../common/StatusBadge';
import TouchTarget from '../common/TouchTarget';

/**
 * A suggested visitor. The whole card is one button, and `actionLabel` describes its action.
 *
 * @param {string[]} props.lines Empty ones are omitted.
 * @param {object} [props.badge] The props of StatusBadge.
 */
export default function SuggestionCard({
  title,
  lines,
  badge,
  actionLabel,
  isPrimary = false,
  onPress,
}) {
  return (
    <TouchTarget
      label={joinParts(title, ...lines, badge?.label, actionLabel)}
      onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} variant="secondary" numberOfLines={2}>
              {line}
            </AppText>
          ))}
          {badge && <StatusBadge {...badge} />}
        </View>
        <View style={[styles.action, isPrimary && styles.primaryAction]}>
          <AppText variant="label" color={isPrimary ? colors.onPrimary : colors.text}>
            {actionLabel}
          </AppText>
        </View>
      </Card>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  action: {
    maxWidth: '40%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.secondary,
  },
  primaryAction: { backgroundColor: colors.primary },
});
