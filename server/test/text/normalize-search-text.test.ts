import { describe, expect, it } from 'vitest';
import { normalizeSearchText } from '../../src/text/normalize-search-text.js';

describe('normalizeSearchText', () => {
  it.each([
    ['  São   PAULO ', 'sao paulo'],
    ['Straße', 'STRASSE'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ЁЛКА', 'елка'],
    ['ΔΙΑΛΟΓΙΣΜΟΣ', 'διαλογισμός'],
    ['يُوغَا', 'يوغا'],
    ['ﾖｶﾞ', 'ヨガ'],
  ])('treats %j and %j as equal', (first, second) => {
    expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
  });

  it.each(['ヨガ', 'योग', '요가'])('keeps the letters of %j', (text) => {
    expect(normalizeSearchText(text)).toBe(text);
  });
});
