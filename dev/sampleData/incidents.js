import { drawPng, getFenceColor, getSpillColor, uploadPhoto } from './photos.js';
import { addMinutesToNow } from './time.js';

export const INCIDENT_FIELDS = {
  category: 'security',
  severity: 'high',
  locationText: 'East fence',
  description: 'Hole cut in the fence',
};

/** Reports an incident through an API session, with one photo for each buffer of `pngs`. */
export async function reportIncident(user, { pngs = [], ...fields } = {}) {
  const body = { siteId: user.siteIds[0], ...INCIDENT_FIELDS, ...fields };
  const { id } = await user.post('/incidents', body);
  for (const png of pngs) await uploadPhoto(user, { incidentId: id }, png);
  return user.get(`/incidents/${id}`);
}

export async function seedIncidents({ site, guard, supervisor }) {
  const fenceIncident = await reportIncident(guard, {
    siteId: site.id,
    description:
      'Hole cut in the fence behind the generator room, about 60 cm wide. Nobody in sight. Taped it off and told maintenance.',
    createdAt: addMinutesToNow(-45),
    pngs: [drawPng(800, 600, getFenceColor)],
  });
  await supervisor.post(`/incidents/${fenceIncident.id}/comments`, {
    text: 'Police informed, reference 4471. The repair is booked for tomorrow.',
    createdAt: addMinutesToNow(-25),
  });
  await reportIncident(guard, {
    siteId: site.id,
    category: 'safety',
    severity: 'medium',
    locationText: 'Basement B2, bay 14',
    description: 'Oil on the floor where a van was parked. Put cones around it.',
    createdAt: addMinutesToNow(-190),
    pngs: [drawPng(800, 600, getSpillColor)],
  });
  const { id } = await reportIncident(guard, {
    siteId: site.id,
    category: 'property',
    severity: 'low',
    locationText: 'Lobby',
    description: 'Laptop bag left on a sofa. Returned to its owner against a signature.',
    createdAt: addMinutesToNow(-1500),
  });
  await supervisor.patch(`/incidents/${id}`, {
    status: 'closed',
    closedAt: addMinutesToNow(-1380),
    closingNote: 'The signed receipt is in the desk file.',
  });
}
