import express from 'express';

import { addAccountRoutes, addSignInRoutes } from './accounts.js';
import { addDailyReportRoutes } from './dailyReports.js';
import { throwApiError } from './errors.js';
import { createIdempotencyMiddleware } from './idempotency.js';
import { addIncidentRoutes } from './incidents.js';
import { addMediaRoutes } from './media.js';
import { addPatrolRoutes } from './patrols.js';
import { addReportRoutes } from './reports.js';
import { createSwitches } from './switches.js';
import { addSyncRoute } from './sync.js';
import { addTimeEntryRoutes } from './timeEntries.js';
import { addVideoRoutes } from './videos.js';
import { addVisitorRoutes } from './visitors.js';
import { addVisitRoutes } from './visits.js';
import { startLoopbackServer } from '../localServer/loopbackServer.js';

function rejectUnknownRoute({ method, path }) {
  throwApiError(404, 'not_found', `The fake server does not implement ${method} ${path}`);
}

function sendError(error, _request, response, _next) {
  const { status = 500, code = 'internal_error', field = null, message, conflict } = error;
  response.status(status).json({ code, field, message, conflict });
}

/**
 * Starts an in-memory fake of the API's core routes on loopback, with the test admin as its only
 * account. The fields of `switches` delay every request, drop every request, or answer 500.
 */
export async function startFakeServer() {
  const { switches, applySwitches } = createSwitches();
  // Each route module adds its own tables, which are Maps of records by ID.
  const tables = {};
  const app = express();
  app.use(applySwitches, express.json());
  addSignInRoutes(app, tables);
  app.use(createIdempotencyMiddleware());
  addSyncRoute(app, tables);
  addAccountRoutes(app, tables);
  addVisitRoutes(app, tables);
  addVisitorRoutes(app, tables);
  addPatrolRoutes(app, tables);
  addTimeEntryRoutes(app, tables);
  addIncidentRoutes(app, tables);
  addMediaRoutes(app, tables);
  addDailyReportRoutes(app, tables);
  addReportRoutes(app, tables);
  addVideoRoutes(app);
  app.use(rejectUnknownRoute, sendError);

  return { ...(await startLoopbackServer(app)), switches };
}
