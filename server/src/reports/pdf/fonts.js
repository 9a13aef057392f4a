import { openSync } from 'fontkit';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const WEIGHT_NAMES = { regular: '400Regular', semiBold: '600SemiBold' };

const NOTO_SANS_FAMILY = { packageName: 'noto-sans', filePrefix: 'NotoSans' };
// In fallback order. Inter has Latin, Greek and Cyrillic, Noto Sans adds Devanagari, and Noto Sans
// SC has Japanese as well as Chinese.
const FAMILIES = [
  { packageName: 'inter', filePrefix: 'Inter' },
  NOTO_SANS_FAMILY,
  { packageName: 'noto-sans-arabic', filePrefix: 'NotoSansArabic' },
  { packageName: 'noto-sans-thai', filePrefix: 'NotoSansThai' },
  { packageName: 'noto-sans-sc', filePrefix: 'NotoSansSC' },
  { packageName: 'noto-sans-kr', filePrefix: 'NotoSansKR' },
];
const WORDMARK_FAMILY = { packageName: 'kaushan-script', filePrefix: 'KaushanScript' };

const SHAPED_TEXT_PATTERN = /[\p{Script=Arabic}\p{Script=Devanagari}\p{Script=Thai}\p{M}]/u;

function memoizeByKey(computeValue) {
  const values = new Map();
  return function getValue(key) {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key);
  };
}

/** Whether the glyphs of `text` join, reorder or stack. */
export function needsShaping(text) {
  return SHAPED_TEXT_PATTERN.test(text);
}

/** `glyphs` side by side, with the members of fontkit's GlyphRun that pdfkit reads. */
class UnshapedRun {
  constructor(glyphs) {
    this.glyphs = glyphs;
    this.positions = glyphs.map((glyph) => ({ xAdvance: glyph.advanceWidth }));
  }

  get advanceWidth() {
    return this.positions.reduce((total, position) => total + position.xAdvance, 0);
  }
}

/** Shapes only the text that needs it: shaping is slow, and makes Inter print "4x4" as "4×4". */
function openTextFont(path) {
  const font = openSync(path);
  const shapeText = font.layout.bind(font);
  const getFontGlyph = memoizeByKey((character) =>
    font.glyphForCodePoint(character.codePointAt(0))
  );
  font.layout = (text) =>
    needsShaping(text) ? shapeText(text) : new UnshapedRun([...text].map(getFontGlyph));
  return font;
}

function getFontPath({ packageName, filePrefix }, weight) {
  const weightName = WEIGHT_NAMES[weight];
  return require.resolve(
    `@expo-google-fonts/${packageName}/${weightName}/${filePrefix}_${weightName}.ttf`
  );
}

// A font is read on first use, since the Chinese and Korean files are large.
const loadFontFile = memoizeByKey(openTextFont);

function loadFont(family, weight) {
  return loadFontFile(getFontPath(family, weight));
}

export const wordmarkFont = openSync(getFontPath(WORDMARK_FAMILY, 'regular'));

function findGlyph(character, weight) {
  const codePoint = character.codePointAt(0);
  const family = FAMILIES.find((each) => loadFont(each, weight).hasGlyphForCodePoint(codePoint));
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
