/** Letters that have no decomposed form, and variants that typists interchange. */
// prettier-ignore
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ħ: 'h',
  ı: 'i', ŋ: 'n', ŧ: 't', ə: 'e', ǝ: 'e', ĸ: 'k', ɛ: 'e', ɔ: 'o',
  ς: 'σ', ґ: 'г',
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ', װ: 'וו', ױ: 'וי', ײ: 'יי',
  ٱ: 'ا', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه', ە: 'ه',
};

const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);

// Hermes has no Unicode property escapes, so the classes list their ranges.
const IGNORED_CHARACTERS = new RegExp(
  `[${[
    "'`\u2018\u2019\u201b\u2032\u02b9-\u02bf\u05f3\u05f4", // Apostrophes
    '\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff\u061c', // Format characters
    '\u0300-\u036f\u0483-\u0489\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe20-\ufe2f', // Accents
    '\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7', // Hebrew points
    '\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed', // Arabic vowel marks, tatweel
    '\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc', // Indic nuktas
    '\u0e47-\u0e4e\u0ec8-\u0ecd', // Thai and Lao tone marks
    '\u3099\u309a', // Kana voicing marks
  ].join('')}]`,
  'g',
);

const SEPARATORS = new RegExp(
  `[${[
    '\\s\u0000-/:-@\\[-`{-\u00bf\u00d7\u00f7', // ASCII and Latin-1
    '\u055a-\u055f\u0589\u058a\u05be\u05c0\u05c3', // Armenian, Hebrew
    '\u060c\u061b\u061f\u066a-\u066d\u06d4\u0964\u0965', // Arabic, Indic
    '\u2010-\u205e\u2212\u2215\u2e00-\u2e7f', // General punctuation
    '\u3001-\u3003\u3008-\u3011\u3014-\u301f\u30a0\u30fb', // CJK
  ].join('')}]+`,
  'g',
);

const NON_ASCII = /[\u0080-\uffff]/;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Arabic, Persian and Devanagari digits. */
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;

function foldKatakana(character: string): string {
  return String.fromCharCode(
    character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
  );
}

function foldDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zeroCode = [0x0966, 0x06f0].find(zero => zero <= code) ?? 0x0660;
  return String(code - zeroCode);
}

function foldUnicode(text: string): string {
  return (
    text
      // The acute accent, typed as an apostrophe, would decompose to a space.
      .replace(/\u00b4/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter])
      .replace(KATAKANA, foldKatakana)
      .replace(NATIVE_DIGITS, foldDigit)
  );
}

/**
 * Folds `text` into lower-case words without marks or punctuation, separated by
 * single spaces, whatever the device's locale. Hangul stays decomposed, so that
 * an unfinished syllable is a prefix. Each region's title list stores the
 * result: a change to it needs a new version of TITLE_LIST_FORMAT.
 */
export function normalizeSearchText(text: string): string {
  return (NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .trim();
}
