import { calculateShiftMinutes, isShiftOverMaximum } from '@gatebook/domain/timeEntries';
import { StyleSheet, View } from 'react-native';

import { useDailyActivity } from './useDailyActivity';
import { useNow } from '../../hooks/useSiteTime';
import { colors, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';

function formatWorkedDuration({ workedMinutes, openShiftStartedAt, openShiftMaxMinutes }, now) {
  const openShift = {
    startedAt: openShiftStartedAt,
    endedAt: now,
    maxMinutes: openShiftMaxMinutes,
  };
  if (!openShiftStartedAt || isShiftOverMaximum(openShift)) return formatDuration(workedMinutes);
  return formatDuration(workedMinutes + Math.max(0, calculateShiftMinutes(openShift)));
}

/** Renders the activity counts for `siteId`, `guardId` and `date`. */
export default function DailyActivityCard({ siteId, guardId, date }) {
  const now = useNow();
  const { activity, error } = useDailyActivity({ siteId, guardId, date });
  const figures = [
    ['Check-ins', activity?.checkInCount],
    ['Patrols', activity?.patrolCount],
    ['Incidents', activity?.incidentCount],
    [
      activity?.openShiftStartedAt ? 'Hours so far' : 'Hours',
      activity && formatWorkedDuration(activity, now),
    ],
  ];

  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(([label, value]) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value ?? 'not counted yet'}`}
            style={styles.figure}>
            <AppText variant="figure" color={colors.primary}>
              {value ?? '–'}
            </AppText>
            <AppText variant="secondary">{label}</AppText>
          </View>
        ))}
      </View>
      {error && (
        <AppText variant="secondary">
          Counted from what this device has. Any other work is added when the connection returns.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  figure: { width: '50%' },
});
