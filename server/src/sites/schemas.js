import {
  ACCESS_CONTROL_EVENTS,
  createAccessControlEventsSchema,
  createAccessControlRefSchema,
} from '@gatebook/domain/accessControlFields';
import {
  createEmergencyNumbersSchema,
  createMaxShiftHoursSchema,
  createSiteShape,
} from '@gatebook/domain/siteFields';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';

const siteShape = {
  ...createSiteShape(z, IANAZone.isValidZone),
  accessControlRef: createAccessControlRefSchema(z).meta({
    description: 'The URL that receives `accessControlEvents`. Null removes the link.',
  }),
  accessControlEvents: createAccessControlEventsSchema(z).optional(),
  emergencyNumbers: createEmergencyNumbersSchema(z).optional(),
  maxShiftHours: createMaxShiftHoursSchema(z).optional(),
  guardsCollectFees: z.boolean('Choose yes or no').optional(),
};

export const siteSchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    timezone: z.string(),
    geofenceLat: z.number(),
    geofenceLng: z.number(),
    geofenceRadiusM: z.int(),
    maxShiftHours: z.int().meta({ description: 'A change applies to later clock-ins.' }),
    accessControlRef: z.string().nullish().meta({ description: 'Absent for guards.' }),
    accessControlEvents: z
      .array(z.enum(ACCESS_CONTROL_EVENTS))
      .optional()
      .meta({ description: 'Absent for guards.' }),
    guardsCollectFees: z.boolean(),
    emergencyNumbers: z.array(
      z.object({ name: z.string(), phone: z.string(), acceptsTextMessages: z.boolean() })
    ),
  })
  .meta({ id: 'Site' });

export const sitePageSchema = createPageSchema(siteSchema);

export const listSitesSchema = z.object(namePageShape);

export const createSiteSchema = z
  .object({ id: idSchema.optional(), ...siteShape })
  .meta({ id: 'NewSite' });

export const updateSiteSchema = createPatchSchema(siteShape).meta({ id: 'SiteChanges' });
