import { createRecurringPassShape } from '@gatebook/domain/recurringPasses';
import { z } from 'zod';

import { createPageSchema, createPageShape } from '../http/pagination.js';
import { createPatchSchema, dateSchema, idSchema } from '../http/schemas.js';
import {
  createVisitSchema,
  updateVisitSchema,
  visitorChoiceCheck,
  visitSchema,
} from '../visits/schemas.js';

const { id, siteId, visitor, visitorId, hostId, expectedValues } = createVisitSchema.shape;
const passShape = { ...createRecurringPassShape(z), hostId };

export const passSchema = visitSchema
  .pick({
    id: true,
    siteId: true,
    visitorId: true,
    visitor: true,
    hostName: true,
    hostId: true,
    gateNote: true,
    purpose: true,
    destination: true,
    vehicle: true,
    createdAt: true,
  })
  .extend({
    firstDate: z.iso.date().meta({ description: "In the site's timezone." }),
    lastDate: z.iso.date().meta({ description: 'Inclusive.' }),
    weekdays: z
      .array(z.int())
      .nullable()
      .meta({ description: '1 (Monday) to 7 (Sunday). Null means every day.' }),
    arrivalTime: z
      .string()
      .nullable()
      .meta({ description: "HH:mm in the site's timezone. It does not limit entry." }),
    groupName: z.string().nullable(),
    revokedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'RecurringPass' });

export const passPageSchema = createPageSchema(passSchema);

export const listPassesSchema = z.object({
  siteId,
  visitorId,
  ...createPageShape({ lastDate: dateSchema, id: idSchema }),
});

export const createPassSchema = z
  .object({ id, siteId, visitor, visitorId, ...passShape, expectedValues })
  .check(visitorChoiceCheck)
  .meta({ id: 'NewRecurringPass' });

export const updatePassSchema = createPatchSchema({
  ...passShape,
  visitor: updateVisitSchema.shape.visitor,
}).meta({ id: 'RecurringPassChanges' });
