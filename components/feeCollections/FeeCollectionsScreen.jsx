import { useMemo } from 'react';

import FeeCollectionCard from './FeeCollectionCard';
import { createFeeCollectionListQuery } from '../../caching/feeCollectionQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

/** The fee collections of `route.params.guardId` in `route.params.range`. */
export default function FeeCollectionsScreen({ route }) {
  const { guardId, guardName, range } = route.params;
  const { site } = useSession();
  const query = useMemo(
    () => createFeeCollectionListQuery(site, { guardId, from: range.from, to: range.to }),
    [site, guardId, range]
  );

  return (
    <Screen title="Payments">
      <RecordList
        result={useQuery(query)}
        header={<RecordHeading title={guardName} subtitle={range.label} />}
        renderRecord={(feeCollection) => <FeeCollectionCard feeCollection={feeCollection} />}
        emptyState={{ title: 'No payments', hint: 'Go back and choose other dates.' }}
      />
    </Screen>
  );
}
