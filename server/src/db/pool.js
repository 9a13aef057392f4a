import pg from 'pg';

import { isResponseTimeout } from './errors.js';

// Counts and fees are bigint in SQL, and stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A date has no timezone, so it stays YYYY-MM-DD text.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// Date's own parser is several times faster than pg's, but misreads infinity and historical times.
const parseAnyTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) =>
  text.startsWith('20') ? new Date(text) : parseAnyTimestamp(text)
);

// Compiling an overestimated plan takes far longer than running it. The default page cost assumes a
// hard disk, and makes a list scan all of `users` for each name on its page.
const SET_PLANNER_OPTIONS = 'SET jit = off; SET random_page_cost = 1.1';

// A frozen database enforces no timeout, so the client's own expires this much later.
const RESPONSE_TIMEOUT_MARGIN_MS = 1000;

const CONNECTION_TIMEOUT_MS = 5000;

async function configureSession(client, timeouts) {
  await client.query(SET_PLANNER_OPTIONS);
  if (!timeouts) return;
  // A connection pooler can reject these as startup parameters.
  await client.query(
    `SELECT set_config('lock_timeout', $1, false), set_config('statement_timeout', $2, false),
       set_config('idle_in_transaction_session_timeout', $3, false)`,
    [timeouts.lockMs, timeouts.statementMs, timeouts.idleTransactionMs]
  );
}

/**
 * @param {object} [options] Those of `pg.Pool`, and `timeouts`.
 * @param {{lockMs: number, statementMs: number, idleTransactionMs: number}} [options.timeouts]
 */
export function createPool(databaseUrl, logger, { timeouts, ...poolOptions } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: timeouts && timeouts.statementMs + RESPONSE_TIMEOUT_MARGIN_MS,
    keepAlive: true,
    onConnect: (client) => configureSession(client, timeouts),
    ...poolOptions,
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool emits the errors of
  // idle clients; a checked-out client emits its own and also rejects its query.
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function runInTransaction(pool, callback, beginStatement = 'BEGIN') {
  const client = await pool.connect();
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // release(error) destroys the connection instead of reusing it.
    if (isResponseTimeout(error)) client.release(error);
    else await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}

/** All reads of `callback(db)` see the same committed state. */
export function runOnSnapshot(pool, callback) {
  return runInTransaction(pool, callback, 'BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY');
}
