import { createPhoneComparator } from '@gatebook/domain/phoneNumbers';
import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js';

export const isSamePhoneNumber = createPhoneComparator({
  getCountries,
  parsePhoneNumberFromString,
});
