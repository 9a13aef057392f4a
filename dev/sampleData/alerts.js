import { addMinutesToNow } from './time.js';

export const EMERGENCY_NUMBERS = [
  { name: 'Control room', phone: '+60 3-555 0100', acceptsTextMessages: true },
  { name: 'Duty manager', phone: '+60 3-555 0101', acceptsTextMessages: false },
];

/** `user` is an API session. */
export function postSos(user, fields) {
  return user.post('/alerts', { siteId: user.siteIds[0], type: 'sos', ...fields });
}

/** Call it last: it also resolves the alerts of the other sample records, so that none sounds. */
export async function seedAlerts({ site, guard, supervisor }) {
  await supervisor.patch(`/sites/${site.id}`, { emergencyNumbers: EMERGENCY_NUMBERS });
  const sos = await postSos(guard, { raisedAt: addMinutesToNow(-2) });
  const position = { lat: site.geofenceLat, lng: site.geofenceLng, accuracyM: 12 };
  await guard.post(`/alerts/${sos.id}/location`, { position });
  await guard.post(`/alerts/${sos.id}/safe`);

  const { items: alerts } = await supervisor.get('/alerts', { params: { siteId: site.id } });
  for (const { id } of alerts) {
    await supervisor.post(`/alerts/${id}/acknowledge`);
    await supervisor.post(`/alerts/${id}/resolve`);
  }
}
