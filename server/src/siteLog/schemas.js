import { createNoteShape, MAX_READ_NOTE_COUNT } from '@gatebook/domain/siteLog';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { createPatchSchema, dateRangeShape, idSchema, timestampSchema } from '../http/schemas.js';

const REVISION_MESSAGE = 'Give the revision of the note that was read';
const NOTES_MESSAGE = `List 1 to ${MAX_READ_NOTE_COUNT} notes`;

const noteShape = createNoteShape(z);
const revisionSchema = z.int32(REVISION_MESSAGE).min(1, REVISION_MESSAGE);

const acknowledgementSchema = z
  .object({
    userId: z.guid(),
    userName: z.string(),
    revision: z.int().meta({ description: 'The latest revision that this user acknowledged.' }),
    acknowledgedAt: z.iso.datetime(),
  })
  .meta({ id: 'SiteNoteAcknowledgement' });

export const noteSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    authorId: z.guid(),
    authorName: z.string(),
    text: z.string(),
    isPinned: z.boolean().meta({ description: 'A pinned note is a standing order.' }),
    issuedBy: z.guid().nullable().meta({ description: 'Who last pinned or reworded the order.' }),
    createdAt: z.iso.datetime(),
    revision: z.int().meta({ description: 'Starts at 1. Each change of `text` increments it.' }),
    sequence: z.int().meta({ description: 'The order in which the server received each text.' }),
    editedAt: z.iso.datetime().nullable(),
    editedBy: z.guid().nullable(),
    editedByName: z.string().nullable(),
    acknowledgements: z.array(acknowledgementSchema),
  })
  .meta({ id: 'SiteNote' });

export const notePageSchema = createPageSchema(noteSchema);

export const listNotesSchema = z.object({
  siteId: idSchema,
  isPinned: z.enum(['true', 'false'], 'Use true or false').optional(),
  ...dateRangeShape,
  ...timestampPageShape,
});

export const createNoteSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    text: noteShape.text,
    isPinned: noteShape.isPinned.optional(),
    createdAt: timestampSchema.optional(),
  })
  .meta({ id: 'NewSiteNote' });

export const updateNoteSchema = createPatchSchema(noteShape).meta({ id: 'SiteNoteChanges' });

export const acknowledgeNoteSchema = z
  .object({
    revision: revisionSchema.optional().meta({ description: 'The default is the current one.' }),
    acknowledgedAt: timestampSchema.optional(),
  })
  .meta({ id: 'NewSiteNoteAcknowledgement' });

export const markNotesReadSchema = z
  .object({
    siteId: idSchema,
    notes: z
      .array(z.object({ id: idSchema, revision: revisionSchema }, NOTES_MESSAGE), NOTES_MESSAGE)
      .min(1, NOTES_MESSAGE)
      .max(MAX_READ_NOTE_COUNT, NOTES_MESSAGE),
  })
  .meta({ id: 'ReadSiteNotes' });
