import { convertDigitsToAscii } from '@gatebook/domain/characters';
import { openURL } from 'expo-linking';

const EXTENSION_SEPARATOR_PATTERN = /ext\.?|x|#/i;
// As in +44 (0)20, where the zero is dialled only without the country code.
const TRUNK_PREFIX_PATTERN = /^(\+\d+\s*)\(0\)/;

/** A comma makes the phone pause before it dials the extension. */
export function getDialStringWithExtension(phone) {
  return convertDigitsToAscii(phone)
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(EXTENSION_SEPARATOR_PATTERN, ',')
    .replace(/[^\p{Nd}+,]/gu, '');
}

export const dialer = {
  /** Opens the phone app with the number. Rejects on a device that cannot make calls. */
  dialNumber: (phone) => openURL(encodeURI(`tel:${getDialStringWithExtension(phone)}`)),
};
