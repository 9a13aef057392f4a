import { z } from 'zod';

import { idSchema } from '../http/schemas.js';
import { visitorSchema } from '../visitors/schemas.js';
import { visitSchema } from '../visits/schemas.js';

const dateOrderSchema = z.enum(['dmy', 'mdy'], 'Choose day first (dmy) or month first (mdy)');

export const importRequestSchema = z
  .object({
    siteId: idSchema,
    dateOrder: dateOrderSchema.optional(),
    dryRun: z
      .stringbool('Use true or false')
      .optional()
      .meta({ description: '`true` returns the result and saves nothing.' }),
  })
  .meta({ id: 'BookingImportOptions' });

const bookingSchema = visitSchema
  .pick({
    hostName: true,
    purpose: true,
    destination: true,
    scheduledAt: true,
    vehicle: true,
    bookingCode: true,
  })
  .extend({
    visitor: visitorSchema.pick({ fullName: true, phone: true, email: true, company: true }),
  });

const rowSchema = z
  .object({
    line: z.int().meta({ description: 'The line of the file on which the row starts, from 1.' }),
    status: z.enum(['new', 'duplicate', 'invalid']),
    message: z.string().nullable(),
    booking: bookingSchema.nullable(),
  })
  .meta({ id: 'BookingImportRow' });

export const importResultSchema = z
  .object({
    newCount: z.int(),
    duplicateCount: z.int(),
    invalidCount: z.int(),
    dateOrder: dateOrderSchema.nullable(),
    ignoredColumns: z.array(z.string()),
    rows: z.array(rowSchema),
  })
  .meta({ id: 'BookingImportResult' });
