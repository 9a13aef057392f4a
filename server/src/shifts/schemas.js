import { MAX_REPORT_DAY_COUNT } from '@gatebook/domain/limits';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { dateSchema, idSchema } from '../http/schemas.js';
import { listTimeEntriesSchema } from '../timeEntries/schemas.js';

const MS_PER_DAY = 86_400_000;

export const shiftSchema = z
  .object({
    id: z.guid().meta({ description: 'The ID of the clock-in.' }),
    siteId: z.guid(),
    userId: z.guid(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    outEntryId: z.guid().nullable(),
    outSiteId: z.guid().nullable(),
    isOpen: z
      .boolean()
      .meta({ description: 'A shift that is not open and has no end is missing its clock-out.' }),
  })
  .meta({ id: 'Shift' });

export const shiftPageSchema = createPageSchema(shiftSchema);

export const listShiftsSchema = listTimeEntriesSchema.omit({ isFlagged: true });

export const shiftTotalPageSchema = createPageSchema(
  z
    .object({
      userId: z.guid(),
      userName: z.string(),
      shiftCount: z.int(),
      missingOutCount: z.int(),
      hasOpenShift: z.boolean(),
      workedMinutes: z.int().meta({ description: 'Counts only the shifts that have an end.' }),
    })
    .meta({ id: 'ShiftTotal' })
);

export const listShiftTotalsSchema = z
  .object({ siteId: idSchema, from: dateSchema, to: dateSchema, ...namePageShape })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_REPORT_DAY_COUNT * MS_PER_DAY, {
    path: ['to'],
    error: `Choose at most ${MAX_REPORT_DAY_COUNT} days`,
  });
