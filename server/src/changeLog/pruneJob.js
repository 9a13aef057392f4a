import { deleteOldSiteChanges } from './queries.js';

// A cursor from an earlier site date gets a snapshot, so no older change is read.
const MAX_CHANGE_AGE = '2 days';

/** @type {import('../jobs/queue.js').JobType} */
export const changeLogPruneJob = {
  name: 'prune_change_log',
  cron: '17 * * * *',
  pollIntervalMs: 60_000,
  runJob: ({ db }) => deleteOldSiteChanges(db, MAX_CHANGE_AGE),
};
