import { createKeyedLimit } from '../keyedLimit.js';

// The writes that wait for one site's lock can hold the sum of these: 8 of the pool's 10 connections.
export const CONCURRENCY_BY_QUEUE = { site: 4, urgent: 2, unknownSite: 2 };

/** The tables of the records that a guard's write can name instead of a site. */
const RECORD_TABLE_NAMES = [
  'visits',
  'patrol_sessions',
  'roll_calls',
  'alerts',
  'patrol_routes',
  'incidents',
  'time_entries',
  'visitors',
  'recurring_passes',
  'site_notes',
  'daily_reports',
  'media',
];

const SELECT_RECORD_SITES = RECORD_TABLE_NAMES.map(
  (tableName) => `SELECT site_id AS "siteId" FROM ${tableName} WHERE id = $1`
).join(' UNION ALL ');

async function findRecordSiteId(pool, recordId) {
  const { rows } = await pool.query({
    name: 'find_record_site_id',
    text: `${SELECT_RECORD_SITES} LIMIT 1`,
    values: [recordId],
  });
  return rows[0]?.siteId;
}

/** Returns undefined unless the write is for exactly one of its user's sites. */
async function findWriteSiteId({ db, user, params, query, body }) {
  const namedSiteId = body?.siteId ?? query?.siteId;
  if (namedSiteId) return namedSiteId;
  if (user.siteIds.length === 1) return user.siteIds[0];

  const recordId = params?.id ?? body?.routeId ?? body?.incidentId ?? body?.timeEntryId;
  const recordSiteId = recordId && (await findRecordSiteId(db, recordId));
  return user.siteIds.find((siteId) => siteId === recordSiteId);
}

/**
 * Returns `enqueueWrite`, which delays a transaction while others of its site hold their share of
 * the pool. A write waits for as long as a frozen process can hold a lock: `idleTransactionMs`.
 */
export function createWriteQueues({ idleTransactionMs }) {
  const createQueues = (concurrency) =>
    createKeyedLimit({ concurrency, queueTimeoutMs: idleTransactionMs });
  const runSiteTask = createQueues(CONCURRENCY_BY_QUEUE.site);
  const runUrgentTask = createQueues(CONCURRENCY_BY_QUEUE.urgent);
  const runUnknownSiteTask = createQueues(CONCURRENCY_BY_QUEUE.unknownSite);

  return async function enqueueWrite(route, context, runTransaction) {
    if (!context.user) return runSiteTask('anonymous', runTransaction);
    const siteId = await findWriteSiteId(context);
    if (!siteId) return runUnknownSiteTask('unknown', runTransaction);
    const runTask = route.isUrgent ? runUrgentTask : runSiteTask;
    return runTask(siteId, runTransaction);
  };
}
