import { VEHICLE_TYPES } from '@gatebook/domain/vehicles';
import { createVisitFields } from '@gatebook/domain/visitFields';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema, textFields } from '../http/schemas.js';

const { visitorShape } = createVisitFields(z);

export const visitorSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    fullName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    company: z.string().nullable(),
    createdAt: z.iso.datetime(),
    erasedAt: z.iso.datetime().nullish(),
  })
  .meta({ id: 'Visitor' });

export const vehicleSchema = z
  .object({ plate: z.string(), type: z.enum(VEHICLE_TYPES), colour: z.string().nullable() })
  .nullable();

export const visitorProfileSchema = z
  .object({
    ...visitorSchema.shape,
    lastUsedAt: z.iso
      .datetime()
      .meta({ description: 'When the visitor was created, last given a visit, or erased.' }),
    lastVisit: z
      .object({
        checkInAt: z.iso.datetime(),
        hostName: z.string(),
        purpose: z.string(),
        destination: z.string(),
        vehicle: vehicleSchema,
      })
      .nullable()
      .meta({ description: 'The visit with the latest check-in.' }),
  })
  .meta({ id: 'VisitorProfile' });

export const visitorPageSchema = createPageSchema(visitorProfileSchema);

export const listVisitorsSchema = z.object({
  siteId: idSchema,
  q: textFields.line.optional().meta({
    description:
      'The starts of words of the name, in any order, or a part of the phone number. Fewer than 2 letters or 3 digits match nothing.',
  }),
  ...timestampPageShape,
});

export const createVisitorSchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...visitorShape })
  .meta({ id: 'NewVisitor' });

export const updateVisitorSchema = createPatchSchema(visitorShape).meta({ id: 'VisitorChanges' });

export const mergeVisitorsSchema = z.object({ duplicateId: idSchema }).meta({ id: 'VisitorMerge' });
