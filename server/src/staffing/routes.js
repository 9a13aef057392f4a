import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectStaffingRules } from '../staffingRules/queries.js';
import {
  createStaffingRule,
  deleteStaffingRule,
  getStaffingRule,
  updateStaffingRule,
} from './ruleService.js';
import * as schemas from './schemas.js';

export const staffingRuleRoutes = [
  {
    operationId: 'listStaffingRules',
    summary: "List a site's staffing rules, by start time",
    method: 'get',
    path: '/staffing-rules',
    role: 'guard',
    query: schemas.listStaffingRulesSchema,
    response: schemas.staffingRulePageSchema,
    async handleRequest({ db, query }) {
      const rows = await selectStaffingRules(db, query);
      return buildPage(rows, query.limit, ({ startTime, id }) => ({ name: startTime, id }));
    },
  },
  {
    operationId: 'createStaffingRule',
    summary: 'Require a number of guards during a weekly window',
    method: 'post',
    path: '/staffing-rules',
    role: 'supervisor',
    body: schemas.createStaffingRuleSchema,
    response: schemas.staffingRuleSchema,
    status: 201,
    writeRecord: createStaffingRule,
    readRecord: getStaffingRule,
  },
  {
    operationId: 'getStaffingRule',
    summary: 'Get a staffing rule',
    method: 'get',
    path: '/staffing-rules/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.staffingRuleSchema,
    handleRequest: ({ db, user, params }) => getStaffingRule(db, user, params.id),
  },
  {
    operationId: 'updateStaffingRule',
    summary: 'Edit a staffing rule from now on',
    method: 'patch',
    path: '/staffing-rules/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateStaffingRuleSchema,
    response: schemas.staffingRuleSchema,
    writeRecord: updateStaffingRule,
    readRecord: getStaffingRule,
  },
  {
    operationId: 'deleteStaffingRule',
    summary: 'Delete a staffing rule from now on',
    method: 'delete',
    path: '/staffing-rules/:id',
    role: 'supervisor',
    params: idParamsSchema,
    writeRecord: deleteStaffingRule,
  },
];
