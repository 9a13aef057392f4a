import { createHostShape } from '@gatebook/domain/hostFields';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';

const hostShape = createHostShape(z);

export const hostSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    fullName: z.string(),
    destination: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'Host' });

export const hostPageSchema = createPageSchema(hostSchema);

export const listHostsSchema = z.object({ siteId: idSchema, ...namePageShape });

export const createHostSchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...hostShape })
  .meta({ id: 'NewHost' });

export const updateHostSchema = createPatchSchema(hostShape).meta({ id: 'HostChanges' });
