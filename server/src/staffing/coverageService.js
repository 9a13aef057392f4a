import { listRequirements, listStaffingPeriods } from '@gatebook/domain/staffing';

import { getZonedTime } from '../sites/zonedTime.js';
import { selectRuleVersions } from '../staffingRules/queries.js';
import { selectCountedShifts, selectPresentCounts } from './coverageQueries.js';

function listSitePeriods(siteId, { rules, shifts }, { startAt, endAt }) {
  const isAtSite = (row) => row.siteId === siteId;
  const requirements = rules
    .filter(isAtSite)
    .flatMap((rule) =>
      listRequirements(
        rule,
        getZonedTime(startAt, rule.timezone),
        getZonedTime(endAt, rule.timezone)
      )
    );
  return listStaffingPeriods(requirements, shifts.filter(isAtSite), { startAt, endAt });
}

/**
 * Runs two queries for any number of sites.
 *
 * @returns {Promise<Map<string, {presentCount: number, requiredCount: number}>>} By site ID.
 *   `requiredCount` is 0 while no rule applies.
 */
export async function getCurrentStaffing(db, siteIds) {
  const startAt = new Date();
  const instant = { startAt, endAt: new Date(startAt.getTime() + 1) };
  const rules = await selectRuleVersions(db, siteIds, startAt);
  const counts = await selectPresentCounts(db, siteIds);
  return new Map(
    siteIds.map((siteId) => {
      const [{ requiredCount }] = listSitePeriods(siteId, { rules, shifts: [] }, instant);
      const presentCount = counts.find((row) => row.siteId === siteId)?.presentCount ?? 0;
      return [siteId, { presentCount, requiredCount }];
    })
  );
}

/**
 * Returns the result of `listStaffingPeriods` by site ID, with the rules that applied at the time.
 *
 * @param {{startAt: Date, endAt: Date}} interval An open shift counts until `endAt`.
 */
export async function loadStaffingPeriods(db, siteIds, interval) {
  const rules = await selectRuleVersions(db, siteIds, interval.startAt);
  const shifts = await selectCountedShifts(db, siteIds, interval);
  return new Map(
    siteIds.map((siteId) => [siteId, listSitePeriods(siteId, { rules, shifts }, interval)])
  );
}
