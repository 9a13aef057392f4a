import { MAX_ROLL_CALL_BATCH_SIZE, PERSON_KINDS } from '@gatebook/domain/rollCalls';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { createFlagsSchema, idSchema, textFields, timestampSchema } from '../http/schemas.js';

const personShape = {
  kind: z.enum(PERSON_KINDS),
  fullName: z.string(),
  destination: z.string().nullable(),
};

const personIdSchema = z.guid().meta({ description: "The visitor's or the user's ID." });

const rosterEntrySchema = z
  .object({
    id: z.guid().meta({ description: "The visit's ID, or that of the time entry." }),
    personId: personIdSchema,
    ...personShape,
    phone: z.string().nullable().meta({ description: 'Null for staff.' }),
    arrivedAt: z.iso.datetime(),
  })
  .meta({ id: 'RosterEntry' });

export const rosterPageSchema = createPageSchema(rosterEntrySchema);

const summaryShape = {
  id: z.guid(),
  siteId: z.guid(),
  guardId: z.guid(),
  guardName: z.string(),
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  listUpdatedAt: z.iso.datetime().nullable(),
  personCount: z.int(),
  safeCount: z.int(),
  flags: createFlagsSchema(CLOCK_FLAGS),
};

export const rollCallPageSchema = createPageSchema(
  z.object(summaryShape).meta({ id: 'RollCallSummary' })
);

export const rollCallSchema = z
  .object({
    ...summaryShape,
    people: z.array(
      z.object({ id: personIdSchema, ...personShape, safeAt: z.iso.datetime().nullable() })
    ),
  })
  .meta({ id: 'RollCall' });

export const sitePageQuerySchema = z.object({ siteId: idSchema, ...timestampPageShape });

const peopleSchema = z
  .array(
    z.object({
      id: idSchema,
      kind: z.enum(PERSON_KINDS, 'Choose visitor or staff'),
      fullName: textFields.requireLine('Enter the name'),
      destination: textFields.optionalLine,
      safeAt: timestampSchema.nullish(),
    }),
    'Send a list of people'
  )
  .max(MAX_ROLL_CALL_BATCH_SIZE, `Send at most ${MAX_ROLL_CALL_BATCH_SIZE} people at a time`)
  .refine(
    (people) => new Set(people.map(({ id }) => id)).size === people.length,
    'List each person once'
  );

export const createRollCallSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    startedAt: timestampSchema.optional(),
    people: peopleSchema.optional(),
  })
  .meta({ id: 'NewRollCall' });

export const addPeopleSchema = z.object({ people: peopleSchema }).meta({ id: 'RollCallPeople' });

export const finishRollCallSchema = z
  .object({
    finishedAt: timestampSchema.optional(),
    listUpdatedAt: timestampSchema
      .nullish()
      .meta({ description: 'When the device last loaded the people on site.' }),
  })
  .meta({ id: 'RollCallFinish' });
