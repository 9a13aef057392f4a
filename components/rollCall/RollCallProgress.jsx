import { StyleSheet, View } from 'react-native';

import {
  countSafePeople,
  formatSafeCount,
  getRollCallName,
  INCOMPLETE_LIST_WARNING,
} from './rollCallLabels';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useLastUpdatedAt } from '../../hooks/useWorkingSet';
import { colors, radii, spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import StatusBadge from '../common/StatusBadge';

/** @param {object} props.evacuation The result of useEvacuationResult. */
export default function RollCallProgress({ evacuation }) {
  const { formatTimestamp } = useSiteTime();
  const updatedAt = useLastUpdatedAt();
  const isOnline = useIsOnline();
  const { startedAt, rollCalls, safeCount, personCount } = evacuation;
  const countTexts = rollCalls.map(
    (rollCall) => `${getRollCallName(rollCall)}: ${countSafePeople(evacuation, rollCall)} safe`
  );

  function getSyncBadge() {
    if (rollCalls.some(({ isRejected }) => isRejected)) return { label: 'Not sent', tone: 'red' };
    if (isOnline) return { label: 'Live', tone: 'green' };
    return { label: `List updated ${formatTimestamp(updatedAt)}`, tone: 'amber' };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="section" aria-live="polite">
          {updatedAt ? formatSafeCount(evacuation) : `${safeCount} safe`}
        </AppText>
        {Boolean(updatedAt) && <StatusBadge {...getSyncBadge()} />}
      </View>
      {updatedAt ? (
        <View style={styles.track}>
          {safeCount > 0 && <View style={[styles.bar, { flex: safeCount / personCount }]} />}
        </View>
      ) : (
        <AppText variant="label" color={colors.error}>
          {INCOMPLETE_LIST_WARNING}
        </AppText>
      )}
      <AppText variant="secondary" numberOfLines={2}>
        {joinParts(`Started ${formatTimestamp(startedAt)}`, ...countTexts)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingVertical: spacing.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  bar: { minWidth: 8, borderRadius: radii.round, backgroundColor: colors.primary },
});
