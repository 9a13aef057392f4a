import { normalizeSearchText } from '@gatebook/domain/search';

import { textFields } from '../../http/schemas.js';
import { isSamePhoneNumber } from '../../phoneNumbers.js';
import { getNameText, parseMailbox } from './names.js';

// A spreadsheet evaluates +1-555-344 as a subtraction, and 030/555014 as a division.
const COMPUTED_NUMBER_PATTERN = /^([-−] ?[\d.,]+|0[.,]\d+|[1-9]\d*[.,]\d{9,})$/;
const COMPUTED_NUMBER_MESSAGE =
  'The spreadsheet calculated this number. Format the column as text and type it again.';
const MIN_FULL_NUMBER_DIGIT_COUNT = 6;
// Google Contacts separates values with ":::". Fewer than 7 characters can be an extension.
const NUMBER_SEPARATOR_PATTERN = / ?(?:[/,;]|:::| or ) ?(?=[+(\d][\d ().-]{6})/;
// Fewer digits before a slash can be a country code and an area code.
const MIN_LISTED_NUMBER_DIGIT_COUNT = 8;
const EXTENSION_PATTERN = /(?:x|ext\.?|#) ?(\p{Nd}+)$/iu;

function countDigits(text) {
  return text.match(/\p{Nd}/gu)?.length ?? 0;
}

/** A spreadsheet drops the leading zeros and the plus sign of a phone number. */
export function normalizePhone(phone) {
  return normalizeSearchText(phone).replace(/^0+/, '');
}

/**
 * Unlike `isSamePhoneNumber`, it distinguishes two extensions of one number, and matches a
 * placeholder such as 000000 with itself.
 */
export function isDuplicatePhone(firstPhone, secondPhone) {
  if (normalizePhone(firstPhone) === normalizePhone(secondPhone)) return true;
  const [firstExtension, secondExtension] = [firstPhone, secondPhone].map(
    (phone) => phone.match(EXTENSION_PATTERN)?.[1]
  );
  if (firstExtension && secondExtension && firstExtension !== secondExtension) return false;
  return isSamePhoneNumber(firstPhone, secondPhone);
}

function parsePhone(reader, field) {
  const text = reader.getIdentifierText(field);
  if (COMPUTED_NUMBER_PATTERN.test(text)) return reader.rejectValue(field, COMPUTED_NUMBER_MESSAGE);
  const [firstNumber, ...otherNumbers] = text.split(NUMBER_SEPARATOR_PATTERN);
  const isList =
    otherNumbers.length > 0 && countDigits(firstNumber) >= MIN_LISTED_NUMBER_DIGIT_COUNT;
  if (isList) reader.addWarning('Only the first phone number is saved');
  const number = (isList ? firstNumber : text).replace(/^(x|ext\.?) ?(?=\d)/i, '');
  return reader.parseField(field, textFields.optionalPhone, number);
}

/** Also accepts a short number, which for someone who works at the site is an extension. */
export function readWorkPhone(reader) {
  return parsePhone(reader, reader.getOptionalText('phone') ? 'phone' : 'otherPhone');
}

export function readPhone(reader) {
  const phone = parsePhone(reader, 'phone');
  if (!phone || countDigits(phone) >= MIN_FULL_NUMBER_DIGIT_COUNT) return phone;
  return reader.rejectValue('phone', 'This is too short. A spreadsheet may have calculated it.');
}

/** The email can also be part of the name, as in "Lena Fischer <lena@example.com>". */
export function readEmail(reader, schema = textFields.optionalEmail) {
  const text = reader.getOptionalText('email') || parseMailbox(getNameText(reader)).email;
  const { name, email } = parseMailbox(text);
  if (email.includes('#EXT#@')) {
    return reader.rejectValue(
      'email',
      "This is a guest's Microsoft account. Enter their own email."
    );
  }
  return reader.parseField('email', schema, email && !name.includes('@') ? email : text);
}
