const DEFAULT_FONT_SIZE = 14;
// Inter's line height, and its mean character width of 0.48, rounded up.
const TEXT_METRICS_EM = { lineHeight: 1.21, characterWidth: 0.5 };
const ICON_METRICS_EM = { lineHeight: 1, characterWidth: 1 };

/** A word breaks only if it is longer than `maxLineLength` characters. */
function countLines(paragraph, maxLineLength) {
  let lineCount = 0;
  let lineLength = Infinity;
  for (const word of paragraph.split(' ')) {
    lineLength += 1 + word.length;
    if (lineLength > maxLineLength) {
      const wordLineCount = Math.max(Math.ceil(word.length / maxLineLength), 1);
      lineCount += wordLineCount;
      lineLength = word.length - (wordLineCount - 1) * maxLineLength;
    }
  }
  return lineCount;
}

/**
 * Estimates the `{width, height}` of `text`, as if all characters had the same width.
 *
 * @param {number} maxWidth Infinity in a row that scrolls.
 * @param {number} [maxLineCount] 0 means no limit, as in `numberOfLines`.
 */
export function estimateTextSize(text, style, maxWidth, maxLineCount) {
  const { fontFamily, fontSize = DEFAULT_FONT_SIZE, letterSpacing = 0 } = style;
  const metrics = fontFamily === 'ionicons' ? ICON_METRICS_EM : TEXT_METRICS_EM;
  const characterWidth = fontSize * metrics.characterWidth + letterSpacing;
  const lineHeight = style.lineHeight ?? fontSize * metrics.lineHeight;

  const paragraphs = text.split('\n');
  const unwrappedWidth = Math.max(...paragraphs.map(({ length }) => length)) * characterWidth;
  const width = Math.min(Math.ceil(unwrappedWidth), maxWidth);
  const maxLineLength = Math.max(Math.round(width / characterWidth), 1);
  const lineCount = paragraphs.reduce(
    (sum, paragraph) => sum + countLines(paragraph, maxLineLength),
    0
  );
  return { width, height: Math.ceil(Math.min(lineCount, maxLineCount || Infinity) * lineHeight) };
}
