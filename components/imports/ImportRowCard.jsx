import { StyleSheet, View } from 'react-native';

import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, spacing, tones } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import StatusBadge from '../common/StatusBadge';

const STATUS_BADGES = {
  new: { label: 'New', tone: 'indigo' },
  duplicate: { label: 'Duplicate', tone: 'grey' },
  invalid: { label: 'Problem', tone: 'red' },
};

/**
 * @param {import('./importKinds').ImportKind} props.kind
 * @param {object} props.row A row of the result, with its booking, host or other as `record`.
 */
export default function ImportRowCard({ kind, row, isSaved }) {
  const { line, name, status, messages, record } = row;
  const siteTime = useSiteTime();
  const badge =
    status === 'new' && isSaved ? { label: kind.savedLabel, tone: 'green' } : STATUS_BADGES[status];
  const messageColor = tones[status === 'new' ? 'amber' : badge.tone].foreground;
  const { highlight, summary, details = [] } = record ? kind.describeRecord(record, siteTime) : {};

  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="title">{name ?? 'No name'}</AppText>
        <StatusBadge {...badge} />
      </View>
      {highlight && (
        <AppText variant="label" color={colors.primary}>
          {highlight}
        </AppText>
      )}
      {summary && <AppText variant="secondary">{summary}</AppText>}
      <AppText variant="caption">{joinParts(`Row ${line}`, ...details)}</AppText>
      {record?.temporaryPassword && (
        <AppText variant="figure" selectable>
          {record.temporaryPassword}
        </AppText>
      )}
      {messages.map((message) => (
        <AppText key={message} variant="label" color={messageColor}>
          {message}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
