import { createPatrolFields } from '@gatebook/domain/patrolFields';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';

const { routeShape } = createPatrolFields(z);

export const routeCheckpointSchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    qrHash: z.string().meta({ description: 'The SHA-256 of the QR value, in hexadecimal.' }),
  })
  .meta({ id: 'RouteCheckpoint' });

export const routeSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    versionId: z.guid(),
    name: z.string(),
    maxDurationMin: z.int(),
    checkpointIds: z.array(z.guid()),
    checkpoints: z.array(routeCheckpointSchema),
  })
  .meta({ id: 'PatrolRoute' });

export const routePageSchema = createPageSchema(routeSchema);

export const listRoutesSchema = z.object({ siteId: idSchema, ...namePageShape });

export const createRouteSchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...routeShape })
  .meta({ id: 'NewPatrolRoute' });

export const updateRouteSchema = createPatchSchema(routeShape).meta({ id: 'PatrolRouteChanges' });
