import {
  createIncidentShape,
  INCIDENT_CATEGORIES,
  INCIDENT_SEVERITIES,
  INCIDENT_STATUSES,
} from '@gatebook/domain/incidents';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import {
  createDeletionSchema,
  createFlagsSchema,
  createPatchSchema,
  dateRangeShape,
  idSchema,
  timestampSchema,
} from '../http/schemas.js';

const incidentShape = createIncidentShape(z);
const statusSchema = z.enum(INCIDENT_STATUSES, 'Choose open or closed');

export const incidentSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    reporterId: z.guid(),
    reporterName: z.string(),
    category: z.enum(INCIDENT_CATEGORIES),
    severity: z.enum(INCIDENT_SEVERITIES),
    locationText: z.string().nullable(),
    description: z.string(),
    photoPaths: z.array(z.string()),
    status: z.enum(INCIDENT_STATUSES),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable(),
    closedBy: z.guid().nullable(),
    closedByName: z.string().nullable(),
    flags: createFlagsSchema(CLOCK_FLAGS),
  })
  .meta({ id: 'Incident' });

export const incidentPageSchema = createPageSchema(incidentSchema);

export const listIncidentsSchema = z.object({
  siteId: idSchema,
  status: statusSchema.optional(),
  severity: incidentShape.severity.optional(),
  ...dateRangeShape,
  ...timestampPageShape,
});

export const createIncidentSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    ...incidentShape,
    createdAt: timestampSchema.optional(),
  })
  .meta({ id: 'NewIncident' });

export const updateIncidentSchema = createPatchSchema({
  ...incidentShape,
  status: statusSchema,
  closedAt: timestampSchema,
})
  .refine((changes) => changes.status === 'closed' || !changes.closedAt, {
    path: ['closedAt'],
    error: 'An open incident has no closing time',
  })
  .meta({ id: 'IncidentChanges' });

export const deleteIncidentSchema = createDeletionSchema(INCIDENT_STATUSES);
