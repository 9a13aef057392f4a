import { PATROL_FLAGS, PATROL_STATUSES } from '@gatebook/domain/patrols';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import {
  createDeletionSchema,
  createFlagsSchema,
  dateRangeShape,
  idSchema,
  reasonSchema,
  textFields,
  timestampSchema,
} from '../http/schemas.js';
import { routeCheckpointSchema } from '../patrolRoutes/schemas.js';

const scanSchema = z
  .object({
    checkpointId: z.guid(),
    scannedAt: z.iso.datetime(),
    addedByName: z
      .string()
      .optional()
      .meta({ description: 'The supervisor who added the scan as a correction.' }),
  })
  .meta({ id: 'PatrolScan' });

export const patrolSessionSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    routeId: z.guid(),
    routeVersionId: z.guid(),
    routeName: z.string(),
    maxDurationMin: z.int(),
    checkpoints: z.array(routeCheckpointSchema),
    guardId: z.guid(),
    guardName: z.string(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    endedBy: z
      .guid()
      .nullable()
      .meta({ description: "Null while in progress, and when the guard's next start ended it." }),
    endedByName: z.string().nullable(),
    status: z.enum(PATROL_STATUSES),
    scans: z.array(scanSchema).meta({ description: 'One per scanned checkpoint, oldest first.' }),
    flags: createFlagsSchema(PATROL_FLAGS),
  })
  .meta({ id: 'PatrolSession' });

export const patrolSessionPageSchema = createPageSchema(patrolSessionSchema);

export const listPatrolSessionsSchema = z.object({
  siteId: idSchema,
  status: z.enum(PATROL_STATUSES, 'Choose a patrol status').optional(),
  ...dateRangeShape,
  ...timestampPageShape,
});

export const startPatrolSchema = z
  .object({
    id: idSchema.optional(),
    routeId: idSchema,
    routeVersionId: idSchema.nullish().meta({
      description: 'The version that the device used. Without one, the current version applies.',
    }),
    startedAt: timestampSchema.optional(),
  })
  .meta({ id: 'PatrolStart' });

export const scanCheckpointSchema = z
  .object({
    qrValue: textFields.requireLine('Scan a checkpoint label'),
    scannedAt: timestampSchema.optional(),
    isDelayed: z
      .boolean()
      .optional()
      .meta({ description: "Also accepts, and flags, a scan from after the patrol's end." }),
    isUnverified: z.boolean().optional().meta({
      description: 'Ignores a `qrValue` that is not on the route, instead of rejecting it.',
    }),
  })
  .meta({ id: 'NewPatrolScan' });

export const endPatrolSchema = z
  .object({
    endedAt: timestampSchema.optional(),
    reason: textFields.optionalLine.meta({
      description: "Required when a supervisor ends another guard's patrol session.",
    }),
  })
  .meta({ id: 'PatrolEnd' });

export const addScanSchema = z
  .object({ checkpointId: idSchema, scannedAt: timestampSchema, reason: textFields.reason })
  .meta({ id: 'PatrolScanAddition' });

export const removeScanSchema = z
  .object({ checkpointId: idSchema, reason: textFields.reason })
  .meta({ id: 'PatrolScanRemoval' });

export const deletePatrolSessionSchema = createDeletionSchema(PATROL_STATUSES).extend(
  reasonSchema.shape
);
