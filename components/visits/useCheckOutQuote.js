import { describeParkingFee, findParkingRule } from './parkingFee';
import { parkingRuleCollection } from '../../caching/parkingRuleQueries';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { applyPendingActions, getOfflineState } from '../../offline/applyPendingActions';

/** Both functions read the stores, since the records of a render can change while a dialog is open. */
export function useCheckOutQuote() {
  const stores = useStores();
  const { user, site } = useSession();

  function getRecords(collection) {
    return applyPendingActions(getOfflineState(stores), { user, siteId: site.id, collection });
  }

  function buildQuote(visit) {
    const parkingRule = findParkingRule([...getRecords(parkingRuleCollection).values()], visit);
    const checkOutAt = stores.clock.getTimestamp();
    return {
      visit,
      parkingRule,
      checkOutAt,
      ...describeParkingFee(visit, parkingRule, checkOutAt),
    };
  }

  return { getRecords, buildQuote };
}
