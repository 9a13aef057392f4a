import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatStart, INCOMPLETE_LIST_WARNING } from './rollCallLabels';
import { useEvacuationState } from './useEvacuations';
import { usePeopleOnSite } from './usePeopleOnSite';
import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import TouchTarget from '../common/TouchTarget';

function formatPeopleOnSite({ items, itemCount }) {
  if (itemCount === null) return INCOMPLETE_LIST_WARNING;
  const staffCount = items.filter(({ kind }) => kind === 'staff').length;
  return `${formatCount(items.length - staffCount, 'visitor')} and ${staffCount} staff on site`;
}

function getActionLabel({ ownEvacuation, evacuationToJoin, isStale }) {
  if (isStale) return 'Start';
  if (evacuationToJoin) return 'Join';
  return ownEvacuation ? 'Continue' : 'Start';
}

/** Opens the roll call screen, which starts nothing until the user confirms there. */
export default function RollCallCard() {
  const navigation = useNavigation();
  const { formatTimestamp } = useSiteTime();
  const evacuationState = useEvacuationState();
  const evacuation = evacuationState.evacuationToJoin ?? evacuationState.ownEvacuation;
  const peopleText = formatPeopleOnSite(usePeopleOnSite());
  const actionLabel = getActionLabel(evacuationState);

  return (
    <TouchTarget
      label="Roll call"
      accessibilityHint={`${actionLabel}. ${peopleText}`}
      onPress={() => navigation.navigate('RollCall')}>
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="title">Roll call</AppText>
          <AppText variant="secondary">{peopleText}</AppText>
          {evacuation && (
            <AppText variant="secondary" numberOfLines={2}>
              {evacuation.endedAt
                ? `Finished ${formatTimestamp(evacuation.endedAt)}`
                : formatStart(evacuation, formatTimestamp)}
            </AppText>
          )}
        </View>
        <View style={[styles.action, evacuation && styles.primaryAction]}>
          <AppText variant="label" color={evacuation ? colors.onPrimary : colors.text}>
            {actionLabel}
          </AppText>
        </View>
      </Card>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  action: {
    paddingVertical: 14,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.secondary,
  },
  primaryAction: { backgroundColor: colors.primary },
});
