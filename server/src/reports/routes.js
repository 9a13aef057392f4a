import { createReportQuerySchema, REPORT_MEDIA_TYPES } from '@gatebook/domain/reports';
import { z } from 'zod';

import { dateSchema, idSchema } from '../http/schemas.js';
import { exportReport } from './service.js';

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
];
