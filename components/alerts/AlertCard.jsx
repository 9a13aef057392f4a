import { useNavigation } from '@react-navigation/native';

import { formatResponseTimes, getAlertBadge, getAlertTitle } from './alertText';
import { useAlertTimeFormatter } from '../../hooks/useAlerts';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';

export default function AlertCard({ alert }) {
  const navigation = useNavigation();
  const formatTime = useAlertTimeFormatter(alert);
  const badge =
    alert.status === 'resolved'
      ? { label: formatResponseTimes(alert), tone: 'grey' }
      : getAlertBadge(alert);

  return (
    <RecordCard
      title={getAlertTitle(alert)}
      subtitle={joinParts(alert.siteName, formatTime(alert.raisedAt))}
      badges={[badge]}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}
