import { createDailyReportShape } from '@gatebook/domain/dailyReports';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { z } from 'zod';

import { createPageSchema, createPageShape } from '../http/pagination.js';
import {
  createFlagsSchema,
  dateRangeShape,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../http/schemas.js';

export const dailyReportSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    siteName: z.string(),
    siteTimezone: z.string(),
    guardId: z.guid(),
    guardName: z.string(),
    date: z.iso.date(),
    summary: z.string(),
    notes: z.string().nullable(),
    submittedAt: z.iso.datetime(),
    flags: createFlagsSchema(CLOCK_FLAGS),
  })
  .meta({ id: 'DailyReport' });

export const dailyReportPageSchema = createPageSchema(dailyReportSchema);

export const listDailyReportsSchema = z.object({
  siteId: idSchema.optional(),
  guardId: idSchema.optional(),
  ...dateRangeShape,
  ...createPageShape({ date: dateSchema, id: idSchema }),
});

export const submitDailyReportSchema = z
  .object({
    id: idSchema.optional().meta({ description: 'Ignored when the report already exists.' }),
    siteId: idSchema,
    date: dateSchema,
    ...createDailyReportShape(z),
    submittedAt: timestampSchema.optional().meta({
      description: 'A submission older than the stored one enters only the audit log.',
    }),
  })
  .meta({ id: 'DailyReportSubmission' });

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
    workedMinutes: z.int().meta({ description: 'The total of the shifts that have ended.' }),
    openShiftStartedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'DailyActivity' });
