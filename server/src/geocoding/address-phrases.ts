import { normalizePlaceName } from './normalize-place-name.js';

const MAX_WORDS_PER_PHRASE = 7;
/**
 * Commas, house numbers and postal codes separate the segments of an address. A Japanese or
 * Chinese address has none: there a segment ends with a suffix such as 市 (city).
 */
const SEGMENT_SEPARATOR_PATTERN = /[,;\n，、،]|\w*\d\w*|(?<=\p{Script=Han}{2}[都道府県省市区])/u;

/** Consecutive words of one address segment, which may be a town's name. */
export interface Phrase {
  text: string;
  startsSegment: boolean;
  endsSegment: boolean;
  /** The words after the phrase, up to the end of the address. */
  followingText: string;
}

export function listAddressPhrases(address: string): Phrase[] {
  const segments = address
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(normalizePlaceName)
    .filter((segment) => segment !== '');

  const phrases: Phrase[] = [];
  for (const [segmentIndex, segment] of segments.entries()) {
    const words = segment.split(' ');
    for (let startIndex = 0; startIndex < words.length; startIndex++) {
      const maxEndIndex = Math.min(words.length, startIndex + MAX_WORDS_PER_PHRASE);
      for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
        phrases.push({
          text: words.slice(startIndex, endIndex).join(' '),
          startsSegment: startIndex === 0,
          endsSegment: endIndex === words.length,
          followingText: [...words.slice(endIndex), ...segments.slice(segmentIndex + 1)].join(' '),
        });
      }
    }
  }
  return phrases;
}
