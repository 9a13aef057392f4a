import { bookingDefinition } from './bookings.js';
import { hostDefinition } from './hosts.js';
import { passDefinition } from './passes.js';
import { staffDefinition } from './staff.js';
import { watchlistDefinition } from './watchlist.js';

/**
 * One kind of import: its entry of `IMPORT_KINDS`, and these properties. A `reader` is a RowReader.
 * `context` has the request's options, `user`, `site`, `today` and the result of `loadLookups`.
 *
 * @typedef {object} ImportDefinition
 * @property {string} operationId
 * @property {string} schemaName The prefix of its OpenAPI schemas.
 * @property {import('zod').ZodType} recordSchema
 * @property {Record<string, string[]>} headers Every field, with its headers in order of priority.
 * @property {Record<string, import('zod').ZodType>} [optionShape] Further parts of the request.
 * @property {number} [maxRowCount]
 * @property {string[]} [currentStatuses] See `checkStatus`.
 * @property {boolean} [isCancellable] See `checkCancellationNotes`.
 * @property {(db, user, siteId) => Promise<object>} [loadLookups]
 * @property {(values, context) => object[]} [splitValues] For a row that can hold several records.
 * @property {(fields: Set<string>, readers, context) => Record<string, boolean>} checkRequiredFields
 *   `fields` are those with a column or a default.
 * @property {(reader) => string[]} [listDateTexts] What `readRecord` passes to `context.readDate`.
 * @property {(reader, context) => object} readRecord
 * @property {(records) => Promise<object>} [prepareSave] Slow work, whose result joins `context`.
 * @property {(db) => Promise<void>} [acquireLock]
 * @property {(db, rows, context) => Promise<object[]>} classifyRows Marks the duplicates.
 * @property {(db, user, siteId, records, context) => Promise<{records, importId?} | void>} saveRecords
 */

export const importDefinitions = [
  bookingDefinition,
  hostDefinition,
  passDefinition,
  watchlistDefinition,
  staffDefinition,
];
