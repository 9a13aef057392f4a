import createBidi from 'bidi-js';

import { getGlyph } from './fonts.js';

const RTL_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thaana}]/u;
// Spaces, joiners and marks are shaped together with the letter before them.
const ATTACHED_CHARACTER_PATTERN = /[ \p{Join_Control}\p{M}]/u;

const bidi = createBidi();

/** Tests for the right-to-left scripts that the fonts cover. */
export function containsRtlScript(text) {
  return RTL_SCRIPT_PATTERN.test(text);
}

export function reverseText(text) {
  return [...text].reverse().join('');
}

export function getParagraphDirection(text) {
  const isRtl = containsRtlScript(text) && bidi.getEmbeddingLevels(text).paragraphs[0].level === 1;
  return isRtl ? 'rtl' : 'ltr';
}

function splitLogicalRuns(text, weight, levels) {
  const runs = [];
  let index = 0;
  for (const character of text) {
    const { font, isMissing } = getGlyph(character, weight);
    const level = levels[index];
    const run = runs.at(-1);
    const isAttached =
      ATTACHED_CHARACTER_PATTERN.test(character) &&
      run?.font.hasGlyphForCodePoint(character.codePointAt(0));
    if ((run?.font === font || isAttached) && run.level === level) {
      run.text += character;
      run.hasMissingGlyph ||= isMissing;
    } else {
      runs.push({ text: character, font, level, index, hasMissingGlyph: isMissing });
    }
    index += character.length;
  }
  return runs;
}

/**
 * fontkit lays out a run from right to left exactly when it has such a script. So Arabic digits,
 * and punctuation in right-to-left text, must be reversed beforehand.
 */
function orientRun(run) {
  const isRtl = run.level % 2 === 1;
  if (isRtl === containsRtlScript(run.text)) return run;
  const characters = [...reverseText(run.text)].map(
    (character) => bidi.getMirroredCharacter(character) ?? character
  );
  return { ...run, text: characters.join('') };
}

/**
 * Splits a line into runs of one font and direction, ordered from left to right.
 *
 * @returns {{text: string, font: object, hasMissingGlyph: boolean}[]}
 */
export function splitIntoRuns({ text, style, direction }) {
  if (direction === 'ltr' && !containsRtlScript(text))
    return splitLogicalRuns(text, style.weight, []);

  const embedding = bidi.getEmbeddingLevels(text, direction);
  const visualOrder = bidi.getReorderedIndices(text, embedding);
  return splitLogicalRuns(text, style.weight, embedding.levels)
    .sort((first, second) => visualOrder.indexOf(first.index) - visualOrder.indexOf(second.index))
    .map(orientRun);
}
