import {
  createCommentShape,
  createIncidentShape,
  INCIDENT_CATEGORIES,
  INCIDENT_FLAGS,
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
  textFields,
  timestampSchema,
} from '../http/schemas.js';

const incidentShape = createIncidentShape(z);
const statusSchema = z.enum(INCIDENT_STATUSES, 'Choose open or closed');

const commentSchema = z
  .object({
    id: z.guid(),
    authorId: z.guid(),
    authorName: z.string(),
    text: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'IncidentComment' });

export const incidentSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    referenceNumber: z.int().meta({ description: 'Counts from 1 at each site. Never reused.' }),
    reporterId: z.guid(),
    reporterName: z.string(),
    category: z.enum(INCIDENT_CATEGORIES),
    severity: z.enum(INCIDENT_SEVERITIES),
    locationText: z.string().nullable(),
    description: z.string(),
    photoPaths: z.array(z.string()),
    status: z.enum(INCIDENT_STATUSES),
    occurredAt: z.iso.datetime(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable(),
    closedBy: z.guid().nullable(),
    closedByName: z.string().nullable(),
    closingNote: z.string().nullable(),
    comments: z.array(commentSchema).meta({ description: 'Oldest first.' }),
    isProtected: z.boolean().meta({ description: 'Only a supervisor deletes it, with a reason.' }),
    flags: createFlagsSchema([...INCIDENT_FLAGS, ...CLOCK_FLAGS]),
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
    occurredAt: timestampSchema.optional(),
  })
  .meta({ id: 'NewIncident' });

export const updateIncidentSchema = createPatchSchema({
  ...incidentShape,
  status: statusSchema,
  closedAt: timestampSchema,
  closingNote: textFields.optionalText,
  occurredAt: timestampSchema,
})
  .refine((changes) => changes.status === 'closed' || !changes.closedAt, {
    path: ['closedAt'],
    error: 'An open incident has no closing time',
  })
  .refine((changes) => changes.status === 'closed' || !changes.closingNote, {
    path: ['closingNote'],
    error: 'An open incident has no closing note',
  })
  .meta({ id: 'IncidentChanges' });

export const deleteIncidentSchema = createDeletionSchema(INCIDENT_STATUSES).extend({
  reason: textFields.optionalLine.meta({ description: 'Required when `isProtected` is true.' }),
});

export const createCommentSchema = z
  .object({
    id: idSchema.optional(),
    ...createCommentShape(z),
    createdAt: timestampSchema.optional(),
  })
  .meta({ id: 'NewIncidentComment' });
