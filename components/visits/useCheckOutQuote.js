import { describeParkingFee, findParkingRule } from './parkingFee';
import { parkingRuleCollection } from '../../caching/parkingRuleQueries';
import { useStores } from '../../contexts/storesContext';
import { useRecordReader } from '../../hooks/useRecordReader';

/** Returns `buildQuote(visit)`, which uses the rules and the time at its call. */
export function useCheckOutQuote() {
  const { clock } = useStores();
  const getRecords = useRecordReader();

  return function buildQuote(visit) {
    const parkingRule = findParkingRule([...getRecords(parkingRuleCollection).values()], visit);
    const checkOutAt = clock.getTimestamp();
    return {
      visit,
      parkingRule,
      checkOutAt,
      ...describeParkingFee(visit, parkingRule, checkOutAt),
    };
  };
}
