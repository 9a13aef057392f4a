import {
  createRouteWithCheckpoints,
  fetchScheduledPatrols,
  recordPatrol,
  scheduleRoute,
} from './patrolBuilders.js';

export async function seedPatrols(staffedSite) {
  const { site, guard } = staffedSite;
  const perimeter = await createRouteWithCheckpoints(staffedSite, {
    checkpointNames: ['Main gate', 'Loading dock', 'Generator room', 'Basement B2', 'Roof door'],
  });
  const lobby = await createRouteWithCheckpoints(staffedSite, {
    name: 'Lobby and lifts',
    maxDurationMin: 15,
    checkpointNames: ['Reception', 'Lift lobby', 'Mail room'],
  });

  await recordPatrol(guard, perimeter, {
    startedMinutesAgo: 420,
    scanMinutes: [3, 10, 15, 21, 27],
    endMinute: 28,
  });
  await recordPatrol(guard, lobby, {
    startedMinutesAgo: 300,
    scanMinutes: [2, 9, 19],
    endMinute: 20,
  });
  await recordPatrol(guard, perimeter, {
    startedMinutesAgo: 180,
    scanMinutes: [4, 11, 17],
    endMinute: 22,
  });
  await recordPatrol(guard, perimeter, { startedMinutesAgo: 12, scanMinutes: [3, 10] });

  // Last, because a schedule without its patrols would raise an alert.
  await scheduleRoute(staffedSite, perimeter, -425, { intervalMin: 80, graceMin: 20 });
  const scheduledPatrols = await fetchScheduledPatrols(guard, site);
  const { routeId, dueAt } = scheduledPatrols.find(({ status }) => status === 'missed');
  const reason = 'Held at the gate by a delivery';
  await guard.post('/missed-patrol-reasons', { siteId: site.id, routeId, dueAt, reason });
}
