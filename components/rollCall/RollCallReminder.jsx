import { useNavigation } from '@react-navigation/native';

import { formatStart } from './rollCallLabels';
import { useEvacuationState } from './useEvacuations';
import { useSiteTime } from '../../hooks/useSiteTime';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** A card for the site's open evacuation, if it has one. */
export default function RollCallReminder() {
  const navigation = useNavigation();
  const { formatTimestamp } = useSiteTime();
  const { ownEvacuation, evacuationToJoin } = useEvacuationState();
  const evacuation = evacuationToJoin ?? ownEvacuation;
  if (!evacuation || evacuation.endedAt) return null;

  return (
    <RecordCard
      title={evacuationToJoin ? 'A roll call is under way' : 'Your roll call is not finished'}
      subtitle={formatStart(evacuation, formatTimestamp)}
      leading={<IconCircle icon="megaphone-outline" tone="red" />}
      onPress={() => navigation.navigate('RollCall')}
    />
  );
}
