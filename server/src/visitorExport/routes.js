import { recordSelectionSchema } from '../erasure/schemas.js';
import { idParamsSchema } from '../http/schemas.js';
import { visitorExportSchema } from './schemas.js';
import { exportVisitor } from './service.js';

export const visitorExportRoutes = [
  {
    operationId: 'exportVisitor',
    summary: "Export a visitor's data, with the selected records of the erasure preview",
    // The audit log records each export.
    method: 'post',
    path: '/visitors/:id/export',
    role: 'admin',
    params: idParamsSchema,
    body: recordSelectionSchema,
    response: visitorExportSchema,
    ignoresIdempotencyKey: true,
    writeRecord: exportVisitor,
  },
];
