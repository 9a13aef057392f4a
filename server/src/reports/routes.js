import { createReportQuerySchema, REPORT_MEDIA_TYPES } from '@gatebook/domain/reports';
import { z } from 'zod';

import { dateSchema, idParamsSchema, idSchema, timestampSchema } from '../http/schemas.js';
import { recordRollCallExport } from './exportAudit.js';
import { exportIncident, exportReport } from './service.js';

const rollCallExportSchema = z
  .object({
    siteId: idSchema,
    startedAt: timestampSchema.meta({ description: 'The start of the evacuation.' }),
    exportedAt: timestampSchema.optional(),
  })
  .meta({ id: 'RollCallExport' });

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
  {
    operationId: 'recordRollCallExport',
    summary: 'Audit a roll call PDF that a device has generated',
    method: 'post',
    path: '/roll-call-exports',
    role: 'guard',
    isFieldWork: true,
    body: rollCallExportSchema,
    writeRecord: recordRollCallExport,
  },
];
