import { LineBreaker } from 'linebreak';

import { getGlyph } from './fonts.js';
import { getParagraphDirection } from './textRuns.js';

const PARAGRAPH_SEPARATOR_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/gu;
// Joiners stay, since they change the shaping of Arabic and Devanagari.
const INVISIBLE_CHARACTER_PATTERN = /(?!\p{Join_Control})\p{Default_Ignorable_Code_Point}/gu;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Ignores shaping, which is slow, and whose joined forms are mostly narrower than the plain ones. */
function estimateWidth(text, { weight, size }) {
  let widthEm = 0;
  for (const character of text) widthEm += getGlyph(character, weight).widthEm;
  return widthEm * size;
}

function splitAtBreakOpportunities(text) {
  const breaker = new LineBreaker(text);
  const segments = [];
  for (let startIndex = 0; startIndex < text.length; startIndex += segments.at(-1).length) {
    segments.push(text.slice(startIndex, breaker.nextBreak().position));
  }
  return segments;
}

function wrapParagraph(paragraph, style, maxWidth) {
  const fitsLine = (text) => estimateWidth(text.trimEnd(), style) <= maxWidth;
  if (fitsLine(paragraph)) return [paragraph];

  const splitIfTooWide = (text, segmenter) =>
    fitsLine(text) ? [text] : Array.from(segmenter.segment(text), ({ segment }) => segment);
  // Thai has no spaces between words, so only the word segmenter's dictionary finds its breaks.
  const segments = splitAtBreakOpportunities(paragraph)
    .flatMap((text) => splitIfTooWide(text, wordSegmenter))
    .flatMap((text) => splitIfTooWide(text, graphemeSegmenter));

  const lines = [];
  let lineWidth = Infinity;
  for (const segment of segments) {
    if (lineWidth + estimateWidth(segment.trimEnd(), style) > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += estimateWidth(segment, style);
  }
  return lines;
}

/** @returns {{text: string, style: object, direction: 'ltr' | 'rtl', align?: 'right'}[]} */
export function wrapText(text, style, maxWidth = Infinity) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(PARAGRAPH_SEPARATOR_PATTERN)
    .map((paragraph) => paragraph.replace(CONTROL_CHARACTER_PATTERN, ' '))
    .flatMap((paragraph) => {
      const direction = getParagraphDirection(paragraph);
      const lines = wrapParagraph(paragraph, style, maxWidth);
      // A single line, such as a name, keeps the alignment of its column.
      const align = direction === 'rtl' && lines.length > 1 ? 'right' : undefined;
      return lines.map((line) => ({ text: line.trimEnd(), style, direction, align }));
    });
}
