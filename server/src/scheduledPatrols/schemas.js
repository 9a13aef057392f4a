import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';
import { SCHEDULED_PATROL_STATUSES } from '@gatebook/domain/scheduledPatrols';
import { z } from 'zod';

import { createPageSchema, createPageShape, cursorTimestampSchema } from '../http/pagination.js';
import {
  createPatchSchema,
  dateRangeShape,
  idSchema,
  textFields,
  timestampSchema,
} from '../http/schemas.js';

export const missedPatrolReasonSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    routeId: z.guid(),
    routeName: z.string(),
    dueAt: z.iso.datetime(),
    authorId: z.guid(),
    authorName: z.string(),
    reason: z.string(),
  })
  .meta({ id: 'MissedPatrolReason' });

const scheduledPatrolSchema = z
  .object({
    id: z.string().meta({ description: 'Derived from `dueAt` and `routeId`.' }),
    siteId: z.guid(),
    routeId: z.guid(),
    routeName: z.string(),
    date: z.iso.date().meta({ description: "The date on which the schedule's window starts." }),
    dueAt: z.iso.datetime(),
    graceEndsAt: z.iso.datetime(),
    opensAt: z.iso.datetime(),
    closesAt: z.iso
      .datetime()
      .meta({ description: 'A patrol counts if it starts from `opensAt` and before this time.' }),
    status: z.enum(SCHEDULED_PATROL_STATUSES),
    patrolSessionId: z.guid().nullable().meta({ description: 'The best patrol that counts.' }),
    startedAt: z.iso.datetime().nullable(),
    deadlineAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: "When that patrol's `maxDurationMin` ends." }),
    reasons: z.array(missedPatrolReasonSchema),
  })
  .meta({ id: 'ScheduledPatrol' });

export const scheduledPatrolPageSchema = createPageSchema(scheduledPatrolSchema);

export const listScheduledPatrolsSchema = z.object({
  siteId: idSchema,
  ...dateRangeShape,
  ...createPageShape({ id: z.string(), dueAt: cursorTimestampSchema }, MAX_PAGE_SIZE),
});

export const createReasonSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    routeId: idSchema,
    dueAt: timestampSchema,
    reason: textFields.reason,
  })
  .meta({ id: 'NewMissedPatrolReason' });

export const updateReasonSchema = createPatchSchema({ reason: textFields.reason }).meta({
  id: 'MissedPatrolReasonChanges',
});
