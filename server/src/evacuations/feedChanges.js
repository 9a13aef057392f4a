import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { selectEntries } from './queries.js';
import { loadEvacuations } from './resultService.js';

/** Sends devices all the roll calls and entries of `evacuation`. */
export async function logEvacuationRecords(db, evacuation) {
  const listIds = (records) => records.map(({ id }) => id);
  const entries = await selectEntries(db, evacuation);
  logRecordChanges(db, evacuation.siteId, 'roll-calls', listIds(evacuation.rollCalls));
  logRecordChanges(db, evacuation.siteId, 'roll-call-entries', listIds(entries));
}

/**
 * An entry shows the check-ins and check-outs up to `endedAt`. Call it after a write that can end
 * the evacuation, and before one that can reopen it.
 */
export async function logRecordsIfEnded(db, evacuationId) {
  const [evacuation] = await loadEvacuations(db, [evacuationId]);
  if (evacuation?.endedAt) await logEvacuationRecords(db, evacuation);
}
