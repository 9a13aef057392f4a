import { formatSafeCount, getEvacuationBadge, getRollCallName } from './rollCallLabels';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import { getTimeFigureProps } from '../common/timeFigure';

export default function EvacuationCard({ evacuation, onPress }) {
  return (
    <RecordCard
      title={formatSafeCount(evacuation)}
      subtitle={joinParts(...evacuation.rollCalls.map(getRollCallName))}
      badges={[getEvacuationBadge(evacuation)]}
      {...getTimeFigureProps(evacuation.startedAt, useSiteTime())}
      onPress={onPress}
    />
  );
}
