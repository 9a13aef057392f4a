import { MINUTE_MS } from '@gatebook/domain/time';

import { raiseAlert, resolveAlertByCause } from '../alerts/service.js';

const type = 'evacuation';
const MAX_ALERT_DELAY_MS = 30 * MINUTE_MS;

/** Raises at most one alert for the evacuation of a new roll call. */
export async function raiseEvacuationAlert(db, user, { siteId, evacuationId, startedAt }) {
  if (Date.now() - startedAt > MAX_ALERT_DELAY_MS) return;
  await raiseAlert(db, user, { siteId, type, causeId: evacuationId, raisedAt: startedAt });
}

export function resolveEvacuationAlert(db, actor, evacuationId) {
  return resolveAlertByCause(db, actor, { type, causeId: evacuationId });
}
