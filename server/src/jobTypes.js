import { alertEventJob } from './alerts/alertEvents.js';
import { changeLogPruneJob } from './changeLog/pruneJob.js';
import { idleEvacuationJob } from './evacuations/endService.js';
import { staffingCheckJob } from './staffing/understaffedAlert.js';
import { overduePatrolJob } from './overduePatrols/overdueCheck.js';
import { retentionJob } from './retention/retentionJob.js';
import { omittedPeopleJob } from './rollCalls/omittedPeopleJob.js';
import { accessEventRetryJob } from './visits/accessEvents.js';
import { repeatedScreeningJob } from './watchlist/rescreening.js';

/** @type {import('./jobs/queue.js').JobType[]} */
export const jobTypes = [
  accessEventRetryJob,
  alertEventJob,
  changeLogPruneJob,
  idleEvacuationJob,
  omittedPeopleJob,
  staffingCheckJob,
  overduePatrolJob,
  repeatedScreeningJob,
  retentionJob,
];
