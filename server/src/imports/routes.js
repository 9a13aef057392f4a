import { IMPORT_SIZE_MESSAGE } from '@gatebook/domain/imports';
import { MAX_IMPORT_BYTES } from '@gatebook/domain/limits';

import { undoRoutes } from './bookings/undoRoutes.js';
import { importDefinitions } from './definitions/index.js';
import { createImportRequestSchema, createImportResultSchema } from './schemas.js';
import { importRows, prepareImport } from './service.js';

function createImportRoute(definition) {
  const { operationId, path, role, pluralName, acquireLock } = definition;
  return {
    operationId,
    summary: `Create the ${pluralName} of a CSV or .xlsx file, skipping duplicate and invalid rows`,
    method: 'post',
    path,
    role,
    upload: { maxBytes: MAX_IMPORT_BYTES, sizeMessage: IMPORT_SIZE_MESSAGE },
    body: createImportRequestSchema(definition),
    response: createImportResultSchema(definition),
    // A repeat adds nothing, so no hash of the file is stored.
    ignoresIdempotencyKey: true,
    runWriteInThread: ({ runImport, tokenHash, user, body, file }) =>
      runImport({ operationId, tokenHash, user, body, file }),
    prepareInput: (context) => prepareImport(definition, context),
    acquireLock,
    writeRecord: (db, user, _id, input) => importRows(definition, db, user, input),
  };
}

export const importRoutes = [...importDefinitions.map(createImportRoute), ...undoRoutes];
