import { useMemo } from 'react';

import ReviewItemRow from './ReviewItemRow';
import { useReviewNavigation } from './useReviewNavigation';
import { createReviewListQuery } from '../../caching/reviewQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

const EMPTY_STATE = {
  title: 'Nothing to review',
  hint: 'Serious incidents, late patrols, flagged time entries and other exceptions at your sites appear here.',
};

export default function ReviewListScreen() {
  const { site, sites } = useSession();
  const result = useQuery(
    useMemo(() => createReviewListQuery(site), [site]),
    { isPolled: true }
  );
  const openItem = useReviewNavigation();
  const findItemSite = (item) => sites.find(({ id }) => id === item.siteId);
  // After a membership is added, an item can load before the session's `sites` include its site.
  const items = result.items.filter(findItemSite);

  return (
    <Screen title="Review list">
      <RecordList
        result={{ ...result, items }}
        emptyState={EMPTY_STATE}
        renderRecord={(item) => (
          <ReviewItemRow
            item={item}
            itemSite={findItemSite(item)}
            showsSite={sites.length > 1}
            onOpen={openItem}
          />
        )}
      />
    </Screen>
  );
}
