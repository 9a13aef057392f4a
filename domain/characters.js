const DIGIT_PATTERN = /\p{Nd}/u;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Arabic tatweel, and
// modifier apostrophes. Other marks stay: Thai and Devanagari write vowels with them.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u0640\u02b9-\u02bf]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]/gu;
// The Arabic superscript alef, the Devanagari nukta, and the selectors of a character's variants.
const OPTIONAL_MARK_PATTERN = /\u0670|\u093c|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

/** @param {string} pairsText Space-separated `from:to` pairs. An earlier pair takes precedence. */
function createReplacer(pairsText) {
  const replacements = new Map(pairsText.split(/\s+/).map((pair) => pair.split(':')));
  const pattern = new RegExp([...replacements.keys()].join('|'), 'g');
  return (text) => text.replace(pattern, (match) => replacements.get(match));
}

// NFKD does not decompose these letters.
const replaceIndivisibleLetters = createReplacer('đ:d ð:d ħ:h ı:i ł:l ø:o ß:ss æ:ae œ:oe þ:th ς:σ');

// Yeh, kaf, heh, noon and alef on Arabic, Persian, Urdu and Kurdish keyboards; Hebrew final forms;
// the Thai sara ae, which is often typed as two sara e; the Azerbaijani schwa.
const replaceKeyboardForms = createReplacer(
  `\u06cc:\u064a \u0649:\u064a \u06d2:\u064a \u06d0:\u064a \u06a9:\u0643 \u06aa:\u0643
   \u0629:\u0647 \u06c1:\u0647 \u06c3:\u0647 \u06be:\u0647 \u06d5:\u0647 \u06ba:\u0646 \u0671:\u0627
   \u05da:\u05db \u05dd:\u05de \u05df:\u05e0 \u05e3:\u05e4 \u05e5:\u05e6
   \u0e41:\u0e40\u0e40 ə:e`
);

/** Replaces each lower-case Cyrillic or Greek letter whose capital looks like a Latin capital. */
export const replaceLookAlikeLetters = createReplacer(
  `а:a в:b е:e і:i ј:j к:k м:m н:h о:o р:p с:c ѕ:s т:t у:y х:x
   α:a β:b ε:e ζ:z η:h ι:i κ:k μ:m ν:n ο:o ρ:p τ:t υ:y χ:x`
);

/** Spells lower-case NFC letters as a passport or a keyboard without them does. */
export const expandAccentedLetters = createReplacer('ä:ae ö:oe ü:ue ø:oe å:aa đ:dj');

/** Transliterates lower-case Cyrillic and Greek letters that have no accents. */
export const romanizeLetters = createReplacer(
  `ии:i іи:i а:a б:b в:v г:g ґ:g д:d ђ:dj е:e є:ye ж:zh з:z и:i і:i ј:j к:k л:l љ:lj м:m н:n њ:nj о:o
   п:p р:r с:s т:t ћ:c у:u ф:f х:kh ц:ts ч:ch џ:dz ш:sh щ:shch ъ: ы:y ь: э:e ю:yu я:ya
   ου:ou αυ:av ευ:ev α:a β:v γ:g δ:d ε:e ζ:z η:i θ:th ι:i κ:k λ:l μ:m ν:n ξ:x ο:o π:p ρ:r σ:s τ:t
   υ:y φ:f χ:ch ψ:ps ω:o`
);

/** Unicode encodes the digits of each script as a contiguous range from 0 to 9. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

export function convertDigitsToAscii(text) {
  return text.replace(/(?![0-9])\p{Nd}/gu, getDigitValue);
}

/** Reduces text to lower-case letters and digits, without accents, spaces or punctuation. */
export function simplifyText(text) {
  const unaccentedText = text.normalize('NFKD').toLowerCase().replace(ACCENT_PATTERN, '');
  return replaceIndivisibleLetters(unaccentedText).replace(SEPARATOR_PATTERN, '');
}

/** Gives one form to each letter and digit of a `simplifyText` result that keyboards differ on. */
export function unifyCharacterForms(text) {
  return replaceKeyboardForms(convertDigitsToAscii(text))
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(KATAKANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}
