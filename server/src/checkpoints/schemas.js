import { createPatrolFields } from '@gatebook/domain/patrolFields';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';
import { routeCheckpointSchema } from '../patrolRoutes/schemas.js';

const { newCheckpointShape, checkpointShape } = createPatrolFields(z);

export const checkpointSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    name: z.string(),
    qrValue: z.string().optional().meta({ description: 'Absent in responses to guards.' }),
    qrHash: routeCheckpointSchema.shape.qrHash,
  })
  .meta({ id: 'Checkpoint' });

export const checkpointPageSchema = createPageSchema(checkpointSchema);

export const listCheckpointsSchema = z.object({ siteId: idSchema, ...namePageShape });

export const createCheckpointSchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...newCheckpointShape })
  .meta({ id: 'NewCheckpoint' });

export const updateCheckpointSchema = createPatchSchema(checkpointShape).meta({
  id: 'CheckpointChanges',
});
