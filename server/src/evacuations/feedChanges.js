import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { selectEntryIds } from './queries.js';
import { loadEvacuations } from './resultService.js';

/** Sends devices all the roll calls and entries of `evacuation`. */
export async function logEvacuationRecords(db, evacuation) {
  const rollCallIds = evacuation.rollCalls.map(({ id }) => id);
  const entryIds = await selectEntryIds(db, rollCallIds);
  logRecordChanges(db, evacuation.siteId, 'roll-calls', rollCallIds);
  logRecordChanges(db, evacuation.siteId, 'roll-call-entries', entryIds);
}

/**
 * An entry shows the check-ins and check-outs up to `endedAt`. Call it before a write that can
 * reopen the evacuation.
 */
export async function logRecordsIfEnded(db, evacuationId) {
  const [evacuation] = await loadEvacuations(db, [evacuationId]);
  if (evacuation?.endedAt) await logEvacuationRecords(db, evacuation);
}
