import { createRouteWithCheckpoints, recordPatrol } from './patrolBuilders.js';

export async function seedPatrols(staffedSite) {
  const { guard } = staffedSite;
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
}
