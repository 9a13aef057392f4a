import { getHighPriority } from './cachePriority';
import { listParkingRules } from '../api/parkingRules';
import { compareAscending } from '../utils/comparators';

export const parkingRuleCollection = { name: 'parkingRules', getCachePriority: getHighPriority };

export function createParkingRulesQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: parkingRuleCollection,
    isWorkingSet: true,
    fetchPage: (client, page) => listParkingRules(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareAscending((rule) => rule.vehicleType),
  };
}
