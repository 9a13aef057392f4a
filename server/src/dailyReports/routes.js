import { createWriteHandler } from '../http/handlers.js';
import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import {
  deleteDailyReport,
  getDailyActivity,
  getDailyReport,
  listDailyReports,
  submitDailyReport,
} from './service.js';

export const dailyReportRoutes = [
  {
    operationId: 'listDailyReports',
    summary: "List a guard's own daily reports, or for a supervisor those of every site",
    method: 'get',
    path: '/daily-reports',
    role: 'guard',
    readsAllSites: true,
    query: schemas.listDailyReportsSchema,
    response: schemas.dailyReportPageSchema,
    handleRequest: ({ db, user, query }) => listDailyReports(db, user, query),
  },
  {
    operationId: 'submitDailyReport',
    summary: "Create or replace the user's daily report for a site and date",
    method: 'post',
    path: '/daily-reports',
    role: 'guard',
    body: schemas.submitDailyReportSchema,
    response: schemas.dailyReportSchema,
    status: 201,
    handleRequest: createWriteHandler(submitDailyReport, getDailyReport),
  },
  {
    operationId: 'getDailyReport',
    summary: 'Get a daily report, as its author or a supervisor of any site',
    method: 'get',
    path: '/daily-reports/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.dailyReportSchema,
    handleRequest: ({ db, user, params }) => getDailyReport(db, user, params.id),
  },
  {
    operationId: 'deleteDailyReport',
    summary: 'Delete a daily report, as its author or a supervisor of its site',
    method: 'delete',
    path: '/daily-reports/:id',
    role: 'guard',
    params: idParamsSchema,
    handleRequest: createWriteHandler(deleteDailyReport),
  },
  {
    operationId: 'getDailyActivity',
    summary: "Count a guard's check-ins, patrols, incidents and minutes worked on a date",
    method: 'get',
    path: '/daily-activity',
    role: 'guard',
    readsAllSites: true,
    query: schemas.getDailyActivitySchema,
    response: schemas.dailyActivitySchema,
    handleRequest: ({ db, user, query }) => getDailyActivity(db, user, query),
  },
];
