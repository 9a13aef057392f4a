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

/** Returns `today` at the site and formatters for its `timezone`, memoized on those two. */
export function useSiteTime() {
  const { clock, sync } = useStores();
  const timezone = useSession().site?.timezone;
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
