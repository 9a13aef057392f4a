import { normalizeSearchText } from '@gatebook/domain/search';

import { textFields } from '../../http/schemas.js';
import { getNameText, parseMailbox } from './names.js';

// A spreadsheet evaluates +1-555-344 as a subtraction, and 030/555014 as a division.
const COMPUTED_NUMBER_PATTERN = /^([-−] ?[\d.,]+|0[.,]\d+|[1-9]\d*[.,]\d{9,})$/;
const COMPUTED_NUMBER_MESSAGE =
  'The spreadsheet calculated this number. Format the column as text and type it again.';
const MIN_FULL_NUMBER_DIGIT_COUNT = 6;

/** A spreadsheet drops the leading zeros and the plus sign of a phone number. */
export function normalizePhone(phone) {
  return normalizeSearchText(phone).replace(/^0+/, '');
}

/** Also accepts a short number, which for someone who works at the site is an extension. */
export function readWorkPhone(reader) {
  const text = reader.getIdentifierText('phone');
  if (COMPUTED_NUMBER_PATTERN.test(text))
    return reader.rejectValue('phone', COMPUTED_NUMBER_MESSAGE);
  return reader.parseField(
    'phone',
    textFields.optionalPhone,
    text.replace(/^(x|ext\.?) ?(?=\d)/i, '')
  );
}

export function readPhone(reader) {
  const phone = readWorkPhone(reader);
  if (!phone || phone.match(/\p{Nd}/gu).length >= MIN_FULL_NUMBER_DIGIT_COUNT) return phone;
  return reader.rejectValue('phone', 'This is too short. A spreadsheet may have calculated it.');
}

/** The email can also be part of the name, as in "Lena Fischer <lena@example.com>". */
export function readEmail(reader, schema = textFields.optionalEmail) {
  const text = reader.getOptionalText('email') || parseMailbox(getNameText(reader)).email;
  const { name, email } = parseMailbox(text);
  return reader.parseField('email', schema, email && !name.includes('@') ? email : text);
}
