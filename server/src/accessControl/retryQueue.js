import PgBoss from 'pg-boss';

import { getVisitEventId } from './visitEvents.js';

export const QUEUE_NAME = 'access_control';
export const RETRY_PERIOD_SECONDS = 60 * 60;

const FIRST_RETRY_DELAY_SECONDS = 15;
const RETRY_DELAY_SECONDS = 30;
// An active job is retried after this time, which recovers the jobs of a killed process.
const JOB_TIMEOUT_SECONDS = 30;

/** @param db The pool, or the client of a transaction. */
export function createBoss(db) {
  return new PgBoss({
    db: { executeSql: (text, values) => db.query(text, values) },
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: JOB_TIMEOUT_SECONDS,
  });
}

/** Installs or upgrades pg-boss's schema, and creates the queue if it is missing. */
export async function installRetryQueue(databaseUrl) {
  const boss = new PgBoss({ connectionString: databaseUrl, schedule: false, supervise: false });
  await boss.start();
  await boss.createQueue(QUEUE_NAME);
  await boss.stop();
}

/** Call it in the transaction of the check-in or check-out, so that a crash loses no event. */
export async function enqueueRetry(db, visit) {
  await createBoss(db).send(
    QUEUE_NAME,
    { visitId: visit.id, eventId: getVisitEventId(visit) },
    {
      startAfter: FIRST_RETRY_DELAY_SECONDS,
      retryDelay: RETRY_DELAY_SECONDS,
      retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
    }
  );
}
