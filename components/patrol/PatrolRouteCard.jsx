import { formatCheckpointCount } from './patrolText';
import { formatDuration } from '../../utils/dates';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

export default function PatrolRouteCard({ patrolRoute, onPress }) {
  return (
    <RecordCard
      leading={<IconCircle icon="footsteps-outline" tone="green" />}
      title={patrolRoute.name}
      subtitle={formatCheckpointCount(patrolRoute.checkpoints)}
      figure={formatDuration(patrolRoute.maxDurationMin)}
      onPress={onPress}
    />
  );
}
