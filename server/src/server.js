import { once } from 'node:events';
import { promisify } from 'node:util';

import { createApp } from './app.js';
import { createSignInThrottle } from './auth/throttle.js';
import { startChangeListener } from './changeLog/listener.js';
import { createPool } from './db/pool.js';
import { startDatabaseMonitor } from './health/databaseMonitor.js';
import { createWriteLimit } from './http/writeLimit.js';
import { createWriteQueues } from './http/writeQueues.js';
import { createImportThread } from './imports/importThread.js';
import { createJobPool, startJobWorker } from './jobs/worker.js';
import { jobTypes } from './jobTypes.js';
import { createExportPool } from './reports/exportPool.js';
import { createFeedReader } from './sync/feedReader.js';

/** Starts listening. `stopServer` lets requests and jobs in progress finish, then closes the pools. */
export async function startServer(config, logger) {
  const db = createPool(config.databaseUrl, logger, { timeouts: config.databaseTimeouts });
  const databaseMonitor = await startDatabaseMonitor(db, logger);
  const jobPool = createJobPool(config, logger);
  const exportPool = createExportPool(config.databaseUrl, logger);
  const { runImport, stopThread } = createImportThread(config, logger);
  const changeListener = startChangeListener(config.databaseUrl, logger);
  const app = createApp({
    changeListener,
    config,
    countWrite: createWriteLimit(db, config.userWriteLimit),
    databaseMonitor,
    db,
    enqueueWrite: createWriteQueues(config.databaseTimeouts),
    exportPool,
    feedReader: createFeedReader(db),
    logger,
    runImport,
    throttleSignIn: createSignInThrottle(db),
  });
  const httpServer = app.listen(config.port, config.host);
  await once(httpServer, 'listening');
  const { stopWorker } = startJobWorker(jobTypes, { config, db: jobPool, logger });

  async function stopServer() {
    const timer = setTimeout(() => httpServer.closeAllConnections(), config.shutdownTimeoutMs);
    await Promise.all([
      promisify(httpServer.close).call(httpServer),
      changeListener.stopListener(),
      databaseMonitor.stopMonitor(),
      stopWorker(),
    ]);
    clearTimeout(timer);
    await stopThread();
    await Promise.all([exportPool.end(), jobPool.end(), db.end()]);
  }

  return { port: httpServer.address().port, stopServer };
}
