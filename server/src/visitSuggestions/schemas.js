import { z } from 'zod';

import { idSchema } from '../http/schemas.js';

export const getVisitSuggestionsSchema = z.object({ siteId: idSchema });

export const visitSuggestionsSchema = z
  .object({
    hostNames: z.array(z.string()),
    purposes: z.array(z.string()),
    destinations: z.array(z.string()),
  })
  .meta({ id: 'VisitSuggestions' });
