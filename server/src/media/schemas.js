import { z } from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.js';

export const mediaSchema = z
  .object({ path: z.string().meta({ description: 'A server-relative URL that needs the token.' }) })
  .meta({ id: 'Media' });

export const createMediaSchema = z
  .object({
    id: idSchema.optional(),
    incidentId: idSchema.optional(),
    timeEntryId: idSchema.optional(),
    queuedAt: timestampSchema.optional().meta({
      description:
        'When the user added the photo. A time after the closure puts the incident on the review list. ' +
        "Without it, a photo from the incident's reporter counts as part of the original report.",
    }),
  })
  .refine((media) => Boolean(media.incidentId) !== Boolean(media.timeEntryId), {
    path: ['incidentId'],
    error: 'A photo belongs to one incident or one time entry',
  });
