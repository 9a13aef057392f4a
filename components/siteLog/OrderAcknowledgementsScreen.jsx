import { findAcknowledgement, needsAcknowledgement } from '@gatebook/domain/siteLog';
import { StyleSheet } from 'react-native';

import { useOrderRecipients } from './useSiteLog';
import { siteNoteCollection } from '../../caching/siteLogQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import StatusBadge from '../common/StatusBadge';

function getAcknowledgementBadge(order, userId, formatTimestamp) {
  const acknowledgement = findAcknowledgement(order, userId);
  if (!acknowledgement) return { label: 'Not yet acknowledged', tone: 'amber' };
  const timeText = formatTimestamp(acknowledgement.acknowledgedAt);
  return acknowledgement.revision === order.revision
    ? { label: `Acknowledged ${timeText}`, tone: 'green' }
    : { label: `Earlier wording acknowledged ${timeText}`, tone: 'amber' };
}

export default function OrderAcknowledgementsScreen({ route }) {
  const { formatTimestamp } = useSiteTime();
  const order = useLiveRecord(siteNoteCollection, route.params.order);
  const result = useOrderRecipients(order);
  const items = [
    ...result.items.filter(({ id }) => needsAcknowledgement(order, id)),
    ...result.items.filter(({ id }) => !needsAcknowledgement(order, id)),
  ];

  function renderRecipient({ id, displayName }) {
    return (
      <Card accessible style={styles.recipient}>
        <AppText variant="title">{displayName}</AppText>
        <StatusBadge {...getAcknowledgementBadge(order, id, formatTimestamp)} />
      </Card>
    );
  }

  return (
    <Screen title="Standing order">
      <RecordList
        result={{ ...result, items }}
        header={
          <>
            <Card>
              <AppText selectable>{order.text}</AppText>
            </Card>
            <SectionTitle title="Who has acknowledged it" />
          </>
        }
        renderRecord={renderRecipient}
        emptyState={{ title: 'No other staff', hint: 'Everyone who joins this site is asked.' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: { alignItems: 'flex-start', gap: spacing.tiny },
});
