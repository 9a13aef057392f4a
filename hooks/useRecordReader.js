import { useSession } from './useSession';
import { useStores } from '../contexts/storesContext';
import { applyPendingActions, getOfflineState } from '../offline/applyPendingActions';

/**
 * Returns `getRecords(collection)`: the site's records by ID, as the device has them at the call.
 * For a handler, since the records of a render can change while its dialog is open.
 */
export function useRecordReader() {
  const stores = useStores();
  const { user, site } = useSession();
  return function getRecords(collection) {
    return applyPendingActions(getOfflineState(stores), { user, siteId: site.id, collection });
  };
}
