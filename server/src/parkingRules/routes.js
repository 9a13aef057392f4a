import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectParkingRules } from './queries.js';
import * as schemas from './schemas.js';
import {
  createParkingRule,
  deleteParkingRule,
  getParkingRule,
  updateParkingRule,
} from './service.js';

export const parkingRuleRoutes = [
  {
    operationId: 'listParkingRules',
    summary: "List a site's parking rules",
    method: 'get',
    path: '/parking-rules',
    role: 'guard',
    query: schemas.listParkingRulesSchema,
    response: schemas.parkingRulePageSchema,
    async handleRequest({ db, query }) {
      const rows = await selectParkingRules(db, query);
      return buildPage(rows, query.limit, ({ vehicleType, id }) => ({ name: vehicleType, id }));
    },
  },
  {
    operationId: 'createParkingRule',
    summary: 'Create the parking rule of a vehicle type',
    method: 'post',
    path: '/parking-rules',
    role: 'supervisor',
    body: schemas.createParkingRuleSchema,
    response: schemas.parkingRuleSchema,
    status: 201,
    writeRecord: createParkingRule,
    readRecord: getParkingRule,
  },
  {
    operationId: 'getParkingRule',
    summary: 'Get a parking rule',
    method: 'get',
    path: '/parking-rules/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.parkingRuleSchema,
    handleRequest: ({ db, user, params }) => getParkingRule(db, user, params.id),
  },
  {
    operationId: 'updateParkingRule',
    summary: 'Edit a parking rule, which adds a version',
    method: 'patch',
    path: '/parking-rules/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateParkingRuleSchema,
    response: schemas.parkingRuleSchema,
    writeRecord: updateParkingRule,
    readRecord: getParkingRule,
  },
  {
    operationId: 'deleteParkingRule',
    summary: 'Delete a parking rule, keeping its versions',
    method: 'delete',
    path: '/parking-rules/:id',
    role: 'supervisor',
    params: idParamsSchema,
    writeRecord: deleteParkingRule,
  },
];
