import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { expect, test } from 'vitest';

import { drawText } from '../../src/reports/pdf/drawText.js';
import { splitIntoRuns } from '../../src/reports/pdf/textRuns.js';
import { TEXT_STYLES } from '../../src/reports/pdf/theme.js';
import { wrapText } from '../../src/reports/pdf/wrapText.js';
import { FUZZ_SEED } from '../support/fuzzSeed.js';
import { OTHER_SCRIPT_NAMES, SHAPED_NAMES, UNSHAPED_NAMES } from '../support/scriptSamples.js';

function wrapLines(text, maxWidth) {
  return wrapText(text, TEXT_STYLES.body, maxWidth).map((line) => line.text);
}

function getRuns(text, style = TEXT_STYLES.body) {
  return splitIntoRuns(wrapText(text, style)[0]);
}

test('wraps between words', () => {
  expect(wrapLines('Loading dock north gate', 60)).toEqual(['Loading dock', 'north gate']);
});

test('preserves line breaks and blank lines', () => {
  expect(wrapLines('One\r\n\nTwo', 60)).toEqual(['One', '', 'Two']);
});

test('breaks a 200-character word at maxWidth', () => {
  expect(wrapLines('W'.repeat(200), 80)).toEqual(Array(20).fill('WWWWWWWWWW'));
});

test('breaks Thai text between words, although it has no spaces', () => {
  expect(wrapLines('ประตูประตูประตู', 30)).toEqual(['ประตู', 'ประตู', 'ประตู']);
});

test.for(['body', 'heading'])(
  'the %s style has a glyph for every supported script',
  (styleName) => {
    const text = Object.values({ ...UNSHAPED_NAMES, ...SHAPED_NAMES, ...OTHER_SCRIPT_NAMES }).join(
      ' '
    );

    const runs = getRuns(text, TEXT_STYLES[styleName]);

    expect(runs.filter((run) => run.hasMissingGlyph).map((run) => run.text)).toEqual([]);
  }
);

test('joins Arabic letters', () => {
  const [{ font, text }] = getRuns('محمد');

  const glyphNames = font.layout(text).glyphs.map((glyph) => glyph.name);

  expect(glyphNames).toEqual(['uni062F.fina', 'uni0645.medi', 'uni062D.medi', 'uni0645.init']);
});

test('places a Tamil vowel sign before its consonant', () => {
  const [{ font, text }] = getRuns('செ');

  expect(font.layout(text).glyphs.map((glyph) => glyph.name)).toEqual([
    'evowelsigntamil',
    'catamil',
  ]);
});

test('orders the runs of a Hebrew line from right to left', () => {
  expect(getRuns('דוד B2 כהן').map((run) => run.text.trim())).toEqual(['כהן', '', 'B2', 'דוד']);
});

test('orders the runs of a right-to-left line, and mirrors its brackets', () => {
  const runs = getRuns('علي (B2) حسن');

  expect(runs.map((run) => run.text)).toEqual(['حسن', ' (', 'B2', ')', 'علي ']);
});

test('draws any mixture of scripts, marks and control characters', () => {
  const codePointRanges = [
    [0x1, 0x52f],
    [0x530, 0x7bf],
    [0x900, 0xdff],
    [0xe00, 0x10ff],
    [0x1100, 0x137f],
    [0x1780, 0x17ff],
    [0x2000, 0x206f],
    [0x3000, 0x30ff],
    [0x1f300, 0x1f64f],
  ];
  const codePoint = fc.oneof(...codePointRanges.map(([min, max]) => fc.integer({ min, max })));
  const doc = new PDFDocument();

  fc.assert(
    fc.property(fc.array(codePoint, { maxLength: 60, size: 'max' }), (codePoints) => {
      const box = { x: 0, y: 0, width: 60 };
      const bottomY = drawText(doc, String.fromCodePoint(...codePoints), TEXT_STYLES.body, box);

      expect(bottomY).toBeGreaterThan(0);
    }),
    { numRuns: 300, seed: FUZZ_SEED }
  );
});
