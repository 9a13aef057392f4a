import { MAX_SELECTED_RECORD_COUNT } from '@gatebook/domain/erasure';
import { WATCHLIST_FIELDS } from '@gatebook/domain/watchlist';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { idSchema, textFields, timestampSchema } from '../http/schemas.js';
import { visitorSchema } from '../visitors/schemas.js';
import { entrySchema } from '../watchlist/schemas.js';

const ID_LIST_MESSAGE = `Choose at most ${MAX_SELECTED_RECORD_COUNT} records`;

const idListSchema = z
  .array(idSchema, ID_LIST_MESSAGE)
  .max(MAX_SELECTED_RECORD_COUNT, ID_LIST_MESSAGE);

const mentionSelectionSchema = z
  .union([idListSchema, z.object({ except: idListSchema })], ID_LIST_MESSAGE)
  .meta({ description: 'The IDs of the selected records, or of those that are not selected.' });

const visitorSummarySchema = visitorSchema
  .omit({ createdAt: true, erasedAt: true })
  .extend({ isOnSite: z.boolean(), openBookingCount: z.int(), passCount: z.int() })
  .meta({ id: 'ErasableVisitor' });

export const matchingEntrySchema = entrySchema
  .omit({ expiresAt: true, createdAt: true, dismissedVisitorIds: true })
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
    recordType: z.string().meta({ description: 'As in the audit log.' }),
    siteId: z.guid(),
    writtenAt: z.iso.datetime(),
    isPossible: z.boolean().meta({
      description:
        'A part of the name, a longer name or a plate, which can refer to someone else. A record can be listed once with each value.',
    }),
    excerpts: z
      .array(z.string())
      .meta({ description: 'Each has one mention, in square brackets.' }),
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
    mentionIds: mentionSelectionSchema.optional(),
    possibleMentionIds: mentionSelectionSchema.optional(),
  })
  .meta({ id: 'VisitorRecordSelection' });

// Release 1.0.0 read no body, so an empty one must hash like an absent one.
export const eraseVisitorSchema = recordSelectionSchema.transform((selection) =>
  Object.keys(selection).length > 0 ? selection : undefined
);

export const listMentionsSchema = z.object({
  q: textFields.requireLine('Enter a name, phone number or email'),
});

export const mentionListSchema = z
  .object({ items: z.array(mentionSchema) })
  .meta({ id: 'MentionList' });

export const eraseMentionsSchema = listMentionsSchema
  .extend({
    mentionIds: mentionSelectionSchema.optional(),
    possibleMentionIds: mentionSelectionSchema.optional(),
  })
  .meta({ id: 'MentionErasure' });

export const queueHeadersSchema = z.object({
  'queued-at': timestampSchema.optional().meta({
    description:
      "When the user saved the write. The default is the body's `createdAt` or `submittedAt`. A text from before an erasure goes on the review list.",
  }),
});

export const listLateTextsSchema = z.object({ siteId: idSchema, ...timestampPageShape });

const lateTextSchema = z
  .object({
    id: z.guid().meta({ description: "The record's ID." }),
    recordType: z.string().meta({ description: 'As in the audit log.' }),
    queuedAt: z.iso.datetime(),
    texts: z.array(z.string()).meta({ description: "The record's current and earlier texts." }),
  })
  .meta({ id: 'LateText' });

export const lateTextPageSchema = createPageSchema(lateTextSchema);
