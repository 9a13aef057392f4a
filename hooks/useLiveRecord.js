import { useCurrentRecordId } from './useCurrentRecordId';
import { useOfflineState } from './useOfflineState';
import { useSession } from './useSession';
import { applyPendingActions } from '../offline/applyPendingActions';

/** The device's current version of `record`, or `record` itself when the device has none. */
export function useLiveRecord(collection, record) {
  const { user, site } = useSession();
  const recordId = useCurrentRecordId(record?.id);
  const scope = { user, siteId: site.id, collection };
  return useOfflineState((state) => applyPendingActions(state, scope).get(recordId)) ?? record;
}
