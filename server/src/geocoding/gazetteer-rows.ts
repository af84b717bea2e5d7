import { getCountryNames } from './country-names.js';
import { normalizePlaceName } from './normalize-place-name.js';
import type { Town } from './read-geonames-towns.js';

// A base score is log10(population) plus a bonus, so a bonus of 1 equals 10 times the population.
const PRIMARY_NAME_BONUS = 1;
const AREA_NAME_BONUS = 0.75;
const ALTERNATE_NAME_BONUS = 0;
const AIRPORT_CODE_BONUS = -2;
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;
const TOWNS_PER_AREA = 8;

export interface PlaceRow extends Pick<
  Town,
  'id' | 'name' | 'lat' | 'lng' | 'timeZone' | 'population' | 'isDistrict'
> {
  label: string;
  areaNames: string[];
}

export interface NameRow {
  normalizedName: string;
  placeId: string;
  baseScore: number;
}

function normalizePlaceNames(names: string[]): string[] {
  return [...new Set(names.map(normalizePlaceName))].filter((name) => name !== '');
}

/** Returns "NSW" for "New South Wales". GeoNames has postal abbreviations for few countries. */
function getInitials(regionName: string): string {
  return regionName.replace(/\P{Uppercase_Letter}/gu, '');
}

export function createPlaceRow(town: Town): PlaceRow {
  const { englishName, allNames } = getCountryNames(town.countryCode);
  const regionLabel = town.regionName.includes(town.name) ? '' : town.regionName;
  const labelParts = new Set([town.name, regionLabel, englishName]);
  return {
    id: town.id,
    name: town.name,
    lat: town.lat,
    lng: town.lng,
    timeZone: town.timeZone,
    population: town.population,
    isDistrict: town.isDistrict,
    label: [...labelParts].filter((part) => part !== '').join(', '),
    areaNames: normalizePlaceNames([
      town.regionName,
      town.regionCode,
      getInitials(town.regionName),
      town.countryCode,
      ...allNames,
    ]),
  };
}

function createNameRow(town: Town, normalizedName: string, bonus: number): NameRow {
  return { normalizedName, placeId: town.id, baseScore: Math.log10(town.population + 1) + bonus };
}

export function createTownNameRows(town: Town): NameRow[] {
  const bonusByName = new Map(
    town.alternateNames.map((name) => [
      normalizePlaceName(name),
      AIRPORT_CODE_PATTERN.test(name) ? AIRPORT_CODE_BONUS : ALTERNATE_NAME_BONUS,
    ]),
  );
  bonusByName.set(normalizePlaceName(town.name), PRIMARY_NAME_BONUS);
  bonusByName.delete('');
  return Array.from(bonusByName, ([name, bonus]) => createNameRow(town, name, bonus));
}

/**
 * Makes the name of a region or country find its largest towns, unless one of them has that name.
 * `towns` is in descending order of population.
 */
export function createAreaNameRows(towns: Town[]): NameRow[] {
  const areasByKey = new Map<string, { name: string; largestTowns: Town[] }>();
  for (const town of towns.filter(({ isDistrict }) => !isDistrict)) {
    for (const name of new Set([town.regionName, ...getCountryNames(town.countryCode).allNames])) {
      const key = `${town.countryCode}.${name}`;
      const area = areasByKey.get(key) ?? { name: normalizePlaceName(name), largestTowns: [] };
      if (area.largestTowns.length < TOWNS_PER_AREA) area.largestTowns.push(town);
      areasByKey.set(key, area);
    }
  }
  return [...areasByKey.values()].flatMap(({ name, largestTowns }) => {
    const isTownName = largestTowns.some((town) => normalizePlaceName(town.name) === name);
    if (name === '' || isTownName) return [];
    return largestTowns.map((town) => createNameRow(town, name, AREA_NAME_BONUS));
  });
}
