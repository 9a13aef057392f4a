import { once } from 'node:events';
import { promisify } from 'node:util';

import { createApp } from './app.js';
import { createSignInThrottle } from './auth/throttle.js';
import { startChangeListener } from './changeLog/listener.js';
import { createPool } from './db/pool.js';
import { createImportThread } from './imports/importThread.js';
import { startJobWorker } from './jobs/worker.js';
import { jobTypes } from './jobTypes.js';
import { createExportPool } from './reports/exportPool.js';
import { createFeedReader } from './sync/feedReader.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Starts listening. `stopServer` lets requests and jobs in progress finish, then closes the pools. */
export async function startServer(config, logger) {
  const db = createPool(config.databaseUrl, logger);
  const exportPool = createExportPool(config.databaseUrl, logger);
  const { runImport, stopThread } = createImportThread(config, logger);
  const changeListener = startChangeListener(config.databaseUrl, logger);
  const app = createApp({
    changeListener,
    config,
    db,
    exportPool,
    feedReader: createFeedReader(db),
    logger,
    runImport,
    throttleSignIn: createSignInThrottle(db),
  });
  const httpServer = app.listen(config.port, config.host);
  await once(httpServer, 'listening');
  const { stopWorker } = startJobWorker(jobTypes, { config, db, logger });

  async function stopServer() {
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([
      promisify(httpServer.close).call(httpServer),
      changeListener.stopListener(),
      stopWorker(),
    ]);
    clearTimeout(timer);
    await stopThread();
    await exportPool.end();
    await db.end();
  }

  return { port: httpServer.address().port, stopServer };
}
