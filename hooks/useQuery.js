import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useCachedRecords } from './useCachedRecords';
import { useVisibleEffect } from './useVisibleEffect';
import { getQueryId } from '../caching/queryLoader';
import { useServices, useStores } from '../contexts/storesContext';

const POLL_INTERVAL_MS = 15_000;

const INITIAL_STATE = {
  isSettled: false,
  error: null,
  nextCursor: null,
  lastItem: null,
  hasLaterPages: false,
};

/** A reload of the first page keeps the position that later pages have reached. */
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
 * Shows `query` from the cache at once, and reloads it on focus and after a reconnection.
 * Pass the result to RecordList, or to RecordLoader for the query of one record.
 *
 * @param {import('../caching/queryLoader').Query} query Memoized by the caller.
 * @param {number} [options.debounceMs] Delays the request after `query` changes.
 * @param {boolean} [options.isPolled] For other people's records that are not in the change feed.
 */
export function useQuery(query, { debounceMs = 0, isPolled = false } = {}) {
  const { cache, session, sync, loadQuery } = useStores();
  const { appLifecycle } = useServices();
  const records = useCachedRecords(query);
  const evictionCount = useStore(cache, (state) => state.evictionCount);
  const queryId = getQueryId(query);
  const stateKey = `${queryId}/${evictionCount}`;
  const [stateByKey, setStateByKey] = useState({});
  const { isSettled, error, nextCursor, lastItem } = stateByKey[stateKey] ?? INITIAL_STATE;

  const loadPage = useCallback(
    async ({ cursor, needsNewRequest } = {}) => {
      const updateState = (getState) =>
        setStateByKey((states) => ({
          ...states,
          [stateKey]: getState(states[stateKey] ?? INITIAL_STATE),
        }));
      try {
        const page = await loadQuery(session.getClient(), query, { cursor, needsNewRequest });
        updateState((state) => applyPage(state, page, cursor));
      } catch (loadError) {
        updateState((state) => ({ ...state, isSettled: true, error: loadError }));
      }
    },
    [loadQuery, session, query, stateKey]
  );

  useVisibleEffect(
    useCallback(() => {
      const timer = setTimeout(() => loadPage(), debounceMs);
      const unsubscribe = sync.subscribe((state, previousState) => {
        if (state.refreshCount > previousState.refreshCount) loadPage({ needsNewRequest: true });
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [sync, loadPage, debounceMs])
  );

  useVisibleEffect(
    useCallback(() => {
      if (!isPolled) return undefined;
      const timer = setInterval(
        () => appLifecycle.isInForeground() && loadPage(),
        POLL_INTERVAL_MS
      );
      return () => clearInterval(timer);
    }, [appLifecycle, isPolled, loadPage])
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
    queryId,
    items,
    isLoading: !isSettled,
    error,
    hasNextPage: Boolean(nextCursor) && !error,
    loadNextPage: () => loadPage({ cursor: nextCursor }),
    /** Call it after a write: a request in flight can precede that write. */
    reloadQuery: () => loadPage({ needsNewRequest: true }),
    refreshQuery: () => Promise.all([sync.syncWithServer(), loadPage()]),
  };
}
