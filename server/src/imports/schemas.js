import { z } from 'zod';

import { idSchema, importMappingSchema, textFields } from '../http/schemas.js';

const dateOrderSchema = z.enum(['dmy', 'mdy'], 'Choose day first (dmy) or month first (mdy)');

function parseJsonPart(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Send a JSON object');
    return z.NEVER;
  }
}

/** A text part that holds a JSON object, whose keys are some of `fields`. */
function createJsonPartSchema(fields, valueSchema, description) {
  const shape = Object.fromEntries(fields.map((field) => [field, valueSchema]));
  const objectSchema = z.strictObject(
    shape,
    `Use a JSON object with the keys ${fields.join(', ')}`
  );
  return z
    .string()
    .transform(parseJsonPart)
    .pipe(objectSchema.partial())
    .optional()
    .meta({ description: `${description} Keys: ${fields.join(', ')}.` });
}

export function createImportRequestSchema({ schemaName, headers, optionShape }) {
  const fields = Object.keys(headers);
  return z
    .object({
      siteId: idSchema,
      columns: createJsonPartSchema(
        fields,
        z.string('Name a column of the file').nullable(),
        'A JSON object with the header of each field, or null for no column.'
      ),
      defaults: createJsonPartSchema(
        fields,
        textFields.line,
        'A JSON object with the text for every row that has none for a field.'
      ),
      sheetName: textFields.line.optional(),
      dateOrder: dateOrderSchema.optional(),
      meridiem: z
        .enum(['am', 'pm'], 'Choose am or pm')
        .optional()
        .meta({ description: 'Applies to times such as 2:30, which are otherwise invalid.' }),
      dryRun: z
        .stringbool('Use true or false')
        .optional()
        .meta({ description: '`true` returns the result and saves nothing.' }),
      ...optionShape,
    })
    .meta({ id: `${schemaName}Options` });
}

function createRowSchema({ schemaName, recordKey, recordSchema }) {
  return z
    .object({
      line: z.int().meta({
        description: 'The row number that a spreadsheet shows. People in one cell share it.',
      }),
      name: z.string().nullable(),
      status: z.enum(['new', 'duplicate', 'invalid']),
      messages: z
        .array(z.string())
        .meta({ description: 'The warnings of a new row, or why any other is left out.' }),
      message: z.string().nullable().meta({ description: '`messages`, one on each line.' }),
      [recordKey]: recordSchema.nullable(),
    })
    .meta({ id: `${schemaName}Row` });
}

export function createImportResultSchema(definition) {
  return z
    .object({
      importId: z.guid().nullable().meta({ description: 'Set when the import can be undone.' }),
      newCount: z.int(),
      duplicateCount: z.int(),
      invalidCount: z.int(),
      dateOrder: dateOrderSchema.nullable(),
      ambiguousTime: z
        .string()
        .nullable()
        .meta({ description: 'The first time to which `meridiem` applies.' }),
      ignoredColumns: z.array(z.string()),
      mapping: importMappingSchema,
      rows: z.array(createRowSchema(definition)),
    })
    .meta({ id: `${definition.schemaName}Result` });
}
