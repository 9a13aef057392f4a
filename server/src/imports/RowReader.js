import { IMPORT_FIELD_LABELS } from '@gatebook/domain/imports';
import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';

import { describeCorruption } from './cells/corruption.js';

const PLACEHOLDER_PATTERN =
  /^(\p{Pd}+|\?|#?n\/a|n\.?a\.?|nan|nil|none|null|unknown( (fe)?male| (wo)?man| person)?|tb[acd])$/iu;
const FORMATTED_NUMBER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.00?)?$/;

export function isPlaceholder(text) {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Reads the values of one row, and collects its warnings and the first error of each field. */
export class RowReader {
  #values;
  #errorsByField = new Map();
  warnings = [];
  /** The text of a time that can be am or pm. */
  ambiguousTime = null;

  /** @param {Record<string, string>} values Text by field. */
  constructor(values) {
    this.#values = values;
  }

  get errors() {
    return [...new Set(this.#errorsByField.values())];
  }

  /** Returns the text with its line breaks. */
  getMultilineText(field) {
    return this.#values[field] ?? '';
  }

  getText(field) {
    return this.getMultilineText(field).replaceAll('\n', ' ');
  }

  /** Returns '' also for a placeholder such as "N/A". */
  getOptionalText(field) {
    const text = this.getText(field);
    return isPlaceholder(text) ? '' : text;
  }

  /** Removes what a numeric column adds to a code or a phone number: "1,042.0" is 1042. */
  getIdentifierText(field) {
    const text = this.getOptionalText(field).normalize('NFKC');
    return text.match(FORMATTED_NUMBER_PATTERN)?.[1].replaceAll(',', '') ?? text;
  }

  addError(field, message) {
    if (!this.#errorsByField.has(field)) this.#errorsByField.set(field, message);
  }

  /** Adds an error that names the field and quotes `text`. Returns null, as the field's value. */
  rejectValue(field, cause, text = this.getText(field)) {
    const quotedText = text.length <= MAX_LINE_LENGTH ? ` "${text}"` : '';
    this.addError(field, text ? `${IMPORT_FIELD_LABELS[field]}${quotedText}: ${cause}` : cause);
    return null;
  }

  addWarning(message) {
    this.warnings.push(message);
  }

  /** Returns the output of the zod `schema` for `text`, or adds an error and returns null. */
  parseField(field, schema, text = this.getText(field)) {
    const { data, error } = schema.safeParse(text);
    const cause = describeCorruption(text.slice(0, MAX_LINE_LENGTH)) ?? error?.issues[0].message;
    return cause ? this.rejectValue(field, cause, text) : data;
  }

  parseOptionalField(field, schema) {
    return this.parseField(field, schema, this.getOptionalText(field));
  }
}
