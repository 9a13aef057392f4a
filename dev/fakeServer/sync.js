import { EventEmitter, once } from 'node:events';

import { requireSiteMember } from './errors.js';
import { buildVisitorProfile } from './visitors.js';

function listSiteChanges(tables, siteId) {
  const recordsByCollection = {
    visits: tables.visits.values(),
    visitors: [...tables.visitors.values()].map((visitor) => buildVisitorProfile(tables, visitor)),
    'parking-rules': tables.parkingRules.values(),
    routes: tables.patrolRoutes.values(),
    incidents: tables.incidents.values(),
  };
  return Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    [...records]
      .filter((record) => record.siteId === siteId)
      .map((record) => ({ collection, id: record.id, record }))
  );
}

/** Answers with snapshots only. Add it before the routes that write, whose requests it counts. */
export function addSyncRoute(app, tables) {
  const events = new EventEmitter();
  let writeCount = 0;

  app.use((request, response, next) => {
    if (request.method !== 'GET') {
      response.on('finish', () => {
        writeCount += 1;
        events.emit('write');
      });
    }
    next();
  });

  app.get('/sync', async ({ query, user }, response) => {
    requireSiteMember(user, query.siteId);
    if (query.cursor === String(writeCount)) {
      const signal = AbortSignal.timeout(Number(query.timeoutSeconds ?? 0) * 1000);
      await Promise.allSettled([once(events, 'write', { signal })]);
    }
    response.json({
      cursor: String(writeCount),
      siteVersion: writeCount,
      userVersion: writeCount,
      isSnapshot: true,
      changes: listSiteChanges(tables, query.siteId),
    });
  });
}
