import { useMemo } from 'react';

import { useQuery } from './useQuery';
import { useSession } from './useSession';
import { createRecordQuery } from '../caching/recordQuery';

/**
 * useLiveRecord for a collection that is not in the change feed.
 *
 * @param {(client, id: string) => Promise<object>} getRecord
 */
export function usePolledRecord(collection, record, getRecord) {
  const { site } = useSession();
  const id = record?.id;
  const query = useMemo(
    () => createRecordQuery(site, collection, id, getRecord),
    [site, collection, id, getRecord]
  );
  return useQuery(query, { isPolled: true }).items[0] ?? record;
}
