import { lockAccounts } from '../accounts/userQueries.js';
import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectDevices } from './queries.js';
import * as schemas from './schemas.js';
import { getDevice, saveDeviceReport, signOutDevice, updateDevice } from './service.js';

export const deviceRoutes = [
  {
    operationId: 'listDevices',
    summary: "List the devices of the supervisor's sites that have reported in the last 90 days",
    method: 'get',
    path: '/devices',
    role: 'supervisor',
    query: schemas.listDevicesSchema,
    response: schemas.devicePageSchema,
    async handleRequest({ db, user, query }) {
      const siteIds = query.siteId ? [query.siteId] : user.siteIds;
      const devices = await selectDevices(db, { ...query, siteIds });
      return buildPage(devices, query.limit, ({ name, id }) => ({ name, id }));
    },
  },
  {
    operationId: 'getDevice',
    summary: 'Get a device',
    method: 'get',
    path: '/devices/:id',
    role: 'supervisor',
    params: idParamsSchema,
    response: schemas.deviceSchema,
    handleRequest: ({ db, user, params }) => getDevice(db, user, params.id),
  },
  {
    operationId: 'updateDevice',
    summary: 'Rename a device',
    method: 'patch',
    path: '/devices/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateDeviceSchema,
    response: schemas.deviceSchema,
    acquireLock: lockAccounts,
    writeRecord: updateDevice,
    readRecord: getDevice,
  },
  {
    operationId: 'sendDeviceReport',
    summary: "Report the site, app version and queue of the token's device",
    method: 'post',
    path: '/devices/:id/report',
    role: 'guard',
    params: idParamsSchema,
    body: schemas.deviceReportSchema,
    ignoresIdempotencyKey: true,
    ignoresWriteLimit: true,
    prepareInput: ({ tokenHash, body }) => ({ tokenHash, report: body }),
    writeRecord: saveDeviceReport,
  },
  {
    operationId: 'signOutDevice',
    summary: "Revoke all of a device's tokens",
    method: 'post',
    path: '/devices/:id/sign-out',
    role: 'supervisor',
    params: idParamsSchema,
    response: schemas.deviceSchema,
    acquireLock: lockAccounts,
    writeRecord: signOutDevice,
    readRecord: getDevice,
  },
];
