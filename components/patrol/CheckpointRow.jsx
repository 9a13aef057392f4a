import { findScan, getDueWindow, isAfterDeadline } from '@gatebook/domain/patrols';
import { StyleSheet, View } from 'react-native';

import { useSiteTime } from '../../hooks/useSiteTime';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';
import StatusBadge from '../common/StatusBadge';
import TouchTarget from '../common/TouchTarget';

function getBadge(session, scan) {
  if (!scan)
    return session.endedAt ? { label: 'Missed', tone: 'red' } : { label: 'Pending', tone: 'grey' };
  if (isAfterDeadline(session, scan.scannedAt)) return { label: 'Late', tone: 'amber' };
  return scan.addedByName
    ? { label: 'Added', tone: 'violet' }
    : { label: 'Scanned', tone: 'green' };
}

/**
 * @param {number} props.index The checkpoint's index in `session.checkpoints`.
 * @param {(checkpoint: object) => void} [props.onPress]
 */
export default function CheckpointRow({ session, index, onPress }) {
  const { formatTime } = useSiteTime();
  const checkpoint = session.checkpoints[index];
  const scan = findScan(session, checkpoint.id);
  const badge = getBadge(session, scan);
  const { startAt, endAt } = getDueWindow(session, index);
  const details = joinParts(
    `Due ${formatTime(startAt)}–${formatTime(endAt)}`,
    scan && `at ${formatTime(scan.scannedAt)}`,
    scan?.addedByName && `added by ${scan.addedByName}`
  );
  const label = [checkpoint.name, badge.label, details].join(', ');

  const content = (
    <>
      <IconCircle icon={scan ? 'checkmark' : 'qr-code-outline'} tone={badge.tone} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={3}>
          {checkpoint.name}
        </AppText>
        <AppText variant="secondary">{details}</AppText>
      </View>
      <StatusBadge {...badge} />
    </>
  );

  return onPress ? (
    <TouchTarget label={label} onPress={() => onPress(checkpoint)} style={styles.row}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingVertical: 10 },
  text: { flex: 1, marginLeft: spacing.tiny },
});
