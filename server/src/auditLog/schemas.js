import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { dateRangeShape, idSchema, textFields } from '../http/schemas.js';

const valuesSchema = z.record(z.string(), z.unknown()).nullable();

const auditEntrySchema = z
  .object({
    id: z.guid(),
    receivedAt: z.iso.datetime(),
    actorId: z.guid().nullable().meta({ description: 'Null when no user made the change.' }),
    actorName: z.string(),
    delegateId: z.guid().nullable().meta({
      description: 'The supervisor who sent the change for an actor who had lost access.',
    }),
    delegateName: z.string().nullable(),
    recordType: z.string(),
    recordId: z.guid(),
    recordName: z.string().nullable().meta({ description: 'The current or last name.' }),
    action: z.string(),
    reason: z.string().nullable(),
    oldValues: valuesSchema,
    newValues: valuesSchema,
    namesById: z
      .record(z.string(), z.string())
      .meta({ description: 'The staff and sites that the values refer to.' }),
    currency: z
      .string()
      .nullable()
      .meta({ description: "A parking rule's or a corrected visit's currency at the time." }),
  })
  .meta({ id: 'AuditEntry' });

export const auditEntryPageSchema = createPageSchema(auditEntrySchema);

export const listAuditEntriesSchema = z.object({
  siteId: idSchema,
  isSiteless: z.literal('true', 'Use true, or leave this out').optional().meta({
    description:
      "Lists the entries of no site, such as a deleted site's, for an organisation admin. `siteId` then only gives the dates their timezone.",
  }),
  recordType: textFields.optionalLine,
  recordId: idSchema.optional(),
  ...dateRangeShape,
  ...timestampPageShape,
});
