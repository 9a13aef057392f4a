import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { createVisitFields } from '@gatebook/domain/visitFields';
import {
  WATCHLIST_FIELDS,
  WATCHLIST_MATCH_KINDS,
  WATCHLIST_OUTCOMES,
} from '@gatebook/domain/watchlist';
import { createWatchlistEntryShape } from '@gatebook/domain/watchlistFields';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import {
  createFlagsSchema,
  createPatchSchema,
  idSchema,
  textFields,
  timestampSchema,
} from '../http/schemas.js';

const { visitorShape } = createVisitFields(z);

const entryShape = {
  ...createWatchlistEntryShape(z),
  expiresAt: timestampSchema
    .nullish()
    .meta({ description: 'The last instant at which it matches.' }),
};

const matchedFieldsSchema = z.array(z.enum(WATCHLIST_FIELDS));

const isNameInexactSchema = z.boolean().meta({
  description: 'The name is only similar. With no other matched field, this is a possible match.',
});

const reportedHitsSchema = z
  .array(
    z.object({
      entryId: idSchema,
      reason: textFields.reason,
      matchedFields: matchedFieldsSchema.min(1),
      isNameInexact: isNameInexactSchema.optional(),
    })
  )
  .min(1)
  .meta({ description: 'The entries that the device showed to the guard.' });

export const listWatchlistSchema = z.object({ siteId: idSchema, ...timestampPageShape });

export const entrySchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    fullName: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    plate: z.string().nullable(),
    reason: z.string(),
    expiresAt: z.iso.datetime().nullable(),
    dismissedVisitorIds: z.array(z.guid()).meta({
      description:
        'The visitors for whom a guard chose "Not this person" since the last edit. They get no further possible match.',
    }),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'WatchlistEntry' });

export const entryPageSchema = createPageSchema(entrySchema);

export const createEntrySchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...entryShape })
  .meta({ id: 'NewWatchlistEntry' });

export const updateEntrySchema = createPatchSchema(entryShape).meta({
  id: 'WatchlistEntryChanges',
});

export const matchSummarySchema = z.object({
  id: z.guid(),
  outcome: z.enum(WATCHLIST_OUTCOMES),
  kind: z.enum(WATCHLIST_MATCH_KINDS).meta({
    description:
      'The last two arise after the check-in, from an edit of the visit or a new entry. Their `guardId` is the user who made that change.',
  }),
  matchedFields: matchedFieldsSchema,
  isNameInexact: isNameInexactSchema,
  isFlagged: z.boolean().meta({
    description: 'The visitor was admitted despite an entry that the device did not report.',
  }),
});

export const matchSchema = matchSummarySchema
  .extend({
    siteId: z.guid(),
    visitorId: z.guid(),
    visitorName: z.string(),
    visitId: z.guid().nullable(),
    guardId: z.guid(),
    guardName: z.string(),
    occurredAt: z.iso.datetime(),
    admissionReason: z.string().nullable(),
    entryIds: z.array(z.guid()),
    entryReasons: z.array(z.string()),
    plate: z.string().nullable().meta({ description: 'Set only when the plate matched.' }),
    flags: createFlagsSchema(CLOCK_FLAGS),
  })
  .meta({ id: 'WatchlistMatch' });

export const matchPageSchema = createPageSchema(matchSchema);

export const admissionSchema = z
  .object({
    reason: textFields.reason,
    hits: reportedHitsSchema,
    isNotThisPerson: z.boolean().optional().meta({
      description: 'Raises no alert and needs no review, if every hit is a possible match.',
    }),
  })
  .meta({ id: 'WatchlistAdmission' });

export const denialSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    visitor: z
      .object({ id: idSchema.optional(), ...visitorShape })
      .meta({ description: 'Creates the visitor, unless one has this `id`.' }),
    visitId: idSchema.nullish().meta({ description: "The visitor's booking." }),
    plate: entryShape.plate,
    occurredAt: timestampSchema.optional(),
    hits: reportedHitsSchema,
  })
  .meta({ id: 'WatchlistRefusal' });
