import { normalizeSearchText } from '../text/normalize-search-text.js';

/** Also ignores punctuation, so that "St. John's" equals "st johns" and "Cluj-Napoca" equals "cluj napoca". */
export function normalizePlaceName(name: string): string {
  return normalizeSearchText(name)
    .replaceAll("'", '')
    .replace(/[^\p{Letter}\p{Mark}\p{Number}]+/gu, ' ')
    .trim();
}
