import { listSiteItems } from '../../localServer/apiSession.js';
import { reportIncident } from '../incidents.js';
import { addMinutesToNow } from '../time.js';

/** Leaves the alert of a critical incident open. It is acknowledged, so it plays no alarm. */
export async function seedOpenAlerts({ site, guard, supervisor }) {
  const { id } = await reportIncident(guard, {
    siteId: site.id,
    category: 'safety',
    severity: 'medium',
    locationText: 'Generator room',
    description: 'Water on the floor, coming through the ceiling.',
    occurredAt: addMinutesToNow(-18),
    createdAt: addMinutesToNow(-8),
  });
  await guard.patch(`/incidents/${id}`, {
    severity: 'critical',
    description: 'Water is coming through the ceiling and has reached the switchboard.',
  });
  for (const alert of await listSiteItems(supervisor, '/alerts', { siteId: site.id })) {
    await supervisor.post(`/alerts/${alert.id}/acknowledge`);
  }
}
