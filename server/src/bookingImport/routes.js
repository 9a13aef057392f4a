import { IMPORT_SIZE_MESSAGE } from '@gatebook/domain/bookingImport';
import { MAX_IMPORT_BYTES } from '@gatebook/domain/limits';

import { importRequestSchema, importResultSchema } from './schemas.js';

export const bookingImportRoutes = [
  {
    operationId: 'importBookings',
    summary: 'Create the bookings of a CSV file, skipping duplicate and invalid rows',
    method: 'post',
    path: '/visits/import',
    role: 'guard',
    upload: { maxBytes: MAX_IMPORT_BYTES, sizeMessage: IMPORT_SIZE_MESSAGE },
    body: importRequestSchema,
    response: importResultSchema,
    // A repeat adds nothing, so no idempotency record, with its hash of the file, is stored.
    handleRequest: ({ runImport, user, file, body }) => runImport(user, file, body),
  },
];
