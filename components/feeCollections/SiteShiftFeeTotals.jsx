import { useMemo } from 'react';

import FeeTotalsPanel from './FeeTotalsPanel';
import { createFeeCollectionListQuery } from '../../caching/feeCollectionQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';

/** What `guardId` has collected at `site` from `startAt` on, unsent actions included. */
export default function SiteShiftFeeTotals({ site, guardId, startAt }) {
  const isSelectedSite = useSession().site.id === site.id;
  const isSiteLoaded = useIsSiteLoaded();
  const { formatTimestamp } = useSiteTime(site.id);
  const query = useMemo(() => createFeeCollectionListQuery(site, { guardId }), [site, guardId]);
  const feeCollections = useCachedRecords(query).filter(
    ({ collectedAt }) => collectedAt >= startAt
  );

  if (feeCollections.length === 0) {
    const isExpected = isSelectedSite && isSiteLoaded && site.guardsCollectFees;
    return isExpected ? <AppText variant="secondary">No takings this shift</AppText> : null;
  }
  const title = `Your takings since ${formatTimestamp(feeCollections.at(-1).collectedAt)}`;
  return (
    <>
      <AppText variant="title" role="heading">
        {joinParts(title, !isSelectedSite && site.name)}
      </AppText>
      <FeeTotalsPanel amounts={feeCollections} />
    </>
  );
}
