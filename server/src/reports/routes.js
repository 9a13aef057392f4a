import { createReportQuerySchema, REPORT_MEDIA_TYPES } from '@gatebook/domain/reports';
import { z } from 'zod';

import { dateSchema, idParamsSchema, idSchema } from '../http/schemas.js';
import { exportIncident, exportReport } from './service.js';

export const reportRoutes = [
  {
    operationId: 'getReport',
    summary: 'Download a report of one site, or of all sites without a siteId',
    method: 'get',
    path: '/reports',
    role: 'supervisor',
    readsAllSites: true,
    query: createReportQuerySchema(z, { dateSchema, idSchema }),
    fileTypes: Object.values(REPORT_MEDIA_TYPES),
    handleRequest: exportReport,
  },
  {
    operationId: 'getIncidentReport',
    summary: 'Download an incident as a PDF, with its photos and timeline',
    method: 'get',
    path: '/incidents/:id/report',
    role: 'guard',
    params: idParamsSchema,
    fileTypes: [REPORT_MEDIA_TYPES.pdf],
    handleRequest: exportIncident,
  },
];
