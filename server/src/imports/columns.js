import { IMPORT_FIELD_LABELS } from '@gatebook/domain/imports';

import { ApiError } from '../http/errors.js';
import { parseMeridiem } from './cells/dateSpellings.js';
import { normalizeHeader } from './headers.js';

// Microsoft Forms records when a form was filled in, and by whom, who need not be the visitor.
const RESPONSE_HEADERS = ['Start time', 'Completion time', 'Email', 'Name'];

const NAME_FIELDS = ['fullName', 'firstName', 'lastName'];
const ONE_WORD_NAME_PATTERN = /^\p{Lu}[\p{L}'’-]+$/u;
const NAME_PART_PATTERN = /^\p{L}[\p{L} .'’-]*$/u;

function omitResponseColumns(columns) {
  const isFormExport = columns.some(({ name }) => name === 'Completion time');
  return isFormExport ? columns.filter(({ name }) => !RESPONSE_HEADERS.includes(name)) : columns;
}

function findChosenColumn(columns, field, name) {
  const column =
    columns.find((candidate) => candidate.name === name) ??
    columns.find((candidate) => normalizeHeader(candidate.name) === normalizeHeader(name));
  if (column) return column;
  throw new ApiError('invalid_input', {
    field: 'columns',
    message: `This file has no column "${name}" for ${IMPORT_FIELD_LABELS[field]}`,
  });
}

/** An AM/PM column often has no header, or one that matches no field. */
function matchSamples({ samples }) {
  const isMeridiem = samples.length > 0 && samples.every(parseMeridiem);
  return isMeridiem ? { field: 'meridiem', rank: Number.MAX_SAFE_INTEGER } : undefined;
}

/** A column with values precedes an empty one, and then the lower rank precedes. */
function selectBestMatches(matches) {
  const filledMatches = matches.filter(({ column }) => column.samples.length > 0);
  if (filledMatches.length === 0) return matches.slice(0, 1);
  const bestRank = Math.min(...filledMatches.map(({ rank }) => rank));
  return filledMatches.filter(({ rank }) => rank === bestRank);
}

/** A directory has several phone columns, of which `otherPhone` takes the second best. */
function selectFieldMatches(field, matches, phoneColumn) {
  if (field !== 'otherPhone')
    return selectBestMatches(matches.filter((match) => match.field === field));
  if (!phoneColumn) return [];
  const isOtherPhone = (match) => match.field === 'phone' && match.column !== phoneColumn;
  return selectBestMatches(matches.filter(isOtherPhone)).slice(0, 1);
}

function describeEqualMatches(field, matches) {
  const names = matches.map(({ column }) => column.name).join('" and "');
  const message = `The columns "${names}" mean the same. Choose one for ${IMPORT_FIELD_LABELS[field]}.`;
  return { fields: [field], message };
}

/** "Name" can hold only surnames, with the first names beside it under an unknown header. */
function findPartialNameAmbiguity(columnsByField, matches) {
  const nameColumn = columnsByField.get('fullName');
  if (!nameColumn || columnsByField.has('firstName') || columnsByField.has('lastName')) return null;
  const oneWordNames = nameColumn.samples.filter((name) => ONE_WORD_NAME_PATTERN.test(name));
  if (oneWordNames.length <= nameColumn.samples.length / 2) return null;

  const isNamePart = ({ index, samples }) =>
    Math.abs(index - nameColumn.index) === 1 &&
    samples.length > 0 &&
    samples.every((sample) => NAME_PART_PATTERN.test(sample));
  const match = matches.find(({ field, column }) => !field && isNamePart(column));
  if (!match) return null;
  return {
    fields: ['firstName', 'lastName'],
    message: `"${nameColumn.name}" may hold only part of each name. If "${match.column.name}" is the rest, choose it for First name or Last name.`,
  };
}

/**
 * Gives each of `fields` the column that the user chose, or else the one that its header matches.
 * `ambiguities` has the choices left to the user, as when two columns match a field equally well.
 *
 * @param {import('./files/table.js').Column[]} columns
 * @param {Record<string, ?string>} options.chosenNames Null leaves a field without a column.
 * @returns {{columnsByField: Map, ambiguities: {fields: string[], message: string}[]}}
 */
export function resolveColumns(columns, { fields, chosenNames, matchHeader }) {
  const columnsByField = new Map(
    Object.entries(chosenNames)
      .filter(([, name]) => name)
      .map(([field, name]) => [field, findChosenColumn(columns, field, name)])
  );
  const chosenColumns = new Set(columnsByField.values());
  const matches = omitResponseColumns(columns)
    .filter((column) => !chosenColumns.has(column))
    .map((column) => ({ column, ...(matchHeader(column.header) ?? matchSamples(column)) }));

  const ambiguities = [];
  for (const field of fields.filter((name) => !(name in chosenNames))) {
    const bestMatches = selectFieldMatches(field, matches, columnsByField.get('phone'));
    if (bestMatches.length === 1) columnsByField.set(field, bestMatches[0].column);
    if (bestMatches.length > 1) ambiguities.push(describeEqualMatches(field, bestMatches));
  }
  const isNameChosen = NAME_FIELDS.some((field) => field in chosenNames);
  const nameAmbiguity = !isNameChosen && findPartialNameAmbiguity(columnsByField, matches);
  if (nameAmbiguity) ambiguities.push(nameAmbiguity);
  return { columnsByField, ambiguities };
}
