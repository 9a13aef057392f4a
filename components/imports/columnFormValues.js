import { z } from 'zod';

// A field's source is a column's name or one of these. No name is empty or starts with a space.
export const NO_SOURCE = '';
export const DEFAULT_SOURCE = ' default';

const textsByFieldSchema = z.record(z.string(), z.string());

function mapFields(fields, getValue) {
  return Object.fromEntries(fields.map((field) => [field, getValue(field)]));
}

function listDefaultFields(sources) {
  return Object.keys(sources).filter((field) => sources[field] === DEFAULT_SOURCE);
}

/** @param {import('../../api/schema').ImportMapping} mapping */
export function getColumnFormValues({ columns }, defaults = {}) {
  const fields = Object.keys(columns);
  return {
    sources: mapFields(
      fields,
      (field) => columns[field] ?? (defaults[field] ? DEFAULT_SOURCE : NO_SOURCE)
    ),
    defaults: mapFields(fields, (field) => defaults[field] ?? ''),
  };
}

/** Its output is the `columns` and `defaults` of an import request. */
export const columnFormSchema = z
  .object({ sources: textsByFieldSchema, defaults: textsByFieldSchema })
  .superRefine(({ sources, defaults }, context) => {
    for (const field of listDefaultFields(sources).filter((name) => !defaults[name].trim())) {
      context.addIssue({ code: 'custom', path: ['defaults', field], message: 'Enter the value' });
    }
  })
  .transform(({ sources, defaults }) => ({
    columns: mapFields(Object.keys(sources), (field) =>
      [NO_SOURCE, DEFAULT_SOURCE].includes(sources[field]) ? null : sources[field]
    ),
    defaults: mapFields(listDefaultFields(sources), (field) => defaults[field].trim()),
  }));
