import { listFieldLabels } from '@gatebook/domain/imports';
import { MAX_IMPORT_ROW_COUNT } from '@gatebook/domain/limits';

import { ApiError } from '../http/errors.js';
import { createDateReader } from './cells/dates.js';
import { getNameText } from './cells/names.js';
import { checkCancellationNotes, checkStatus } from './cells/status.js';
import { resolveColumns } from './columns.js';
import { addTranslatedHeaders } from './definitions/translatedHeaders.js';
import { cleanCell, readTable } from './files/table.js';
import {
  createHeaderMatcher,
  normalizeHeader,
  parseDateOrderHint,
  parseTimezoneHint,
} from './headers.js';
import { RowReader } from './RowReader.js';
import { checkSectionHeadings } from './sectionHeadings.js';

const HINTED_FIELDS = ['date', 'dateTime', 'time', 'firstDate', 'lastDate'];
const MAX_ROW_NAME_LENGTH = 200;

function requireRowCount({ pluralName, maxRowCount = MAX_IMPORT_ROW_COUNT }, rowCount) {
  if (rowCount <= maxRowCount) return;
  throw new ApiError('import_too_many_rows', {
    message: `A file can have at most ${maxRowCount.toLocaleString('en')} ${pluralName}. Split it into smaller files.`,
  });
}

/** Returns the result of `readTable` with that of `resolveColumns`. */
async function readMappedTable(definition, file, { columns: chosenNames = {}, sheetName }) {
  const matchHeader = createHeaderMatcher(addTranslatedHeaders(definition.headers));
  const chosenKeys = new Set(Object.values(chosenNames).filter(Boolean).map(normalizeHeader));
  const isKnownHeader = (cell) => matchHeader(cell) || chosenKeys.has(normalizeHeader(cell));
  const table = await readTable(file, {
    sheetName,
    maxRowCount: MAX_IMPORT_ROW_COUNT,
    countKnownHeaders: (cells) => [...new Set(cells)].filter(Boolean).filter(isKnownHeader).length,
  });
  if (!table) {
    throw new ApiError('import_empty', { message: `This file has no ${definition.pluralName}` });
  }
  requireRowCount(definition, table.rows.length);
  const fields = Object.keys(definition.headers);
  return { ...table, ...resolveColumns(table.columns, { fields, chosenNames, matchHeader }) };
}

function findHeaderHint({ columnsByField }, parseHint) {
  const headers = HINTED_FIELDS.map((field) => columnsByField.get(field)?.header ?? '');
  return headers.map(parseHint).find(Boolean);
}

/** A template's unused row has at most its number, and the 0 of formulas that read empty cells. */
function isUnusedRow({ cells }, { columnsByField }) {
  const hasValue = ({ index }) => cells[index] && cells[index] !== '0';
  return ![...columnsByField.values()].some(hasValue) && !/\p{L}/u.test(cells.join(''));
}

/** Returns `{line, cells, reader}` for each record. A default replaces an empty cell. */
function createRowReaders(definition, table, defaults, context) {
  const defaultValues = { timezone: findHeaderHint(table, parseTimezoneHint), ...defaults };
  const rows = [];
  for (const { line, cells, error } of table.rows.filter((row) => !isUnusedRow(row, table))) {
    const values = { ...defaultValues };
    for (const [field, { index }] of table.columnsByField) {
      if (cells[index]) values[field] = cells[index];
    }
    for (const recordValues of definition.splitValues?.(values, context) ?? [values]) {
      const reader = new RowReader(recordValues);
      if (error) reader.addError('row', error);
      rows.push({ line, cells, reader });
      requireRowCount(definition, rows.length);
    }
  }
  return rows;
}

function describeMapping(definition, table, missingFields) {
  const { columns, columnsByField, ambiguities, sheetName, sheetNames } = table;
  return {
    sheetName,
    sheetNames,
    headers: columns.map(({ name, samples }) => ({ name, samples })),
    columns: Object.fromEntries(
      Object.keys(definition.headers).map((field) => [
        field,
        columnsByField.get(field)?.name ?? null,
      ])
    ),
    missingFields,
    ambiguousFields: ambiguities.flatMap(({ fields }) => fields),
  };
}

function requireCompleteMapping(mapping, [ambiguity]) {
  if (!ambiguity && mapping.missingFields.length === 0) return;
  const message =
    ambiguity?.message ??
    `The header row has no column for: ${listFieldLabels(mapping.missingFields).join(', ')}`;
  throw new ApiError('import_unreadable', { message, mapping });
}

/** @returns {import('./rows.js').ImportRow} */
function parseRow(definition, { line, cells, reader }, context) {
  checkStatus(reader, definition.currentStatuses);
  if (definition.isCancellable) checkCancellationNotes(reader, cells);
  const record = definition.readRecord(reader, context);
  const name = getNameText(reader).slice(0, MAX_ROW_NAME_LENGTH) || null;
  return reader.errors.length > 0
    ? { line, name, status: 'invalid', messages: reader.errors, record: null }
    : { line, name, status: 'new', messages: reader.warnings, record };
}

function cleanDefaults(defaults = {}) {
  const entries = Object.entries(defaults).map(([field, text]) => [field, cleanCell(text)]);
  return Object.fromEntries(entries.filter(([, text]) => text));
}

/**
 * Parses a CSV file or a workbook into rows that are `new` or `invalid`.
 *
 * @param {import('./definitions/index.js').ImportDefinition} definition
 * @param {Uint8Array} file
 * @param {object} context The request's options, its `site`, and the definition's lookups.
 */
export async function parseImportFile(definition, file, context) {
  const table = await readMappedTable(definition, file, context);
  const defaults = cleanDefaults(context.defaults);
  const rows = createRowReaders(definition, table, defaults, context);
  const readers = rows.map(({ reader }) => reader);

  const givenFields = new Set([...table.columnsByField.keys(), ...Object.keys(defaults)]);
  const isGivenByField = definition.checkRequiredFields(givenFields, readers, context);
  const missingFields = Object.keys(isGivenByField).filter((field) => !isGivenByField[field]);
  const mapping = describeMapping(definition, table, missingFields);
  requireCompleteMapping(mapping, table.ambiguities);

  const dateCells = rows.flatMap(({ line, reader }) =>
    (definition.listDateTexts?.(reader) ?? []).map((text) => ({ line, text }))
  );
  const { dateOrder, readDate } = createDateReader(dateCells, {
    dateOrder: context.dateOrder ?? findHeaderHint(table, parseDateOrderHint),
    isWorkbook: table.sheetName !== null,
  });
  checkSectionHeadings(rows);
  const rowContext = { ...context, readDate, occurrenceCache: new Map() };
  const parsedRows = rows.map((row) => parseRow(definition, row, rowContext));

  const usedNames = Object.values(mapping.columns);
  return {
    dateOrder,
    ambiguousTime: readers.find((reader) => reader.ambiguousTime)?.ambiguousTime ?? null,
    ignoredColumns: table.columns
      .map(({ name }) => name)
      .filter((name) => !usedNames.includes(name)),
    mapping,
    rows: parsedRows,
  };
}
