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

  let score = match.baseScore;
  if (match.isExact) score += EXACT_NAME_BONUS;
  if (endsAddress) score += END_OF_ADDRESS_BONUS;
  if (phrase.startsSegment && (phrase.endsSegment || endsAddress)) score += WHOLE_SEGMENT_BONUS;
  if (unmatchedText !== phrase.followingText) score += AREA_MATCH_BONUS;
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
  const matchesByPlaceId = new Map(scoredMatches.map(({ match }) => [match.placeId, match]));
  return [...matchesByPlaceId.values()]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((match) => placeSchema.parse(match));
}
