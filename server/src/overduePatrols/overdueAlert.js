import { randomUUID } from 'node:crypto';

import { updateDeviceContacts } from '../alerts/queries.js';
import { raiseAlert, renewAlert, resolveAlertById } from '../alerts/service.js';
import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import * as queries from './queries.js';

/**
 * Adds the new ones of `candidates` to the route's open alert, or raises an alert for them.
 *
 * @param {{siteId: string, routeId: string}} route
 * @param {{dueAt, opensAt?, patrolSessionId?}[]} candidates See the table `overdue_patrols`.
 */
export async function reportOverduePatrols(db, route, candidates) {
  const { siteId, routeId } = route;
  await queries.lockRouteAlert(db, routeId);
  // Nobody is expected to start a route whose schedules have been deleted.
  const isScheduled = await queries.hasRouteSchedule(db, route);
  const expectedPatrols = candidates.filter(
    ({ patrolSessionId }) => isScheduled || patrolSessionId
  );
  const overduePatrols = await queries.selectNewOverduePatrols(db, route, expectedPatrols);
  if (overduePatrols.length === 0) return;

  const openAlertId = await queries.lockOpenAlertId(db, route);
  const id = openAlertId ?? randomUUID();
  if (openAlertId) await renewAlert(db, SYSTEM_ACTOR, id);
  else await raiseAlert(db, SYSTEM_ACTOR, { id, siteId, type: 'patrol_overdue' });
  await queries.insertOverduePatrols(db, { alertId: id, routeId }, overduePatrols);
  await updateDeviceContacts(db, id, await queries.selectDeviceContacts(db, siteId));
}

/** Resolves the alerts that waited only for `sessions` to start or finish. */
export async function resolveOverdueAlerts(db, sessions) {
  // Every transaction locks routes in the same order.
  const routes = sessions.toSorted((first, second) => first.routeId.localeCompare(second.routeId));
  for (const route of routes) {
    await queries.lockRouteAlert(db, route.routeId);
    const alertId = await queries.lockOpenAlertId(db, route);
    if (alertId && !(await queries.hasOutstandingPatrol(db, route, alertId))) {
      await resolveAlertById(db, SYSTEM_ACTOR, alertId);
    }
  }
}
