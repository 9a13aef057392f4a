import { MAX_ROLL_CALL_BATCH_SIZE, PERSON_KINDS } from '@gatebook/domain/rollCalls';
import { z } from 'zod';

import { personShape, rollCallSummarySchema } from '../evacuations/schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { idSchema, textFields, timestampSchema } from '../http/schemas.js';

const rosterEntrySchema = z
  .object({
    id: z.guid().meta({ description: "The visit's ID, or that of the time entry." }),
    personId: z.guid().meta({ description: "The visitor's or the user's ID." }),
    kind: z.enum(['visitor', 'staff']),
    fullName: z.string(),
    destination: z.string().nullable(),
    phone: z.string().nullable().meta({ description: 'Null for staff.' }),
    arrivedAt: z.iso.datetime(),
  })
  .meta({ id: 'RosterEntry' });

export const rosterPageSchema = createPageSchema(rosterEntrySchema);

export const rollCallPageSchema = createPageSchema(rollCallSummarySchema);

export const rollCallSchema = z
  .object({ ...rollCallSummarySchema.shape, people: z.array(z.object(personShape)) })
  .meta({ id: 'RollCall' });

const peopleSchema = z
  .array(
    z.object({
      id: idSchema,
      kind: z.enum(PERSON_KINDS, 'Choose visitor, staff or unlisted'),
      fullName: textFields.requireLine('Enter the name'),
      destination: textFields.optionalLine,
      safeAt: timestampSchema.nullish().meta({
        description: "The latest one is kept. Null removes this roll call's own mark.",
      }),
      withdrawnAt: timestampSchema.nullish().meta({
        description: 'Cancels the marks up to this time in every roll call of the evacuation.',
      }),
      company: textFields.optionalLine,
      hostName: textFields.optionalLine,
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
    assemblyPoint: textFields.optionalLine,
    evacuationId: idSchema.nullish().meta({
      description:
        'By default, the roll call joins an evacuation that began within 5 minutes of it.',
    }),
    isNewEvacuation: z.boolean('Send true or false').optional(),
  })
  .refine(({ evacuationId, isNewEvacuation }) => !(evacuationId && isNewEvacuation), {
    path: ['isNewEvacuation'],
    error: 'Join an evacuation or start a new one, not both',
  })
  .meta({ id: 'NewRollCall' });

export const addPeopleSchema = z.object({ people: peopleSchema }).meta({ id: 'RollCallPeople' });

export const finishRollCallSchema = z
  .object({
    finishedAt: timestampSchema.optional(),
    listUpdatedAt: timestampSchema
      .nullish()
      .meta({ description: 'When the device last loaded the people on site.' }),
    addsOmittedPeople: z.boolean().optional().meta({
      description:
        'Adds, as missing, anyone who was on site at `finishedAt` and is in no roll call of the evacuation. The check is repeated for 3 days.',
    }),
  })
  .meta({ id: 'RollCallFinish' });
