import { MAX_SELECTED_RECORD_COUNT } from '@gatebook/domain/erasure';
import { WATCHLIST_FIELDS } from '@gatebook/domain/watchlist';
import { z } from 'zod';

import { idSchema } from '../http/schemas.js';
import { visitorSchema } from '../visitors/schemas.js';
import { entrySchema } from '../watchlist/schemas.js';

const ID_LIST_MESSAGE = `Choose at most ${MAX_SELECTED_RECORD_COUNT} records`;

const idListSchema = z
  .array(idSchema, ID_LIST_MESSAGE)
  .max(MAX_SELECTED_RECORD_COUNT, ID_LIST_MESSAGE);

const visitorSummarySchema = visitorSchema
  .omit({ createdAt: true, erasedAt: true })
  .extend({ isOnSite: z.boolean(), openBookingCount: z.int(), passCount: z.int() })
  .meta({ id: 'ErasableVisitor' });

export const matchingEntrySchema = entrySchema
  .omit({ expiresAt: true, createdAt: true })
  .extend({
    reason: z.string().nullable(),
    matchedFields: z.array(z.enum(WATCHLIST_FIELDS)),
    status: z.enum(['listed', 'edited', 'deleted']).meta({
      description:
        'An `edited` entry matched only before an edit. Erasure keeps its current values.',
    }),
  })
  .meta({ id: 'MatchingWatchlistEntry' });

export const mentionSchema = z
  .object({
    id: z.guid().meta({ description: "The record's ID. A comment belongs to its incident." }),
    recordType: z.enum(['incident', 'site_note', 'daily_report', 'visit', 'recurring_pass']),
    siteId: z.guid(),
    writtenAt: z.iso.datetime(),
    isPartial: z.boolean().meta({ description: 'The text has only single words of the name.' }),
    excerpts: z.array(z.string()),
  })
  .meta({ id: 'VisitorMention' });

export const erasurePreviewSchema = z
  .object({
    visitor: visitorSummarySchema,
    otherVisitors: z
      .array(visitorSummarySchema)
      .meta({ description: "Those with the same phone or email, at the user's sites." }),
    watchlistEntries: z.array(matchingEntrySchema),
    mentions: z.array(mentionSchema),
    mentionCount: z.int().meta({ description: 'Includes those beyond the limit of `mentions`.' }),
    watchlistEntryCount: z.literal(0).meta({
      deprecated: true,
      description: 'The entries that an erasure without `watchlistEntryIds` deletes.',
    }),
  })
  .meta({ id: 'ErasurePreview' });

export const previewErasureSchema = z.object({
  otherVisitorIds: z
    .string(ID_LIST_MESSAGE)
    .transform((text) => text.split(','))
    .pipe(idListSchema)
    .optional()
    .meta({ description: 'Comma-separated. Adds their watchlist entries and mentions.' }),
});

/** The records of the preview that the admin has selected. */
export const recordSelectionSchema = z
  .object({
    otherVisitorIds: idListSchema.optional(),
    watchlistEntryIds: idListSchema.optional(),
    mentionIds: idListSchema.optional(),
  })
  .meta({ id: 'VisitorRecordSelection' });

// Release 1.0.0 read no body, so an empty one must hash like an absent one.
export const eraseVisitorSchema = recordSelectionSchema.transform((selection) =>
  Object.keys(selection).length > 0 ? selection : undefined
);
