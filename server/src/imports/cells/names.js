import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { normalizeSearchText } from '@gatebook/domain/search';

import { LOST_LETTERS_MESSAGE } from './corruption.js';

const PLACEHOLDER_NAME_PATTERNS = [
  /^(n\/a|none|unknown( \w+)?|anonymous|(info requested ?)+|ditto|(same )?as above|vacant|x{3,}|\P{L}+)$/iu,
  /(^|[ (])(tb[acd]|to be (advised|announced|confirmed|decided))\)?$/i,
];
// A desk can book people whose names it learns only at the gate.
const GENERIC_NAME_PATTERNS = [
  // "Guest 1", "Visitor #2", "Worker B" and "Driver".
  /^(guest|visitor|attendee|invitee|participant|delegate|candidate|person|pax|worker|contractor|driver|employee|guard|user|(full |no )?name)s?([ #_-]*(no\.? ?)?\d+| [a-z]| one| two| three| name)?$/i,
  /^(plus (one|1)|guests? of .+|.+['’]s guests?)$/i,
];
// The slash of "a/l" and "s/o", and the comma of "Díaz, Noemí", are part of one name.
const SEVERAL_PEOPLE_PATTERN =
  /[;；、&+|]| (and|und|et|with) |\S \S+ or \S+ \S| [x×] ?\d$|\d ?(pax|people|persons)\b|\p{L}{2} ?\/ ?\p{L}{2}|\S [^,]+, ?[^ ,]+ [^ ,]+|,.+,(?! ?[js]r\b)/iu;
const MAILBOX_PATTERN = /^(?:(.*?) ?[<(]|mailto:)?([^\s<>()@]+@[^\s<>()@]+)[>)]?$/;

/** Ignores case, accents, punctuation and word order. */
export function buildNameMatchKey(name) {
  return name
    .split(/[\s,-]+/)
    .map(normalizeSearchText)
    .sort()
    .join('');
}

/** Splits "Lena Fischer <lena@example.com>". Either part can be empty. */
export function parseMailbox(text) {
  const match = text.length <= MAX_LINE_LENGTH ? text.match(MAILBOX_PATTERN) : null;
  if (!match) return { name: text, email: '' };
  const [, name = '', email] = match;
  return { name: name.replace(/^(["'])(.*)\1$/, '$2'), email };
}

/**
 * Splits a list such as "Dorian Vasko; Petra Lindqvist". Returns `[text]` unless every item is a
 * whole name or an email, since "Vasko; Dorian" can be one person.
 */
export function splitNameList(text) {
  const names = text
    .split(/[;\n]/)
    .map((name) => name.trim())
    .filter(Boolean);
  return names.length > 0 && names.every((name) => /[ @]/.test(name)) ? names : [text];
}

export function hasNameFields(fields) {
  return fields.has('fullName') || (fields.has('firstName') && fields.has('lastName'));
}

function includesWords(text, words) {
  const padWords = (value) =>
    ` ${value
      .split(/[\s,]+/)
      .map(normalizeSearchText)
      .join(' ')} `;
  return padWords(text).includes(padWords(words));
}

/** Beside only "Surname" or only "First name", a "Name" can be the other part or the whole. */
export function getNameText(reader) {
  const name = splitNameList(reader.getMultilineText('fullName')).join('; ').replaceAll('\n', ' ');
  const [firstName, lastName] = [reader.getText('firstName'), reader.getText('lastName')];
  if (name && firstName && lastName) return name;
  const getMissingPart = (part) => (part && !includesWords(name, part) ? part : '');
  const middleName = name ? '' : reader.getOptionalText('middleName');
  return [getMissingPart(firstName), middleName, name, getMissingPart(lastName)]
    .filter(Boolean)
    .join(' ');
}

/** Rejects text that cannot be the name of anyone. Returns the output of `schema`, or null. */
export function parseName(reader, field, schema, name) {
  const parsedName = reader.parseField(field, schema, name);
  if (name.includes('?')) return reader.rejectValue(field, LOST_LETTERS_MESSAGE, name);
  const isPlaceholder = PLACEHOLDER_NAME_PATTERNS.some((pattern) => pattern.test(name));
  return isPlaceholder ? reader.rejectValue(field, 'Enter a name', name) : parsedName;
}

/** Reads exactly one name. `listPattern` matches text that can be several. */
export function readFullName(reader, schema, listPattern = SEVERAL_PEOPLE_PATTERN) {
  const text = getNameText(reader);
  const { name, email } = parseMailbox(text);
  const fullName = parseName(reader, 'fullName', schema, name || email);
  if (fullName && listPattern.test(name)) {
    const cause = 'This may be several people. Give each their own row, or remove the separator.';
    return reader.rejectValue('fullName', cause, text);
  }
  if (GENERIC_NAME_PATTERNS.some((pattern) => pattern.test(name)))
    reader.addWarning("This does not look like a person's name");
  if (email && !name) reader.addWarning('No name, so the email is saved as the name');
  return fullName;
}
