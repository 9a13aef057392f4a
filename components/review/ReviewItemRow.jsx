import { canRoleMarkCauses } from '@gatebook/domain/review';
import { StyleSheet, View } from 'react-native';

import { getCauseBadge } from './reviewLabels';
import { markReviewed } from '../../api/review';
import { reviewItemCollection } from '../../caching/reviewQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatTimestamp, getLocalDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { getRecordTypeLabel } from '../audit/auditLabels';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';
import TouchTarget from '../common/TouchTarget';

/**
 * @param {import('../../api/schema').ReviewItem} props.item
 * @param {object} props.itemSite
 * @param {boolean} props.showsSite
 */
export default function ReviewItemRow({ item, itemSite, showsSite, onOpen, onMarked }) {
  const { clock, feedback } = useStores();
  const { user } = useSession();
  const { deleteRecord } = useServerWrite();
  const { name, timezone } = itemSite;
  const today = getLocalDate(clock.getTimestamp(), timezone);
  const siteBadges = showsSite ? [{ label: name, tone: 'grey' }] : [];

  const [markItemReviewed, isMarking] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Mark as reviewed?',
      message: `"${item.title}" leaves the list for every supervisor.`,
      confirmLabel: 'Mark reviewed',
    });
    if (!isConfirmed) return;
    await deleteRecord(reviewItemCollection, item.id, (client) => markReviewed(client, item));
    await onMarked();
  });

  function getAction() {
    // Only a confirmation or a correction removes a long shift from the list.
    if (item.causes.includes('long_shift')) {
      return { label: 'Check hours', icon: 'time-outline', onPress: () => onOpen(item) };
    }
    if (!canRoleMarkCauses(user, item.causes)) {
      return { label: 'Needs admin', icon: 'lock-closed-outline', onPress: () => onOpen(item) };
    }
    return { label: 'Mark reviewed', icon: 'checkmark', onPress: () => markItemReviewed() };
  }
  const action = getAction();

  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <RecordCard
          title={item.title}
          subtitle={joinParts(
            getRecordTypeLabel(item.recordType),
            formatTimestamp(item.occurredAt, timezone, today),
            item.staffName
          )}
          badges={[...item.causes.map(getCauseBadge), ...siteBadges]}
          onPress={() => onOpen(item)}
        />
      </View>
      <TouchTarget
        label={`${action.label}: ${item.title}`}
        disabled={isMarking}
        onPress={action.onPress}
        style={styles.markButton}>
        <IconCircle icon={action.icon} />
        <AppText variant="caption" style={styles.markLabel}>
          {action.label.replace(' ', '\n')}
        </AppText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  card: { flex: 1 },
  markButton: { alignItems: 'center', gap: 2, minWidth: 56 },
  markLabel: { textAlign: 'center' },
});
