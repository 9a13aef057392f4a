import { useNavigation } from '@react-navigation/native';

import { formatStart } from './rollCallLabels';
import { useEvacuationState } from './useEvacuations';
import { useSiteTime } from '../../hooks/useSiteTime';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

function getTitle({ evacuationToJoin, isStale }) {
  if (!evacuationToJoin) return 'Your roll call is not finished';
  return isStale ? 'An earlier roll call is not finished' : 'A roll call is under way';
}

/** A card for the site's open evacuation, if it has one. */
export default function RollCallReminder() {
  const navigation = useNavigation();
  const { formatTimestamp } = useSiteTime();
  const evacuationState = useEvacuationState();
  const evacuation = evacuationState.evacuationToJoin ?? evacuationState.ownEvacuation;
  if (!evacuation || evacuation.endedAt) return null;

  return (
    <RecordCard
      title={getTitle(evacuationState)}
      subtitle={formatStart(evacuation, formatTimestamp)}
      leading={<IconCircle icon="megaphone-outline" tone="red" />}
      onPress={() => navigation.navigate('RollCall')}
    />
  );
}
