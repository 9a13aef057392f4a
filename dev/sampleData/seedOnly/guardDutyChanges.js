import { addMinutes, MINUTES_PER_DAY } from '@gatebook/domain/time';

import { buildDailyReport, getSiteDate } from '../dailyReports.js';
import { createRouteWithCheckpoints, recordPatrol } from '../patrolBuilders.js';

/** A supervisor adds a patrol's missing scan, and replaces that checkpoint's label. */
async function seedCorrectedPatrol(staffedSite) {
  const { guard, supervisor } = staffedSite;
  const route = await createRouteWithCheckpoints(staffedSite, {
    name: 'Fire exits',
    checkpointNames: ['North stairs', 'South stairs'],
  });
  const { id, startedAt } = await recordPatrol(guard, route, {
    startedMinutesAgo: MINUTES_PER_DAY,
    scanMinutes: [6],
    endMinute: 20,
  });
  const checkpointId = route.checkpointIds.at(-1);
  await supervisor.post(`/patrol-sessions/${id}/add-scan`, {
    checkpointId,
    scannedAt: addMinutes(startedAt, 15),
    reason: 'The label was torn. The camera shows the guard there.',
  });
  await supervisor.post(`/checkpoints/${checkpointId}/regenerate-qr-value`);
}

/** Submits yesterday's report as a second device would, which keeps the first text as replaced. */
function seedReplacedReport({ site, guard }) {
  const summary = 'Quiet afternoon. Handed the Dock 2 keys to the night shift.';
  return guard.post(
    '/daily-reports',
    buildDailyReport(site, { date: getSiteDate(site, -1), summary })
  );
}

export async function seedGuardDutyChanges(staffedSite) {
  await seedCorrectedPatrol(staffedSite);
  await seedReplacedReport(staffedSite);
}
