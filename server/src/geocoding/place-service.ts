import type { Database } from '../database/queries.js';
import { listAddressPhrases, type Phrase } from './address-phrases.js';
import { listNameMatches, type NameMatch } from './place-repository.js';
import { placeSchema, type Place } from './place-schemas.js';

const MAX_CANDIDATE_COUNT = 8;
const MIN_PREFIX_LENGTH = 2;

// In the unit of `baseScore`: a bonus of 1 equals 10 times the population.
const EXACT_NAME_BONUS = 1.5;
const END_OF_ADDRESS_BONUS = 2.5;
const WHOLE_SEGMENT_BONUS = 4;
const AREA_MATCH_BONUS = 4;
const ABBREVIATION_PENALTY = 4;

/** In "Milano MI", the short word abbreviates a region and does not start "Minsk". */
const ABBREVIATION_PATTERN = /^[a-z]{1,3}$/;

/** Removes the town's region and country from `text`, whose end may be partly typed. */
function removeAreaNames(text: string, areaNames: string[]): string {
  const remainder = areaNames
    .toSorted((first, second) => second.length - first.length)
    .reduce((paddedText, areaName) => paddedText.replace(` ${areaName} `, ' '), ` ${text} `)
    .trim();
  return areaNames.some((areaName) => areaName.startsWith(remainder)) ? '' : remainder;
}

/** In an address, the town is a segment of its own, followed only by its region and country. */
function calculateScore(match: NameMatch, phrase: Phrase): number {
  const unmatchedText = removeAreaNames(phrase.followingText, match.areaNames);
  const endsAddress = unmatchedText === '';
  const endsSegment = phrase.endsSegment || endsAddress || ABBREVIATION_PATTERN.test(unmatchedText);

  let score = match.baseScore;
  if (match.isExact) score += EXACT_NAME_BONUS;
  if (endsAddress) score += END_OF_ADDRESS_BONUS;
  if (phrase.startsSegment && endsSegment) score += WHOLE_SEGMENT_BONUS;
  if (unmatchedText !== phrase.followingText) score += AREA_MATCH_BONUS;
  if (ABBREVIATION_PATTERN.test(phrase.text)) score -= ABBREVIATION_PENALTY;
  return score;
}

/** Returns the towns that a name or a street address may mean, the most probable first. */
export async function searchPlaces(database: Database, searchText: string): Promise<Place[]> {
  const phrases = listAddressPhrases(searchText);
  const prefixes = phrases
    .filter(({ text, followingText }) => followingText === '' && text.length >= MIN_PREFIX_LENGTH)
    .map(({ text }) => text);
  const names = phrases.map(({ text }) => text);
  const matches = await listNameMatches(database, names, prefixes);

  const scoredMatches = phrases
    .flatMap((phrase) =>
      matches
        .filter(({ phraseText }) => phraseText === phrase.text)
        .map((match) => ({ match, score: calculateScore(match, phrase) })),
    )
    .sort((first, second) => second.score - first.score);
  const placesByLabel = new Map<string, Place>();
  for (const { match } of scoredMatches) {
    if (placesByLabel.size === MAX_CANDIDATE_COUNT) break;
    if (!placesByLabel.has(match.label)) placesByLabel.set(match.label, placeSchema.parse(match));
  }
  return [...placesByLabel.values()];
}
