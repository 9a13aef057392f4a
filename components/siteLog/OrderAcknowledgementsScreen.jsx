import { findAcknowledgement, needsAcknowledgement } from '@gatebook/domain/siteLog';

import { useOrderRecipients } from './useSiteLog';
import { siteNoteCollection } from '../../caching/siteLogQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';

function getAcknowledgementBadge(order, acknowledgement) {
  if (!acknowledgement) return { label: 'Not yet acknowledged', tone: 'amber' };
  return acknowledgement.revision === order.revision
    ? { label: 'Acknowledged', tone: 'green' }
    : { label: 'Acknowledged an earlier wording', tone: 'amber' };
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
    const acknowledgement = findAcknowledgement(order, id);
    return (
      <RecordCard
        title={displayName}
        subtitle={acknowledgement && formatTimestamp(acknowledgement.acknowledgedAt)}
        badges={[getAcknowledgementBadge(order, acknowledgement)]}
      />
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
