import { z } from 'zod';

import { matchingEntrySchema, mentionSchema } from '../erasure/schemas.js';
import { feeCollectionSchema } from '../feeCollections/schemas.js';
import { passSchema } from '../recurringPasses/schemas.js';
import { visitorSchema } from '../visitors/schemas.js';
import { visitSchema } from '../visits/schemas.js';
import { matchSchema } from '../watchlist/schemas.js';

const valuesSchema = z.record(z.string(), z.unknown()).nullable();

const rollCallEntrySchema = z.object({
  id: z.guid(),
  rollCallId: z.guid(),
  startedAt: z.iso.datetime(),
  kind: z.string().meta({ description: 'An `unlisted` person is matched only by name.' }),
  fullName: z.string(),
  company: z.string().nullable(),
  hostName: z.string().nullable(),
  destination: z.string().nullable(),
  safeAt: z.iso.datetime().nullable(),
});

const auditEntrySchema = z.object({
  receivedAt: z.iso.datetime(),
  recordType: z.string(),
  recordId: z.guid(),
  action: z.string(),
  reason: z.string().nullable(),
  oldValues: valuesSchema,
  newValues: valuesSchema,
});

const visitorRecordSchema = z.object({
  site: z.object({ id: z.guid(), name: z.string(), timezone: z.string() }),
  visitor: visitorSchema,
  mergedVisitors: z.array(visitorSchema.omit({ createdAt: true, erasedAt: true })),
  visits: z.array(visitSchema),
  recurringPasses: z.array(passSchema),
  feeCollections: z.array(feeCollectionSchema),
  watchlistMatches: z.array(matchSchema.omit({ entryReasons: true })),
  rollCallEntries: z.array(rollCallEntrySchema),
  auditEntries: z
    .array(auditEntrySchema)
    .meta({ description: 'They include earlier values, merged check-ins and deleted records.' }),
});

export const visitorExportSchema = z
  .object({
    exportedAt: z.iso.datetime(),
    visitorRecords: z.array(visitorRecordSchema),
    watchlistEntries: z.array(matchingEntrySchema),
    mentions: z.array(mentionSchema),
  })
  .meta({ id: 'VisitorExport' });
