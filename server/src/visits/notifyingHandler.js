import { deliverVisitEvent } from '../accessControl/visitEvents.js';
import { runWrite } from '../http/idempotency.js';
import { getVisit } from './service.js';

// Below the 2 s for which the app's forms wait for a result.
const FIRST_ATTEMPT_TIMEOUT_MS = 1500;

/**
 * The handler of a write that can check a visitor in or out. After the commit it makes the first
 * attempt to notify the access system, unless the request repeats an idempotency key.
 *
 * @param writeVisit Returns the saved visit.
 */
export function createNotifyingHandler(writeVisit) {
  return async function handleWrite(context) {
    const { user, body } = context;
    let visit;
    const id = await runWrite(context, async (db, visitId) => {
      visit = await writeVisit(db, user, visitId, body);
    });
    const isRepeat = !visit;
    if (isRepeat) return getVisit(context.db, user, id);
    if (visit.accessControlStatus !== 'pending') return visit;

    const { status } = await deliverVisitEvent(context, visit, FIRST_ATTEMPT_TIMEOUT_MS);
    return { ...visit, accessControlStatus: status };
  };
}
