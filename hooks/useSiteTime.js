import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from './useSession';
import { useStores } from '../contexts/storesContext';
import { formatDate, formatTime, formatTimestamp, getLocalDate } from '../utils/dates';

/** Returns `clock.getTimestamp()`, and renders the component again every `intervalMs`. */
export function useNow(intervalMs = 10_000) {
  const { clock } = useStores();
  const [now, setNow] = useState(clock.getTimestamp);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTimestamp()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}

/**
 * Returns `today` at the site and formatters for its `timezone`, memoized on those two.
 *
 * @param {string} [siteId] One of the user's sites. The default is the selected one.
 */
export function useSiteTime(siteId) {
  const { clock, sync } = useStores();
  const { site, sites } = useSession();
  const timezone = (sites.find(({ id }) => id === siteId) ?? site)?.timezone;
  // The selector runs after each pull, so `today` follows midnight.
  const today = useStore(sync, () => getLocalDate(clock.getTimestamp(), timezone));

  return useMemo(
    () => ({
      today,
      timezone,
      getDate: (timestamp) => getLocalDate(timestamp, timezone),
      formatDate: (date) => formatDate(date, today),
      formatTime: (timestamp) => formatTime(timestamp, timezone),
      formatTimestamp: (timestamp) => formatTimestamp(timestamp, timezone, today),
    }),
    [today, timezone]
  );
}
