export const LOST_LETTERS_MESSAGE =
  'Letters were replaced with ? when the file was saved. Save the original as .xlsx or CSV UTF-8.';

// UTF-8 that a program read as Windows-1252 and saved again, such as "MÃ¼ller".
const CONTINUATION_BYTE = '[\u00a1-\u00bf€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
const MOJIBAKE_PATTERN = new RegExp(`[ÃÄÅÎÐÑ×ØÙ]${CONTINUATION_BYTE}|[à-í]${CONTINUATION_BYTE}{2}`);
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';

const MESSAGES_BY_PATTERN = [
  [
    /^(#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|ERROR|SPILL|DIV\/0)!|#+)|Err:\d+)$/,
    'Replace this spreadsheet error with the value',
  ],
  [
    /^\d([.,]\d+)?E\+\d+$/i,
    'The spreadsheet shortened this number. Format the column as text and type it again.',
  ],
  // A spreadsheet reads the unit 12-03 as a date, which a CSV file then has as 12-Mar.
  [
    new RegExp(`^((19|20)\\d\\d-[01]\\d-[0-3]\\d|\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`),
    'The spreadsheet turned this into a date. Format the column as text and type it again.',
  ],
  [/[\ufffd\p{Cc}]/u, 'A character is unreadable. Type it again.'],
  [
    MOJIBAKE_PATTERN,
    'Some letters are garbled. Open the original file as UTF-8, or type them again.',
  ],
  [/<\/\w+>|<br ?\/?>|&(amp|nbsp|quot|#\d+);/, 'Remove the web page code from this text'],
  // A question mark that ends a word can be punctuation, and one in a link starts its query.
  [/^(?!.*:\/\/).*((^| )\?[?\p{L}]|\p{L}\?+\p{L})/u, LOST_LETTERS_MESSAGE],
];

/** Returns how an earlier program has corrupted `text`, or undefined. */
export function describeCorruption(text) {
  return MESSAGES_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1];
}
