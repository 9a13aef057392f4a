import { deliverVisitEvent } from '../accessControl/visitEvents.js';
import { runWrite } from '../http/idempotency.js';
import { getVisit } from './service.js';

// Below the 2 s for which the app's forms wait for a result.
const FIRST_ATTEMPT_TIMEOUT_MS = 1500;

/**
 * The handler of a write that can check a visitor in or out. After the commit it makes the first
 * attempt to notify the access system, unless the request repeats an idempotency key.
 */
export function createNotifyingHandler(writeVisit) {
  return async function handleWrite(context) {
    const { user, body } = context;
    let isRepeat = true;
    const id = await runWrite(context, (db, visitId) => {
      isRepeat = false;
      return writeVisit(db, user, visitId, body);
    });
    const visit = await getVisit(context.db, user, id);
    if (isRepeat || visit.accessControlStatus !== 'pending') return visit;

    const { status } = await deliverVisitEvent(context, visit, FIRST_ATTEMPT_TIMEOUT_MS);
    return { ...visit, accessControlStatus: status };
  };
}
