import { getDisplayStatus } from '@gatebook/domain/scheduledPatrols';
import { RECENT_PATROL_HOUR_COUNT, sortSiteStatuses } from '@gatebook/domain/siteStatuses';
import { addMinutes } from '@gatebook/domain/time';

import { countItemsBySite } from '../review/queries.js';
import { loadScheduledPatrols } from '../scheduledPatrols/service.js';
import { getCurrentStaffing } from '../staffing/coverageService.js';
import { selectSiteActivity } from './queries.js';

async function loadRecentPatrolStatuses(db, siteIds, now) {
  const startAt = addMinutes(now, -RECENT_PATROL_HOUR_COUNT * 60);
  const scheduledPatrols = await loadScheduledPatrols(db, { siteIds, startAt, endAt: now, now });
  const statusesBySiteId = new Map(siteIds.map((siteId) => [siteId, []]));
  for (const scheduledPatrol of scheduledPatrols) {
    statusesBySiteId.get(scheduledPatrol.siteId).push(getDisplayStatus(scheduledPatrol, now));
  }
  return statusesBySiteId;
}

/** Its statement count is independent of the number of sites. */
export async function listSiteStatuses(db, { siteIds }) {
  const now = new Date();
  const sites = await selectSiteActivity(db, siteIds);
  const staffingBySiteId = await getCurrentStaffing(db, siteIds);
  const patrolStatusesBySiteId = await loadRecentPatrolStatuses(db, siteIds, now);
  const reviewCountsBySiteId = await countItemsBySite(db, siteIds);

  const statuses = sites.map((site) => ({
    ...site,
    ...staffingBySiteId.get(site.id),
    recentPatrolStatuses: patrolStatusesBySiteId.get(site.id),
    reviewItemCount: reviewCountsBySiteId.get(site.id)?.itemCount ?? 0,
    criticalItemCount: reviewCountsBySiteId.get(site.id)?.criticalCount ?? 0,
  }));
  return { items: sortSiteStatuses(statuses, now) };
}
