import fc from 'fast-check';

const ID_PATTERN = /^[0-9a-f-]{36}$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

function createCharacterRange(min, max) {
  return fc.noBias(fc.integer({ min, max })).map((codePoint) => String.fromCodePoint(codePoint));
}

/** Random characters do not compress, which matters for PostgreSQL's limit on an index entry. */
function createLongText(length) {
  const units = [
    fc.constant('\ufdfa'), // 18 characters under NFKD
    fc.constantFrom('İ', 'ß', 'ΐ', 'ﬃ'), // Longer after case conversion
    createCharacterRange(0x300, 0x36f), // Combining marks
    createCharacterRange(0x600, 0x6ff), // Arabic
    createCharacterRange(0x900, 0x97f), // Devanagari
    createCharacterRange(0xe00, 0xe7f), // Thai
    createCharacterRange(0x3300, 0x3357), // Up to 6 katakana each under NFKD
    createCharacterRange(0xac00, 0xd7a3), // Up to 3 jamo each under NFKD
    createCharacterRange(0xfd50, 0xfdfb), // Arabic ligatures
    createCharacterRange(0x20000, 0x2a6df), // 4-byte letters
    createCharacterRange(0x1d7ce, 0x1d7ff), // 4-byte digits
    createCharacterRange(0x1f300, 0x1f5ff), // Emoji
  ];
  return fc.oneof(
    ...units.map((unit) => fc.string({ unit, minLength: length, maxLength: length }))
  );
}

// prettier-ignore
const specialText = fc.constantFrom(
  '', ' ', '\0', '\ud800', '\udfff', '\r\n', '\u0301', '\u202e', '\ufeff', '\ufdfa', '%', '_', '\\',
  "'", '"', ',', '{}', '$1', '=1+1', '__proto__', 'constructor', 'null', 'infinity', '1e309', '-1'
);

const wrongType = fc.constantFrom(undefined, null, true, 0, 'text', [], [null], ['a', 'b'], {});

// prettier-ignore
const extremeNumber = fc.constantFrom(
  0, -1, 1, 0.5, 90, -90, 180, -180, 500, 100_000, 1e8, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 2 ** 64,
  Number.MIN_VALUE, Number.MAX_VALUE, -Number.MAX_VALUE
);

// prettier-ignore
const extremeDate = fc.constantFrom(
  '0000-01-01', '1899-12-31', '1900-01-01', '1970-01-01', '2026-02-29', '2026-13-01', '2028-02-29',
  '2999-12-31', '9999-12-31', '+275760-09-13'
);

// prettier-ignore
const extremeTime = fc.constantFrom(
  '00:00:00Z', '00:00:00+23:59', '23:59:59.999999999Z', '23:59:59-23:59', '23:59:60Z', '24:00:00Z',
  '12:00:00+99:99', '12:00:00'
);

const extremeTimestamp = fc.tuple(extremeDate, extremeTime).map((parts) => parts.join('T'));

export function createEdgeCaseText(validText) {
  return fc.oneof(
    specialText,
    specialText.map((text) => `${validText}${text}`),
    fc.string({ unit: 'binary' }),
    createLongText(10),
    createLongText(40),
    createLongText(200),
    // The valid suffix keeps an email or a phone number well-formed.
    createLongText(200 - validText.length).map((text) => `${text}${validText}`)
  );
}

function createSameTypeValue(validValue) {
  if (typeof validValue === 'number') return extremeNumber;
  if (typeof validValue === 'boolean') return fc.boolean();
  if (Array.isArray(validValue)) return fc.constant([...validValue, ...validValue]);
  if (typeof validValue !== 'string') return fc.constant({ ...validValue, 'unknown\0key': 1 });
  if (ID_PATTERN.test(validValue)) {
    return fc.oneof(fc.uuid(), fc.constant(validValue.toUpperCase()), specialText);
  }
  if (DATE_PATTERN.test(validValue)) return extremeDate;
  if (TIMESTAMP_PATTERN.test(validValue)) return extremeTimestamp;
  return createEdgeCaseText(validValue);
}

/** Most replacements keep the type, so that they pass validation and reach the database. */
export function createReplacement(validValue) {
  return fc.oneof({ arbitrary: createSameTypeValue(validValue), weight: 4 }, wrongType);
}

/** The union of every list's cursor fields. Each list ignores the fields that it does not use. */
const VALID_CURSOR = {
  id: 'ffffffff-ffff-4fff-bfff-ffffffffffff',
  timestamp: '2026-03-01T10:00:00.000Z',
  firstPageAt: '2026-03-01T10:00:00.000Z',
  date: '2026-03-01',
  name: 'Main gate',
  status: 'expected',
  order: 1,
};

export const invalidCursor = fc.oneof(
  specialText,
  fc.base64String(),
  ...Object.entries(VALID_CURSOR).map(([key, validValue]) =>
    createReplacement(validValue).map((value) =>
      Buffer.from(JSON.stringify({ ...VALID_CURSOR, [key]: value })).toString('base64url')
    )
  )
);
