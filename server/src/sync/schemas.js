import { MAX_SYNC_TIMEOUT_SECONDS } from '@gatebook/domain/limits';
import { z } from 'zod';

import { idSchema, textFields } from '../http/schemas.js';
import { FEED_COLLECTIONS } from './collections.js';

const TIMEOUT_MESSAGE = `Wait for 0 to ${MAX_SYNC_TIMEOUT_SECONDS} seconds`;

export const pullChangesSchema = z.object({
  siteId: idSchema,
  cursor: textFields.optionalLine.meta({
    description: 'From the previous response. A missing or unknown one gets a snapshot.',
  }),
  userVersion: z.coerce.number().int().min(0).optional(),
  timeoutSeconds: z.coerce
    .number(TIMEOUT_MESSAGE)
    .int(TIMEOUT_MESSAGE)
    .min(0, TIMEOUT_MESSAGE)
    .max(MAX_SYNC_TIMEOUT_SECONDS, TIMEOUT_MESSAGE)
    .optional()
    .meta({ description: 'How long an empty response waits for a change.' }),
});

const changeSchema = z
  .object({
    collection: z
      .string()
      .meta({ description: `One of ${Object.keys(FEED_COLLECTIONS).join(', ')}. Ignore others.` }),
    id: z.guid(),
    record: z
      .record(z.string(), z.unknown())
      .nullable()
      .meta({ description: 'The record as it is now, or null after its deletion.' }),
  })
  .meta({ id: 'Change' });

export const changePageSchema = z
  .object({
    cursor: z.string(),
    siteVersion: z.int().meta({
      description: 'The changes include each write whose `Site-Version` header is at most this.',
    }),
    userVersion: z.int().meta({
      description:
        "Changes with the user's account, sites, time entries, patrols and daily reports.",
    }),
    isSnapshot: z
      .boolean()
      .meta({ description: 'The changes replace all that the client holds for the site.' }),
    changes: z.array(changeSchema),
  })
  .meta({ id: 'ChangePage' });
