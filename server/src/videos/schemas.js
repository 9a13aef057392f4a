import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';
import { createNumberRange } from '@gatebook/domain/numberFields';
import { createVideoShape } from '@gatebook/domain/videoFields';
import { z } from 'zod';

import { createPageSchema, createPageShape } from '../http/pagination.js';
import { createPatchSchema, expectedValuesSchema, idSchema } from '../http/schemas.js';

const MAX_ORDER = 100_000;

const videoShape = {
  ...createVideoShape(z),
  order: createNumberRange(z.int, 0, MAX_ORDER, 'Enter a position from 0 to 100,000').optional(),
};

export const videoSchema = z
  .object({
    id: z.guid(),
    title: z.string(),
    durationSec: z.int(),
    videoPath: z.string().meta({ description: 'An https URL, or one relative to this server.' }),
    order: z.int(),
  })
  .meta({ id: 'TutorialVideo' });

export const videoPageSchema = createPageSchema(videoSchema);

export const listVideosSchema = z.object(createPageShape({ order: z.int32(), id: idSchema }));

export const createVideoSchema = z
  .object({ id: idSchema.optional(), ...videoShape })
  .meta({ id: 'NewTutorialVideo' });

export const updateVideoSchema = createPatchSchema(videoShape).meta({ id: 'TutorialVideoChanges' });

export const reorderVideosSchema = z
  .object({
    videoIds: z
      .array(idSchema, 'List the videos')
      .max(MAX_PAGE_SIZE, `List at most ${MAX_PAGE_SIZE} videos`),
    expectedValues: expectedValuesSchema,
  })
  .meta({ id: 'TutorialVideoOrder' });

export const tutorialParamsSchema = z.object({ fileName: z.string().regex(/^[\w-]{1,50}\.mp4$/) });
