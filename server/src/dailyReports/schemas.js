import { createDailyReportShape } from '@gatebook/domain/dailyReports';
import { createPresetSchema } from '@gatebook/domain/dateRanges';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { z } from 'zod';

import { createPageSchema, createPageShape } from '../http/pagination.js';
import {
  createFlagsSchema,
  dateRangeShape,
  dateSchema,
  expectedValuesSchema,
  idSchema,
  timestampSchema,
} from '../http/schemas.js';

const textShape = {
  summary: z.string(),
  notes: z.string().nullable(),
  submittedAt: z.iso.datetime(),
};

export const dailyReportSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    siteName: z.string(),
    siteTimezone: z.string(),
    guardId: z.guid(),
    guardName: z.string(),
    date: z.iso.date(),
    ...textShape,
    replacedTexts: z.array(z.object({ id: z.guid(), ...textShape })).meta({
      description:
        'The texts that lost to another submission, until the author restores or dismisses them.',
    }),
    flags: createFlagsSchema(CLOCK_FLAGS),
  })
  .meta({ id: 'DailyReport' });

export const dailyReportPageSchema = createPageSchema(dailyReportSchema);

export const listDailyReportsSchema = z.object({
  siteId: idSchema.optional(),
  guardId: idSchema.optional(),
  ...dateRangeShape,
  preset: createPresetSchema(z),
  includesReplaced: z.stringbool('Use true or false').optional().meta({
    description: 'Adds the reports of other dates that have `replacedTexts`.',
  }),
  ...createPageShape({ date: dateSchema, id: idSchema }),
});

export const submitDailyReportSchema = z
  .object({
    id: idSchema.optional().meta({ description: 'Ignored when the report already exists.' }),
    siteId: idSchema,
    date: dateSchema,
    ...createDailyReportShape(z),
    submittedAt: timestampSchema.optional().meta({
      description:
        'Without `expectedValues`, the older of this and the stored text goes to `replacedTexts`.',
    }),
    expectedValues: expectedValuesSchema.meta({
      description: 'Makes the submission an edit of the texts that it lists.',
    }),
    restoredTextId: idSchema.optional().meta({
      description: 'The item of `replacedTexts` that this edit restores.',
    }),
  })
  .meta({ id: 'DailyReportSubmission' });

export const dismissReplacedTextSchema = z
  .object({ replacedTextId: idSchema })
  .meta({ id: 'ReplacedTextDismissal' });

export const getDailyActivitySchema = z.object({
  siteId: idSchema,
  date: dateSchema,
  guardId: idSchema.optional().meta({ description: 'Defaults to the signed-in user.' }),
});

export const dailyActivitySchema = z
  .object({
    checkInCount: z.int(),
    patrolCount: z.int(),
    incidentCount: z.int(),
    workedMinutes: z.int().meta({ description: 'The total of the ended shifts that count.' }),
    openShiftStartedAt: z.iso.datetime().nullable(),
    openShiftMaxMinutes: z.int().nullable(),
  })
  .meta({ id: 'DailyActivity' });
