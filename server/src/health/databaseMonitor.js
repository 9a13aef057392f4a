import {
  hasStaleColumns,
  listMigrationNames,
  selectAppliedMigrationNames,
} from '../db/migrations.js';
import { sleep } from '../sleep.js';

const CHECK_INTERVAL_MS = 5000;

const PROBLEMS = {
  newerSchema: {
    message: 'The database schema is newer than this server. Start the release that migrated it.',
  },
  olderSchema: { message: 'The database has pending migrations. Run "npm run migrate".' },
  readOnly: {
    message:
      'The database is read-only. Set DATABASE_URL to the primary, or turn ' +
      'default_transaction_read_only off and restart the server.',
    allowsReads: true,
  },
};

async function findProblem(pool, expectedNames) {
  const appliedNames = await selectAppliedMigrationNames(pool);
  if (appliedNames.some((name) => !expectedNames.includes(name))) return PROBLEMS.newerSchema;
  if (expectedNames.some((name) => !appliedNames.includes(name))) return PROBLEMS.olderSchema;
  if (await hasStaleColumns(pool)) return PROBLEMS.olderSchema;
  const { rows } = await pool.query('SHOW transaction_read_only');
  return rows[0].transaction_read_only === 'on' ? PROBLEMS.readOnly : null;
}

/**
 * Checks periodically that the database is writable and has this release's schema, and logs each
 * change of the result. Resolves after the first check.
 */
export async function startDatabaseMonitor(pool, logger) {
  // Read once, because an upgrade replaces the files while this process runs.
  const expectedNames = listMigrationNames();
  const stopController = new AbortController();
  const { signal } = stopController;
  let problem = null;

  /** Resolves with true when there is no problem. Rejects when the database is unreachable. */
  async function checkDatabase() {
    const currentProblem = await findProblem(pool, expectedNames);
    if (currentProblem && currentProblem !== problem) logger.error(currentProblem.message);
    if (!currentProblem && problem) logger.info('The database is ready');
    problem = currentProblem;
    return !problem;
  }

  function logError(error) {
    logger.warn({ err: error }, 'Database check failed');
  }

  async function runMonitor() {
    await sleep(CHECK_INTERVAL_MS, signal);
    while (!signal.aborted) {
      await checkDatabase().catch(logError);
      await sleep(CHECK_INTERVAL_MS, signal);
    }
  }

  await checkDatabase().catch(logError);
  const monitorPromise = runMonitor();
  return {
    checkDatabase,
    canServeRoute: ({ method }) => !problem || (method === 'get' && Boolean(problem.allowsReads)),
    stopMonitor() {
      stopController.abort();
      return monitorPromise;
    },
  };
}
