import { createVisitFields } from '@gatebook/domain/visitFields';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';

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

export const visitorPageSchema = createPageSchema(visitorSchema);

export const listVisitorsSchema = z.object({ siteId: idSchema, ...timestampPageShape });

export const createVisitorSchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...visitorShape })
  .meta({ id: 'NewVisitor' });

export const updateVisitorSchema = createPatchSchema(visitorShape).meta({ id: 'VisitorChanges' });
