import { defineFeedCollection } from './collections';
import { compareAscending } from '../utils/comparators';

export const parkingRuleCollection = defineFeedCollection('parking-rules');

export function createParkingRulesQuery(site) {
  return {
    siteId: site.id,
    collection: parkingRuleCollection,
    matchesRecord: () => true,
    compareRecords: compareAscending((rule) => rule.vehicleType),
  };
}
