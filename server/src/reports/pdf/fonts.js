import { openSync } from 'fontkit';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const WEIGHT_NAMES = { regular: '400Regular', semiBold: '600SemiBold' };
const MAX_CACHED_WORD_COUNT = 2000;

// The scripts that have their own Noto Sans font, by whether their glyphs join, reorder or stack.
const UNSHAPED_SCRIPTS = ['Armenian', 'Ethiopic', 'Georgian'];
const SHAPED_SCRIPTS = `Arabic Bengali Gujarati Gurmukhi Hebrew Kannada Khmer Lao Malayalam Myanmar
  Oriya Sinhala Tamil Telugu Thaana Thai`.split(/\s+/);

const SHAPED_TEXT_PATTERN = new RegExp(
  `[\\p{M}${[...SHAPED_SCRIPTS, 'Devanagari', 'Tibetan'].map((name) => `\\p{sc=${name}}`).join('')}]`,
  'u'
);

/** A family with a `script` is tried only for that script's characters. */
function defineFamily(name, script) {
  return {
    packageName: name.toLowerCase().replaceAll(' ', '-'),
    filePrefix: name.replaceAll(' ', ''),
    characterPattern: new RegExp(script ? `\\p{Script_Extensions=${script}}` : '', 'u'),
  };
}

const NOTO_SANS_FAMILY = defineFamily('Noto Sans');
// In fallback order. They cover the "recommended scripts" of Unicode's UAX #31. Inter has Latin,
// Greek and Cyrillic, Noto Sans adds Devanagari, and Noto Sans SC has Japanese as well as Chinese.
const FAMILIES = [
  defineFamily('Inter'),
  NOTO_SANS_FAMILY,
  ...[...SHAPED_SCRIPTS, ...UNSHAPED_SCRIPTS].map((name) =>
    defineFamily(`Noto Sans ${name}`, name)
  ),
  defineFamily('Noto Serif Tibetan', 'Tibetan'),
  defineFamily('Noto Sans KR', 'Hangul'),
  defineFamily('Noto Sans SC'),
  defineFamily('Noto Sans KR'),
];
const WORDMARK_FAMILY = defineFamily('Kaushan Script');

/** The cache is cleared when it reaches `maxSize`. */
function memoizeByKey(computeValue, maxSize = Infinity) {
  const values = new Map();
  return function getValue(key) {
    if (values.has(key)) return values.get(key);
    if (values.size >= maxSize) values.clear();
    values.set(key, computeValue(key));
    return values.get(key);
  };
}

/** Whether the glyphs of `text` join, reorder or stack. */
export function needsShaping(text) {
  return SHAPED_TEXT_PATTERN.test(text);
}

/** The members of fontkit's GlyphRun that pdfkit reads. It scales `positions` in place. */
class GlyphRun {
  constructor(glyphs, positions) {
    this.glyphs = glyphs;
    this.positions = positions;
  }

  get advanceWidth() {
    return this.positions.reduce((total, position) => total + position.xAdvance, 0);
  }
}

/** Shapes only the text that needs it: shaping is slow, and makes Inter print "4x4" as "4×4". */
function openTextFont(path) {
  const font = openSync(path);
  const shapeWord = memoizeByKey(font.layout.bind(font), MAX_CACHED_WORD_COUNT);
  const getFontGlyph = memoizeByKey((character) =>
    font.glyphForCodePoint(character.codePointAt(0))
  );

  function layOutShapedText(text) {
    const { glyphs, positions } = shapeWord(text);
    const positionCopies = positions.map((position) => ({ ...position }));
    return new GlyphRun(glyphs, positionCopies);
  }

  function layOutPlainText(text) {
    const glyphs = [...text].map(getFontGlyph);
    const positions = glyphs.map((glyph) => ({ xAdvance: glyph.advanceWidth }));
    return new GlyphRun(glyphs, positions);
  }

  font.layout = (text) => (needsShaping(text) ? layOutShapedText(text) : layOutPlainText(text));
  return font;
}

function getFontPath({ packageName, filePrefix }, weight) {
  const weightName = WEIGHT_NAMES[weight];
  return require.resolve(
    `@expo-google-fonts/${packageName}/${weightName}/${filePrefix}_${weightName}.ttf`
  );
}

// A font is read on first use, since there are many and some are large.
const loadFontFile = memoizeByKey(openTextFont);

function loadFont(family, weight) {
  return loadFontFile(getFontPath(family, weight));
}

export const wordmarkFont = openSync(getFontPath(WORDMARK_FAMILY, 'regular'));

function findGlyph(character, weight) {
  const codePoint = character.codePointAt(0);
  const family = FAMILIES.find(
    (each) =>
      each.characterPattern.test(character) &&
      loadFont(each, weight).hasGlyphForCodePoint(codePoint)
  );
  const font = loadFont(family ?? NOTO_SANS_FAMILY, weight);
  const widthEm = font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm;
  return { font, widthEm, isMissing: !family };
}

const GLYPH_LOOKUPS = {
  regular: memoizeByKey((character) => findGlyph(character, 'regular')),
  semiBold: memoizeByKey((character) => findGlyph(character, 'semiBold')),
};

/**
 * The first font that has `character`, since pdfkit has no font fallback. A character that no font
 * has prints as an empty box.
 *
 * @returns {{font: object, widthEm: number, isMissing: boolean}}
 */
export function getGlyph(character, weight) {
  return GLYPH_LOOKUPS[weight](character);
}
