import { formatCheckpointCount } from './patrolText';
import { formatDuration } from '../../utils/dates';
import RecordCard from '../common/RecordCard';

export default function PatrolRouteCard({ patrolRoute, onPress }) {
  return (
    <RecordCard
      title={patrolRoute.name}
      subtitle={formatCheckpointCount(patrolRoute.checkpoints)}
      figure={formatDuration(patrolRoute.maxDurationMin)}
      onPress={onPress}
    />
  );
}
