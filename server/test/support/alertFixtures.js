import { getSuccessBody } from './fixtures.js';

export function raiseSos(user, fields) {
  return getSuccessBody(user.post('/alerts', { siteId: user.siteIds[0], type: 'sos', ...fields }));
}

/** @param {'location' | 'safe' | 'acknowledge' | 'resolve'} step */
export function postAlertStep(user, alert, step, body) {
  return getSuccessBody(user.post(`/alerts/${alert.id}/${step}`, body));
}

export async function listAlerts(user, query) {
  const { items } = await getSuccessBody(user.get('/alerts', query));
  return items;
}
