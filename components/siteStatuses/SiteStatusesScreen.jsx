import { useMemo } from 'react';

import SiteStatusCard from './SiteStatusCard';
import SiteTableHeader from './SiteTableHeader';
import SiteTableRow from './SiteTableRow';
import { createSiteStatusQuery } from '../../caching/siteStatusQueries';
import { useStores } from '../../contexts/storesContext';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import Notice from '../common/Notice';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import { useIsTablet } from '../common/useIsTablet';

export default function SiteStatusesScreen({ navigation }) {
  const { clock } = useStores();
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const result = useQuery(
    useMemo(() => createSiteStatusQuery(site, clock), [site, clock]),
    { isPolled: true }
  );
  const { statuses = [], loadedAt } = result.items[0] ?? {};
  const isTable = useIsTablet() && statuses.length > 0;
  const isStale = Boolean(result.error && loadedAt);
  const reviewItemCount = statuses.reduce((sum, status) => sum + status.reviewItemCount, 0);

  const reviewLink = {
    label: reviewItemCount > 0 ? `Review list (${reviewItemCount})` : 'Review list',
    onPress: () => navigation.navigate('ReviewList'),
  };

  function renderStatus(status) {
    if (!isTable) return <SiteStatusCard status={status} loadedAt={loadedAt} />;
    return <SiteTableRow status={status} loadedAt={loadedAt} isLast={status === statuses.at(-1)} />;
  }

  return (
    <Screen isTabRoot>
      <RecordList
        // The header's notice replaces that of RecordList, which would follow the last site.
        result={{ ...result, items: statuses, error: isStale ? null : result.error }}
        isTable={isTable}
        header={
          <>
            <SectionTitle title="Sites now" action={reviewLink} />
            {isStale && (
              <Notice
                text={`Not up to date. These figures are from ${formatTimestamp(loadedAt)}.`}
              />
            )}
            {isTable && <SiteTableHeader />}
          </>
        }
        emptyState={{ title: 'No sites', hint: 'An administrator can add you to a site.' }}
        renderRecord={renderStatus}
      />
    </Screen>
  );
}
