import { getPatrolDeadline } from '@gatebook/domain/patrols';
import { StyleSheet, View } from 'react-native';

import { formatScanProgress, getPatrolFigure } from './patrolText';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

const CLOCK_INTERVAL_MS = 1000;

export default function PatrolProgress({ session }) {
  const { formatTime } = useSiteTime();
  const figure = getPatrolFigure(session, useNow(CLOCK_INTERVAL_MS));
  const percentage = Math.round((session.scans.length / session.checkpoints.length) * 100);
  const [startTime, deadlineTime] = [session.startedAt, getPatrolDeadline(session)].map(formatTime);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title">{formatScanProgress(session)}</AppText>
          <AppText variant="secondary">{`Started ${startTime} · finish by ${deadlineTime}`}</AppText>
        </View>
        <View style={styles.figure}>
          <AppText variant="figure" color={figure.isWarning ? colors.error : colors.primary}>
            {figure.text}
          </AppText>
          <AppText variant="caption">{figure.caption}</AppText>
        </View>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.gutter, borderRadius: radii.panel },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
  figure: { alignItems: 'flex-end', maxWidth: '50%' },
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.tint },
  bar: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
});
