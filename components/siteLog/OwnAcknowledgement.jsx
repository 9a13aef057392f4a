import { findAcknowledgement, needsAcknowledgement } from '@gatebook/domain/siteLog';
import { StyleSheet, View } from 'react-native';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildAcknowledgeOrderAction } from '../../offline/siteLogActions';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import StatusBadge from '../common/StatusBadge';

export default function OwnAcknowledgement({ order, reader }) {
  const { outbox } = useStores();
  const { formatTimestamp } = useSiteTime();
  const acknowledgement = findAcknowledgement(order, reader.id);
  const [acknowledgeOrder] = useCommand(() =>
    outbox.enqueueAction(buildAcknowledgeOrderAction(reader, order))
  );

  if (order.issuedBy === reader.id) return null;
  if (needsAcknowledgement(order, reader.id)) {
    return (
      <>
        {acknowledgement && <Notice text="This order has changed since you acknowledged it." />}
        <ActionButton label="Acknowledge" isCompact onPress={acknowledgeOrder} />
      </>
    );
  }
  return (
    <View style={styles.badge}>
      <StatusBadge
        label={`Acknowledged ${formatTimestamp(acknowledgement.acknowledgedAt)}`}
        tone="green"
        isPending={acknowledgement.isPending}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
});
