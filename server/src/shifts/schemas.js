import { countDays } from '@gatebook/domain/dateRanges';
import { MAX_REPORT_DAY_COUNT } from '@gatebook/domain/limits';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { dateSchema, idSchema, textFields, timestampSchema } from '../http/schemas.js';
import { listTimeEntriesSchema } from '../timeEntries/schemas.js';

export const shiftSchema = z
  .object({
    id: z.guid().meta({ description: 'The ID of the clock-in.' }),
    siteId: z.guid(),
    userId: z.guid(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    outEntryId: z.guid().nullable(),
    outSiteId: z.guid().nullable(),
    leftAt: z.iso.datetime().nullable().meta({ description: 'That of the clock-out.' }),
    isOpen: z
      .boolean()
      .meta({ description: 'A shift that is not open and has no end is missing its clock-out.' }),
    maxMinutes: z.int().meta({
      description: 'A longer shift counts no hours. A confirmation raises this to its duration.',
    }),
  })
  .meta({ id: 'Shift' });

export const shiftPageSchema = createPageSchema(shiftSchema);

export const listShiftsSchema = listTimeEntriesSchema.omit({ isFlagged: true });

export const addShiftSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    userId: idSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema
      .nullish()
      .meta({ description: 'Without it, only a clock-in is added.' }),
    reason: textFields.reason,
  })
  .meta({ id: 'NewShift' });

export const confirmShiftSchema = z
  .object({
    durationMinutes: z
      .int("Enter the shift's length in minutes")
      .meta({ description: 'From start to end, each truncated to the minute.' }),
  })
  .meta({ id: 'ShiftConfirmation' });

export const shiftTotalPageSchema = createPageSchema(
  z
    .object({
      userId: z.guid(),
      userName: z.string(),
      shiftCount: z.int(),
      missingOutCount: z.int(),
      overMaximumCount: z.int(),
      hasOpenShift: z.boolean(),
      workedMinutes: z
        .int()
        .meta({ description: 'Omits shifts without an end or over their maximum.' }),
    })
    .meta({ id: 'ShiftTotal' })
);

export const listShiftTotalsSchema = z
  .object({ siteId: idSchema, from: dateSchema, to: dateSchema, ...namePageShape })
  .refine((range) => countDays(range) <= MAX_REPORT_DAY_COUNT, {
    path: ['to'],
    error: `Choose at most ${MAX_REPORT_DAY_COUNT} days`,
  });
