/**
 * Latin, Greek and Cyrillic accents, Hebrew points, and Arabic vowel marks and tatweel.
 * Other combining marks stay: in Japanese, Thai or Devanagari they distinguish letters.
 */
const ACCENT_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0640|\u0670/g;

/** Characters that Unicode does not decompose, and what people type instead. */
const REPLACEMENT_BY_CHARACTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

/** The form in which text is compared, ignoring case, accents and extra spaces in any script. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/\P{ASCII}/gu, (character) => REPLACEMENT_BY_CHARACTER[character] ?? character)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
