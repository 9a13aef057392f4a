import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)/;
const SUPPORTED_YEAR_MESSAGE = 'Use a year from 1900 to 2999';

function hasSupportedYear(isoText) {
  return SUPPORTED_YEAR_PATTERN.test(isoText);
}

export const textFields = createTextFields(z);

export const idSchema = z.guid('This is not a valid ID').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Accepts any offset, and yields a Date. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time' })
  .refine(hasSupportedYear, SUPPORTED_YEAR_MESSAGE)
  .transform((text) => new Date(text));

export const dateSchema = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine(hasSupportedYear, SUPPORTED_YEAR_MESSAGE);

/** Inclusive site-local dates. `resolveDateRange` converts them to instants. */
export const dateRangeShape = { from: dateSchema.optional(), to: dateSchema.optional() };

/** The query of a delete, or the body of an action, that the audit log must explain. */
export const reasonSchema = z.object({ reason: textFields.reason });

export function createFlagsSchema(flags) {
  return z.array(z.enum(flags)).meta({ description: 'Each is a cause on the review list.' });
}

const fieldValuesSchema = z.record(z.string(), z.unknown());

const conflictSchema = z
  .object({
    currentValues: fieldValuesSchema.meta({
      description: 'The edited fields that no longer have their expected values.',
    }),
    changedBy: z.guid().nullish(),
    changedByName: z.string().nullish(),
    changedAt: z.iso.datetime().optional(),
  })
  .meta({ id: 'EditConflict' });

/** How an import read its file. An error has it when the user must choose columns. */
export const importMappingSchema = z
  .object({
    sheetName: z.string().nullable(),
    sheetNames: z.array(z.string()),
    headers: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
    columns: z
      .record(z.string(), z.string().nullable())
      .meta({ description: 'Every field of the import, with the name of its column.' }),
    missingFields: z.array(z.string()),
    ambiguousFields: z.array(z.string()).meta({ description: 'Two columns match each of these.' }),
  })
  .meta({ id: 'ImportMapping' });

export const errorSchema = z
  .object({
    code: z.string(),
    field: z.string().nullable(),
    message: z.string(),
    conflict: conflictSchema.optional(),
    mapping: importMappingSchema.optional(),
  })
  .meta({ id: 'ApiError' });

export const expectedValuesSchema = fieldValuesSchema
  .optional()
  .meta({ description: "The value that each changed field had on the user's screen." });

/** Every field is optional, and any other field is rejected rather than ignored. */
export function createPartialSchema(shape) {
  return z.strictObject(shape, 'This cannot be changed').partial();
}

/** A PATCH body. Its service passes it to `checkEdit`. */
export function createPatchSchema(shape) {
  return createPartialSchema({ ...shape, expectedValues: expectedValuesSchema });
}

/** The query of a delete. Its service passes it to `checkDeletion`. */
export function createDeletionSchema(statuses) {
  return z.object({ expectedStatus: z.enum(statuses).optional() });
}

const ACCURACY_MESSAGE = 'Enter the accuracy in metres';
export const accuracySchema = z.number(ACCURACY_MESSAGE).min(0, ACCURACY_MESSAGE);
