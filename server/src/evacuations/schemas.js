import { PERSON_KINDS } from '@gatebook/domain/rollCalls';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { createFlagsSchema, idSchema } from '../http/schemas.js';

const nullableTimeSchema = z.iso.datetime().nullable();

export const sitePageQuerySchema = z.object({ siteId: idSchema, ...timestampPageShape });

export const personShape = {
  id: z.guid().meta({ description: "The visitor's or the user's ID, unless `kind` is unlisted." }),
  kind: z.enum(PERSON_KINDS),
  fullName: z.string(),
  destination: z.string().nullable(),
  company: z.string().nullable(),
  hostName: z.string().nullable(),
  safeAt: nullableTimeSchema.meta({
    description: 'Null unless a mark is later than both `withdrawnAt` and `checkedInAt`.',
  }),
  markRollCallId: z.guid().nullable().meta({ description: 'The roll call that set `safeAt`.' }),
  withdrawnAt: nullableTimeSchema,
  checkedInAt: nullableTimeSchema.meta({
    description: 'The last check-in or clock-in before the evacuation ended.',
  }),
  checkedOutAt: nullableTimeSchema.meta({
    description: 'Set when the person left before the evacuation ended.',
  }),
};

export const rollCallSummarySchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    evacuationId: z.guid(),
    assemblyPoint: z.string().nullable(),
    guardId: z.guid(),
    guardName: z.string(),
    startedAt: z.iso.datetime(),
    lastMarkedAt: nullableTimeSchema,
    finishedAt: nullableTimeSchema,
    listUpdatedAt: nullableTimeSchema,
    personCount: z.int(),
    safeCount: z.int().meta({
      description: "The marks made in this roll call. The result is its evacuation's `safeCount`.",
    }),
    flags: createFlagsSchema(CLOCK_FLAGS),
  })
  .meta({ id: 'RollCallSummary' });

const summaryShape = {
  id: z.guid(),
  siteId: z.guid(),
  startedAt: z.iso.datetime(),
  endedAt: nullableTimeSchema.meta({
    description: 'Null until each roll call is finished, or has had no mark for 4 hours.',
  }),
  personCount: z.int(),
  safeCount: z.int(),
  rollCalls: z.array(rollCallSummarySchema),
};

export const evacuationPageSchema = createPageSchema(
  z.object(summaryShape).meta({ id: 'EvacuationSummary' })
);

export const evacuationSchema = z
  .object({ ...summaryShape, people: z.array(z.object(personShape)) })
  .meta({ id: 'Evacuation' });

export const mergeEvacuationsSchema = z
  .object({ evacuationId: idSchema })
  .meta({ id: 'EvacuationMerge' });
