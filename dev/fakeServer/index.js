import express from 'express';
import { once } from 'node:events';

import { addAccountRoutes, addSignInRoutes } from './accounts.js';
import { addDailyReportRoutes } from './dailyReports.js';
import { createIdempotencyMiddleware } from './idempotency.js';
import { addIncidentRoutes } from './incidents.js';
import { addMediaRoutes } from './media.js';
import { addPatrolRoutes } from './patrols.js';
import { addReportRoutes } from './reports.js';
import { addReviewRoutes } from './review.js';
import { addRollCallRoutes } from './rollCalls.js';
import { addTimeEntryRoutes } from './timeEntries.js';
import { addVideoRoutes } from './videos.js';
import { addVisitSuggestionRoutes } from './visitSuggestions.js';
import { addVisitRoutes } from './visits.js';
import { addWatchlistRoutes } from './watchlist.js';

function createSwitchMiddleware(switches) {
  return function applySwitches(request, response, next) {
    if (switches.isOffline) request.socket.destroy();
    else if (switches.isFailing) {
      response.status(500).json({
        code: 'internal_error',
        field: null,
        message: 'Something went wrong on the server',
      });
    } else if (switches.delayMs > 0) setTimeout(next, switches.delayMs).unref();
    else next();
  };
}

function sendError(error, _request, response, _next) {
  const { status = 500, code = 'internal_error', field = null, message } = error;
  response.status(status).json({ code, field, message });
}

/**
 * Starts an in-memory fake of the API on loopback, with the test admin as its only record. Set the
 * fields of `switches` to delay every response, drop every connection, or answer 500.
 */
export async function startFakeServer() {
  const switches = { delayMs: 0, isOffline: false, isFailing: false };
  // Each route module adds its own tables, which are Maps of records by ID.
  const tables = {};
  const committedWrites = [];
  const app = express();
  app.use(createSwitchMiddleware(switches), express.json());
  addSignInRoutes(app, tables);
  app.use(createIdempotencyMiddleware(committedWrites));
  addAccountRoutes(app, tables);
  addVisitRoutes(app, tables);
  addPatrolRoutes(app, tables);
  addTimeEntryRoutes(app, tables);
  addIncidentRoutes(app, tables);
  addMediaRoutes(app, tables);
  addDailyReportRoutes(app, tables);
  addWatchlistRoutes(app, tables);
  addVisitSuggestionRoutes(app, tables);
  addRollCallRoutes(app, tables);
  addReviewRoutes(app, tables);
  addReportRoutes(app, tables);
  addVideoRoutes(app, tables);
  app.use(sendError);

  const httpServer = app.listen(0, '127.0.0.1');
  // The fake shares its event loop with the app under test. After a render that blocks the loop for
  // the default 5 s, the overdue timeout would reset a connection that has just been reused.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');

  async function stopServer() {
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, 'close');
  }

  return {
    baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    switches,
    tables,
    committedWrites,
    stopServer,
  };
}
