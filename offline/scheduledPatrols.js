import { getPatrolDeadline, getPatrolOutcome } from '@gatebook/domain/patrols';
import { buildScheduledPatrols } from '@gatebook/domain/scheduledPatrols';
import { DateTime } from 'luxon';

import { isActionReplayed } from './actionSelectors';
import { getActionType } from './actionTypes';
import { replayActions } from './applyPendingActions';
import { selectRecords } from '../caching/cacheStore';
import { patrolRouteCollection, patrolSessionCollection } from '../caching/patrolQueries';
import {
  missedPatrolReasonCollection,
  pastPatrolScheduleCollection,
  patrolScheduleCollection,
  patrolSummaryCollection,
} from '../caching/scheduledPatrolQueries';
import { getCachedZone } from '../utils/cachedZone';

function getZonedTime(timeMs, timezone) {
  return DateTime.fromMillis(timeMs, { zone: getCachedZone(timezone) });
}

/** Those of all the device's users, so that a locked colleague's unsent patrol counts too. */
function selectSiteActions({ acknowledgedActions, actions }, siteId, collection) {
  return [...acknowledgedActions, ...actions].filter(
    (action) =>
      action.siteId === siteId &&
      getActionType(action.type).collection === collection &&
      isActionReplayed(action)
  );
}

function listScheduleVersions({ cacheState }, { id: siteId, timezone }) {
  const listRecords = (collection) => [...selectRecords(cacheState, siteId, collection).values()];
  const routes = selectRecords(cacheState, siteId, patrolRouteCollection);
  const currentVersions = listRecords(patrolScheduleCollection).map((schedule) => ({
    ...schedule,
    routeName: routes.get(schedule.routeId)?.name,
    timezone,
  }));
  return [...currentVersions, ...listRecords(pastPatrolScheduleCollection)];
}

function buildPatrolSummary(session) {
  return { ...session, deadlineAt: getPatrolDeadline(session), outcome: getPatrolOutcome(session) };
}

/** The feed's summaries, except where the device has actions that the feed does not include yet. */
function listPatrols(offlineState, siteId) {
  const { cacheState } = offlineState;
  const patrols = new Map(selectRecords(cacheState, siteId, patrolSummaryCollection));
  const actions = selectSiteActions(offlineState, siteId, patrolSessionCollection);
  const sessions = replayActions(
    selectRecords(cacheState, siteId, patrolSessionCollection),
    actions
  );
  for (const id of new Set(actions.map((action) => action.recordId))) {
    const session = sessions.get(id);
    if (session) patrols.set(id, buildPatrolSummary(session));
  }
  return [...patrols.values()];
}

function listReasons(offlineState, siteId) {
  const reasons = selectRecords(offlineState.cacheState, siteId, missedPatrolReasonCollection);
  const actions = selectSiteActions(offlineState, siteId, missedPatrolReasonCollection);
  return [...replayActions(reasons, actions).values()];
}

/**
 * Derives the site's scheduled patrols from its working set and the queue.
 *
 * @param offlineState The result of `getOfflineState`.
 * @param {{startAt, endAt, now}} interval The working set has no patrol from before yesterday.
 */
export function selectScheduledPatrols(offlineState, site, interval) {
  const schedules = listScheduleVersions(offlineState, site);
  if (schedules.length === 0) return [];
  const patrols = listPatrols(offlineState, site.id);
  const reasons = listReasons(offlineState, site.id);
  return buildScheduledPatrols({ schedules, patrols, reasons }, interval, getZonedTime);
}
