// A number format such as 0000 or "EMP-"000 shows a code or a phone number with characters that the
// cell's value does not have.

const MAX_FORMAT_LENGTH = 100;
// A digit placeholder, or an ASCII literal that is plain, escaped or quoted.
const TOKEN_PATTERN = /[0# +()-]|\\[ -~]|"[\w +()./-]*"/g;

function isDigitPlaceholder(token) {
  return token === '0' || token === '#';
}

/** Returns the tokens of `formatCode`, or null when it has more than digits and literals. */
export function parseDigitFormat(formatCode) {
  if (formatCode.length > MAX_FORMAT_LENGTH) return null;
  const tokens = formatCode.match(TOKEN_PATTERN) ?? [];
  return tokens.join('') === formatCode && tokens.some(isDigitPlaceholder) ? tokens : null;
}

/** Fills the placeholders from the right. The first one also takes the surplus digits. */
export function formatDigits(digits, tokens) {
  const firstIndex = tokens.findIndex(isDigitPlaceholder);
  const remainingDigits = [...digits];
  return tokens.reduceRight((text, token, index) => {
    if (!isDigitPlaceholder(token)) return token.replace(/^\\|"/g, '') + text;
    const part = index === firstIndex ? remainingDigits.join('') : remainingDigits.pop();
    const padding = token === '0' ? '0' : '';
    return (part || padding) + text;
  }, '');
}
