import { canMarkInBulk, sumItemCounts } from '@gatebook/domain/review';
import { useMemo, useState } from 'react';

import BulkReviewFooter from './BulkReviewFooter';
import ReviewFilters from './ReviewFilters';
import ReviewItemRow from './ReviewItemRow';
import { resolveItemRoute } from './itemRoutes';
import { useReviewCounts } from './useReviewCounts';
import { createReviewListQuery, matchesReviewFilter } from '../../caching/reviewQueries';
import { useCommand } from '../../hooks/useCommand';
import { useQuery } from '../../hooks/useQuery';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

const EMPTY_STATE = {
  title: 'Nothing to review',
  hint: 'Serious incidents, late patrols, flagged time entries and other exceptions at your sites appear here.',
};

/** `route.params.siteId` is the initial value of the site filter. */
export default function ReviewListScreen({ navigation, route }) {
  const { site, sites } = useSession();
  const { sendReadRequest } = useServerWrite();
  const [filter, setFilter] = useState({ siteId: route.params?.siteId });
  const { siteId, recordType, cause } = filter;
  const result = useQuery(
    useMemo(() => createReviewListQuery(site, filter), [site, filter]),
    { isPolled: true }
  );
  const { counts, reloadCounts } = useReviewCounts(siteId);
  const itemCount = sumItemCounts(
    counts.filter((count) => matchesReviewFilter(count, { recordType, cause }))
  );
  const findItemSite = (item) => sites.find(({ id }) => id === item.siteId);
  // After a membership is added, an item can load before the session's `sites` include its site.
  const items = result.items.filter(findItemSite);

  const [openItem] = useCommand(async (item) => {
    const { name, params } = await sendReadRequest((client) => resolveItemRoute(client, item));
    navigation.navigate(name, { ...params, viewedSiteId: item.siteId, reviewItemId: item.id });
  });

  function closeMarkedItem(markedIds) {
    const { routes } = navigation.getState();
    const isOpen = routes.some(({ params }) => markedIds.includes(params?.reviewItemId));
    // A screen that covers the pane, such as Emergency, can have opened during the request.
    if (isOpen && routes.at(-1).isInPane) navigation.popTo(route.name, route.params);
  }

  function handleItemMarked(item) {
    closeMarkedItem([item.id]);
    return reloadCounts();
  }

  async function showRemainingItems(markedIds) {
    closeMarkedItem(markedIds);
    // Reloading the filtered list removes its cached items of every page.
    await Promise.all([result.reloadQuery(), reloadCounts()]);
    setFilter({ siteId });
  }

  const isFiltered = Boolean((siteId && sites.length > 1) || recordType || cause);
  const filteredEmptyState = {
    title: 'Nothing matches these filters',
    hint: 'Other items may still need a review.',
    action: { label: 'Show all', onPress: () => setFilter({}) },
  };

  return (
    <Screen title="Review list">
      <RecordList
        result={{ ...result, items }}
        header={
          <>
            <ReviewFilters filter={filter} counts={counts} onChange={setFilter} />
            {itemCount > 1 && (
              <AppText variant="secondary">
                {`${itemCount} items, most serious first.`}
                {!cause && ' Choose a reason to mark many at once.'}
              </AppText>
            )}
          </>
        }
        emptyState={isFiltered ? filteredEmptyState : EMPTY_STATE}
        isRecordSelected={(item, { reviewItemId }) => item.id === reviewItemId}
        renderRecord={(item) => (
          <ReviewItemRow
            item={item}
            itemSite={findItemSite(item)}
            showsSite={sites.length > 1}
            onOpen={openItem}
            onMarked={() => handleItemMarked(item)}
          />
        )}
      />
      {Boolean(cause) && canMarkInBulk(cause) && items.length > 1 && (
        <BulkReviewFooter filter={filter} onMarked={showRemainingItems} />
      )}
    </Screen>
  );
}
