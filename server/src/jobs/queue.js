import PgBoss from 'pg-boss';

/**
 * Background work. Each job is taken by one of the server processes.
 *
 * @typedef {object} JobType
 * @property {string} name The name of its pg-boss queue, which is stored.
 * @property {string} [cron] A schedule in UTC. A run that falls in a downtime is skipped.
 * @property {number} [pollIntervalMs] How long a due job can wait. Each poll costs a statement.
 * @property {object} [options] The options of pg-boss's `send`, such as `retryLimit`.
 * @property {(dependencies, job) => Promise<{isRetryNeeded: boolean} | void>} runJob A job that
 *   throws is retried too.
 */

/** The fields of a JobType that raises alerts as time passes. */
export const PER_MINUTE_SCHEDULE = { cron: '* * * * *', pollIntervalMs: 30_000 };

function createBossDatabase(db) {
  return { executeSql: (text, values) => db.query(text, values) };
}

/** Installs or upgrades pg-boss's schema, and creates the queues and schedules of `jobTypes`. */
export async function installJobTypes(db, jobTypes) {
  const boss = new PgBoss({ db: createBossDatabase(db), schedule: false, supervise: false });
  await boss.start();
  for (const { name, cron, options } of jobTypes) {
    await boss.createQueue(name);
    if (cron) await boss.schedule(name, cron, {}, options);
  }
  await boss.stop();
}

/** Call it in the transaction of the change that needs the job, so that a crash loses neither. */
export async function enqueueJob(db, { name, options }, data, optionOverrides) {
  const boss = new PgBoss({ db: createBossDatabase(db) });
  await boss.send(name, data, { ...options, ...optionOverrides });
}
