import { DAY_MS } from '@gatebook/domain/time';

import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { lockSiteEvacuations } from '../evacuations/queries.js';
import { processEach } from '../jobs/processEach.js';
import { PER_MINUTE_SCHEDULE } from '../jobs/queue.js';
import { lockRollCall, selectRollCallsToRecheck } from './queries.js';
import { addOmittedPeople } from './service.js';

const RECHECK_DURATION_MS = 3 * DAY_MS;

async function recheckRollCalls({ db: pool }) {
  const startAt = new Date(Date.now() - RECHECK_DURATION_MS);
  await processEach(await selectRollCallsToRecheck(pool, startAt), ({ id, siteId }) =>
    runWriteTransaction(pool, async (db) => {
      await lockSiteEvacuations(db, siteId);
      const rollCall = await lockRollCall(db, id);
      if (rollCall) await addOmittedPeople(db, SYSTEM_ACTOR, rollCall, rollCall.finishedAt);
    })
  );
}

/**
 * An offline device can send a check-in or clock-in after the roll call that lacks it is finished. A
 * job adds that person, so that no check-in needs a query of the roll calls.
 *
 * @type {import('../jobs/queue.js').JobType}
 */
export const omittedPeopleJob = {
  name: 'add_omitted_people',
  ...PER_MINUTE_SCHEDULE,
  runJob: recheckRollCalls,
};
