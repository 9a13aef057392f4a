import {
  createPatrolScheduleShape,
  DEFAULT_PATROL_GRACE_MIN,
} from '@gatebook/domain/patrolSchedules';
import { z } from 'zod';

import { createPageSchema, createPageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema, timestampSchema } from '../http/schemas.js';

const scheduleShape = createPatrolScheduleShape(z);

export const scheduleSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    ...scheduleShape,
    validFrom: z.iso
      .datetime()
      .meta({ description: 'When these values began, or begin, to apply. An edit advances it.' }),
  })
  .meta({ id: 'PatrolSchedule' });

export const schedulePageSchema = createPageSchema(scheduleSchema);

export const listPatrolSchedulesSchema = z.object({
  siteId: idSchema,
  ...createPageShape({ id: idSchema }),
});

export const createPatrolScheduleSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    ...scheduleShape,
    graceMin: scheduleShape.graceMin.default(DEFAULT_PATROL_GRACE_MIN),
    validFrom: timestampSchema.optional().meta({ description: 'The default is now.' }),
  })
  .meta({ id: 'NewPatrolSchedule' });

export const updatePatrolScheduleSchema = createPatchSchema(scheduleShape).meta({
  id: 'PatrolScheduleChanges',
});
