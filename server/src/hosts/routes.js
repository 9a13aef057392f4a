import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectHosts } from './queries.js';
import * as schemas from './schemas.js';
import { createHost, deleteHost, getHost, updateHost } from './service.js';

export const hostRoutes = [
  {
    operationId: 'listHosts',
    summary: "List a site's hosts by name",
    method: 'get',
    path: '/hosts',
    role: 'guard',
    query: schemas.listHostsSchema,
    response: schemas.hostPageSchema,
    async handleRequest({ db, query }) {
      const rows = await selectHosts(db, query);
      return buildPage(rows, query.limit, ({ fullName, id }) => ({ name: fullName, id }));
    },
  },
  {
    operationId: 'createHost',
    summary: 'Add a host',
    method: 'post',
    path: '/hosts',
    role: 'supervisor',
    body: schemas.createHostSchema,
    response: schemas.hostSchema,
    status: 201,
    writeRecord: createHost,
    readRecord: getHost,
  },
  {
    operationId: 'getHost',
    summary: 'Get a host',
    method: 'get',
    path: '/hosts/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.hostSchema,
    handleRequest: ({ db, user, params }) => getHost(db, user, params.id),
  },
  {
    operationId: 'updateHost',
    summary: 'Edit a host',
    method: 'patch',
    path: '/hosts/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateHostSchema,
    response: schemas.hostSchema,
    writeRecord: updateHost,
    readRecord: getHost,
  },
  {
    operationId: 'deleteHost',
    summary: 'Delete a host; their visits keep the name',
    method: 'delete',
    path: '/hosts/:id',
    role: 'supervisor',
    params: idParamsSchema,
    writeRecord: deleteHost,
  },
];
