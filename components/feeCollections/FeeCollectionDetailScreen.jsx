import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import FeeCollectionMenu from './FeeCollectionMenu';
import { formatCollectedAmount, getMethodBadge, getReceiptNumber } from './feeCollectionText';
import { createFeeCollectionQuery } from '../../caching/feeCollectionQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import FlagNotices from '../review/FlagNotices';
import { formatFee } from '../visits/parkingFee';
import { useVisit } from '../visits/useVisits';

export default function FeeCollectionDetailScreen({ route }) {
  const { feeCollectionId: id } = route.params;
  const { user, site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const result = useQuery(useMemo(() => createFeeCollectionQuery(site, id), [site, id]));
  const [visit] = useVisit(result.items[0]?.visitId).items;

  return (
    <Screen title="Parking payment">
      <RecordLoader result={result} recordName="payment">
        {(feeCollection) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading
              title={formatCollectedAmount(feeCollection)}
              subtitle={visit?.visitor.fullName}
              badge={getMethodBadge(feeCollection)}
            />
            <FlagNotices flags={feeCollection.flags} />
            <DetailPanel
              rows={{
                'Fee of the visit':
                  visit?.checkOutAt && formatFee(visit.parkingFeeMinor, visit.parkingCurrency),
                Reason: feeCollection.waiverReason,
                Guard: feeCollection.guardName,
                Time: formatTimestamp(feeCollection.collectedAt),
                'Receipt number': getReceiptNumber(feeCollection),
              }}
            />
            {hasRole(user, 'supervisor') && !feeCollection.isPending && (
              <FeeCollectionMenu feeCollection={feeCollection} />
            )}
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
