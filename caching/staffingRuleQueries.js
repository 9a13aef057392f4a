import { listStaffingRules } from '../api/staffingRules';
import { compareAscending } from '../utils/comparators';

export const staffingRuleCollection = { name: 'staffingRules' };

export function createStaffingRulesQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: staffingRuleCollection,
    fetchPage: (client, page) => listStaffingRules(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareAscending((rule) => rule.startTime),
  };
}
