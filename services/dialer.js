import { convertDigitsToAscii } from '@gatebook/domain/characters';
import { openURL } from 'expo-linking';

const EXTENSION_SEPARATOR_PATTERN = /ext\.?|x|#/i;
// As in +44 (0)20, where the zero is dialled only without the country code.
const TRUNK_PREFIX_PATTERN = /^(\+\d+\s*)\(0\)/;

/** Returns `[number, extension]`, or only `[number]`, without spaces or punctuation. */
export function splitPhoneNumber(phone) {
  return convertDigitsToAscii(phone)
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .split(EXTENSION_SEPARATOR_PATTERN)
    .map((part) => part.replace(/[^\d+]/g, ''));
}

export const dialer = {
  /** Opens the phone app with the number. Rejects on a device that cannot make calls. */
  dialNumber(phone) {
    // A comma makes the phone pause before it dials the extension.
    return openURL(`tel:${splitPhoneNumber(phone).join(',')}`);
  },
};
