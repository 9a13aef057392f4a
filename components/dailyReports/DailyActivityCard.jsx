import { calculateShiftMinutes } from '@gatebook/domain/timeEntries';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDailyActivityQuery } from '../../caching/dailyReportQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import { colors, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';

function formatHours({ workedMinutes, openShiftStartedAt }, now) {
  const openMinutes = calculateShiftMinutes({ startedAt: openShiftStartedAt ?? now, endedAt: now });
  return formatDuration(workedMinutes + Math.max(0, openMinutes));
}

/** Renders the server's activity counts for `siteId`, `guardId` and `date`. */
export default function DailyActivityCard({ siteId, guardId, date }) {
  const { site } = useSession();
  const now = useNow();
  const { items, error } = useQuery(
    useMemo(
      () => createDailyActivityQuery(site, { siteId, guardId, date }),
      [site, siteId, guardId, date]
    )
  );
  const [activity] = items;
  const figures = [
    ['Check-ins', activity?.checkInCount],
    ['Patrols', activity?.patrolCount],
    ['Incidents', activity?.incidentCount],
    [
      activity?.openShiftStartedAt ? 'Hours so far' : 'Hours',
      activity && formatHours(activity, now),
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
          The latest activity is counted when the connection returns.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  figure: { width: '50%' },
});
