import { z } from 'zod';

import { buildPage, createPageSchema, timestampPageShape } from '../../http/pagination.js';
import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { selectImports } from './undoQueries.js';
import { getBookingImport, undoBookingImport } from './undoService.js';

const bookingImportSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    createdAt: z.iso.datetime(),
    createdBy: z.guid(),
    createdByName: z.string(),
    bookingCount: z.int(),
    removedCount: z.int().nullable().meta({ description: 'Null until the import is undone.' }),
  })
  .meta({ id: 'BookingImport' });

export const undoRoutes = [
  {
    operationId: 'listBookingImports',
    summary: "List a site's booking imports, newest first",
    method: 'get',
    path: '/booking-imports',
    role: 'guard',
    query: z.object({ siteId: idSchema, ...timestampPageShape }),
    response: createPageSchema(bookingImportSchema),
    async handleRequest({ db, query }) {
      const rows = await selectImports(db, query);
      return buildPage(rows, query.limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
    },
  },
  {
    operationId: 'undoBookingImport',
    summary: "Delete an import's bookings that have not been used or edited",
    method: 'post',
    path: '/booking-imports/:id/undo',
    role: 'guard',
    params: idParamsSchema,
    response: bookingImportSchema,
    writeRecord: undoBookingImport,
    readRecord: getBookingImport,
  },
];
