import { getSuccessBody } from './fixtures.js';

export function createRollCall(user, fields) {
  return getSuccessBody(user.post('/roll-calls', { siteId: user.siteIds[0], ...fields }));
}
