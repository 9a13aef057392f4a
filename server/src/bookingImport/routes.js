import { IMPORT_SIZE_MESSAGE } from '@gatebook/domain/bookingImport';
import { MAX_IMPORT_BYTES } from '@gatebook/domain/limits';

import { importRequestSchema, importResultSchema } from './schemas.js';
import { importBookings, parseUpload } from './service.js';

export const bookingImportRoute = {
  operationId: 'importBookings',
  summary: 'Create the bookings of a CSV file, skipping duplicate and invalid rows',
  method: 'post',
  path: '/visits/import',
  role: 'guard',
  upload: { maxBytes: MAX_IMPORT_BYTES, sizeMessage: IMPORT_SIZE_MESSAGE },
  body: importRequestSchema,
  response: importResultSchema,
  // A repeat adds nothing, so no hash of the file is stored.
  ignoresIdempotencyKey: true,
  runWriteInThread: ({ runImport, tokenHash, user, body, file }) =>
    runImport({ tokenHash, user, body, file }),
  prepareInput: parseUpload,
  writeRecord: importBookings,
};
