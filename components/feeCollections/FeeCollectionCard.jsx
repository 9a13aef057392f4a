import { isWaived } from '@gatebook/domain/feeCollections';
import { useNavigation } from '@react-navigation/native';

import { formatCollectedAmount, getMethodBadge } from './feeCollectionText';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import { getCauseBadge } from '../review/reviewLabels';

export default function FeeCollectionCard({ feeCollection }) {
  const navigation = useNavigation();
  const { formatTimestamp } = useSiteTime();
  const { id, guardName, collectedAt, waiverReason, flags = [] } = feeCollection;
  return (
    <RecordCard
      title={isWaived(feeCollection) ? 'Not charged' : 'Paid'}
      subtitle={joinParts(formatTimestamp(collectedAt), guardName, waiverReason)}
      badges={[getMethodBadge(feeCollection), ...flags.map(getCauseBadge)]}
      figure={formatCollectedAmount(feeCollection)}
      onPress={() => navigation.navigate('FeeCollectionDetail', { feeCollectionId: id })}
    />
  );
}
