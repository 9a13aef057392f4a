import { getCountryCode } from './timezones';

/**
 * Whole points of 1/72 inch, since Android takes integers.
 *
 * @typedef {{widthPt: number, heightPt: number, marginPt: number}} PageFormat
 */

// Unicode CLDR's `paperSize` data.
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LETTER_FORMAT = { widthPt: 612, heightPt: 792, marginPt: 28 };
const A4_FORMAT = { widthPt: 595, heightPt: 842, marginPt: 28 };

/** An ID card of 86 × 54 mm, with margins of 2 mm. */
export const CARD_FORMAT = { widthPt: 244, heightPt: 153, marginPt: 6 };

/** A receipt roll of 80 mm, in pages of 150 mm, with margins of 4 mm. */
export const RECEIPT_FORMAT = { widthPt: 227, heightPt: 425, marginPt: 11 };

/** The sheet of the country that `timezone` is in. A device's language is often set to US English. */
export function getSheetFormat(timezone) {
  return LETTER_COUNTRY_CODES.includes(getCountryCode(timezone)) ? LETTER_FORMAT : A4_FORMAT;
}
