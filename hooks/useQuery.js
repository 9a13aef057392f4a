import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useCachedRecords } from './useCachedRecords';
import { getQueryId } from '../caching/queryLoader';
import { selectLastUpdatedAt } from '../caching/workingSet';
import { useStores } from '../contexts/storesContext';

const INITIAL_STATE = {
  isSettled: false,
  error: null,
  nextCursor: null,
  lastItem: null,
  hasLaterPages: false,
};

/** A periodic reload of the first page keeps the position that later pages have reached. */
function applyPage(state, page, cursor) {
  const position = {
    nextCursor: page.nextCursor,
    lastItem: page.items.at(-1),
    hasLaterPages: Boolean(cursor),
  };
  return {
    ...state,
    ...(cursor || !state.hasLaterPages ? position : null),
    isSettled: true,
    error: null,
  };
}

/**
 * Shows `query` from the cache at once, and reloads it on focus and with each periodic refresh.
 * Pass the result to RecordList, or to RecordLoader for the query of one record.
 *
 * @param {import('../caching/queryLoader').Query} query Memoized by the caller.
 * @param {number} [options.debounceMs] Delays the request after `query` changes.
 */
export function useQuery(query, { debounceMs = 0 } = {}) {
  const { cache, session, sync, loadQuery } = useStores();
  const records = useCachedRecords(query);
  const queryId = getQueryId(query);
  const [stateByQueryId, setStateByQueryId] = useState({});
  const { isSettled, error, nextCursor, lastItem } = stateByQueryId[queryId] ?? INITIAL_STATE;
  const isPrefetched = useStore(cache, (state) =>
    Boolean(query.isWorkingSet && selectLastUpdatedAt(state, query.siteId))
  );

  const loadPage = useCallback(
    async (cursor) => {
      const updateState = (getState) =>
        setStateByQueryId((states) => ({
          ...states,
          [queryId]: getState(states[queryId] ?? INITIAL_STATE),
        }));
      try {
        const page = await loadQuery(session.getClient(), query, cursor);
        updateState((state) => applyPage(state, page, cursor));
      } catch (loadError) {
        updateState((state) => ({ ...state, isSettled: true, error: loadError }));
      }
    },
    [loadQuery, session, query, queryId]
  );

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => loadPage(), debounceMs);
      const unsubscribe = sync.subscribe(() => loadPage());
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [sync, loadPage, debounceMs])
  );

  // Cached records beyond the last loaded page may have gaps, so they show only after a failure.
  const items = useMemo(
    () =>
      nextCursor && !error
        ? records.filter((record) => query.compareRecords(record, lastItem) <= 0)
        : records,
    [records, query, nextCursor, lastItem, error]
  );

  return {
    items,
    isLoading: !isSettled && !isPrefetched,
    error: isPrefetched ? null : error,
    hasNextPage: Boolean(nextCursor) && !error,
    loadNextPage: () => loadPage(nextCursor),
    refreshQuery: () => Promise.all([sync.syncWithServer(), loadPage()]),
  };
}
