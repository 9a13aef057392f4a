import { DEFAULT_PAGE_SIZE } from '@gatebook/domain/limits';
import { isSiteMember } from '@gatebook/domain/roles';
import { DateTime } from 'luxon';
import { randomUUID } from 'node:crypto';

import {
  checkEdit,
  requireRole,
  requireSiteMember,
  throwApiError,
  throwNotFoundError,
} from './errors.js';

const DEFAULT_OPTIONS = {
  writeRole: 'guard',
  canRead: (record, user) => isSiteMember(user, record.siteId),
  matchesQuery: () => true,
  compareRecords: () => 0,
  buildRecord: (request) => request.body,
  buildChanges: (_record, request) => request.body,
  checkDelete: () => {},
  presentRecord: (record) => record,
};

export function isInDateRange(timestamp, { from, to }, site) {
  const date = DateTime.fromISO(timestamp, { zone: site.timezone }).toISODate();
  return (!from || date >= from) && (!to || date <= to);
}

/**
 * Adds the list, create, read, edit and delete routes of `table` under `path`. `overrides` replaces
 * entries of DEFAULT_OPTIONS. Returns `addAction(name, buildChanges)`, which adds
 * `POST path/:id/name`.
 */
export function addCollectionRoutes(app, path, table, overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };

  function getRecord({ params, user }) {
    const record = table.get(params.id);
    if (!record || !options.canRead(record, user)) throwNotFoundError();
    return record;
  }

  function createUpdateHandler(buildChanges) {
    return (request, response) => {
      requireRole(request.user, options.writeRole);
      const record = getRecord(request);
      response.sendRecord(200, Object.assign(record, buildChanges(record, request)));
    };
  }

  app.get(path, ({ query, user }, response) => {
    requireSiteMember(user, query.siteId);
    const records = [...table.values()]
      .filter(
        (record) =>
          options.canRead(record, user) && (!query.siteId || record.siteId === query.siteId)
      )
      .filter((record) => options.matchesQuery(record, query))
      .sort((first, second) => options.compareRecords(first, second, query));
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
    response.json({
      items: records
        .slice(startIndex, endIndex)
        .map((record) => options.presentRecord(record, user)),
      nextCursor: endIndex < records.length ? String(endIndex) : null,
    });
  });

  app.post(path, (request, response) => {
    requireRole(request.user, options.writeRole);
    requireSiteMember(request.user, request.body.siteId);
    request.body.id ??= randomUUID();
    if (table.has(request.body.id))
      throwApiError(409, 'duplicate_id', 'This record was already saved', 'id');
    const record = options.buildRecord(request);
    table.set(record.id, record);
    response.sendRecord(201, record);
  });

  app.get(`${path}/:id`, (request, response) =>
    response.json(options.presentRecord(getRecord(request), request.user))
  );

  app.patch(
    `${path}/:id`,
    createUpdateHandler((record, { body, user }) =>
      options.buildChanges(record, { body: checkEdit(record, body), user })
    )
  );

  app.delete(`${path}/:id`, (request, response) => {
    requireRole(request.user, options.writeRole);
    const record = getRecord(request);
    const { expectedStatus = record.status } = request.query;
    checkEdit(record, { status: null, expectedValues: { status: expectedStatus } });
    options.checkDelete(record, request);
    table.delete(request.params.id);
    response.sendRecord(204);
  });

  return function addAction(name, buildChanges) {
    app.post(`${path}/:id/${name}`, createUpdateHandler(buildChanges));
  };
}
