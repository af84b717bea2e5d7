import { addHours } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeSearchText } from '../../src/text/normalize-search-text.js';
import { insertClassRow } from '../support/row-factories.js';
import { TEST_START_TIME } from '../support/start-test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

const SEED = 20270608;
const CLASS_COUNT = 300;
const RUN_COUNT = 150;
const EARTH_RADIUS_KM = 6371.0088;
const TEACHER_NAMES = ['Inés Ferrer', '森 愛子', 'Yin Müller'];
const TITLE_WORDS = ['Yin', 'Méditation', 'Flow', 'Rückenyoga', '朝の瞑想', 'Йога', '100%', 'a_b'];
const SEARCH_WORDS = ['yin', 'MEDIT', 'yoga', '瞑', '愛子', 'йог', '%', '_', 'ines', 'o', 'none'];
/** Lisbon, the antimeridian, the equator at the prime meridian, and the North Pole. */
const CENTERS = [
  [38.72, -9.14],
  [-16.8, 180],
  [0, 0],
  [89.2, 30],
];

const offsetArbitrary = fc.integer({ min: -80, max: 80 }).map((value) => value / 100);
const pointArbitrary = fc
  .tuple(fc.constantFrom(...CENTERS), offsetArbitrary, offsetArbitrary)
  .map(([[lat, lng], latOffset, lngOffset]) => ({
    lat: Math.min(90, lat + latOffset),
    lng: ((lng + lngOffset + 540) % 360) - 180,
  }));
/** Few distinct values, so that pages end between classes with the same start time. */
const timeArbitrary = fc
  .integer({ min: -1, max: 12 })
  .map((hours) => addHours(TEST_START_TIME, hours).toISOString());
const formatArbitrary = fc.constantFrom('in_person', 'online', 'retreat');
const levelArbitrary = fc.constantFrom('all_levels', 'beginner', 'advanced');
const currencyArbitrary = fc.constantFrom('EUR', 'JPY');
const priceArbitrary = fc.constantFrom(0, 900, 1800, 2500);

function createTextArbitrary(words, maxLength) {
  return fc.shuffledSubarray(words, { minLength: 1, maxLength }).map((subset) => subset.join(' '));
}

/** Merges a random subset of the parameter groups into one query. */
function createQueryArbitrary(groupArbitraries) {
  return fc
    .tuple(...groupArbitraries.map((group) => fc.oneof(fc.constant({}), fc.constant({}), group)))
    .map((groups) => Object.assign({}, ...groups));
}

function createFiltersArbitrary(classes) {
  const categoryIds = [...new Set(classes.map((item) => item.categoryId))];
  return createQueryArbitrary([
    fc.record({ searchText: createTextArbitrary(SEARCH_WORDS, 2) }),
    fc.record({ categoryIds: fc.subarray(categoryIds, { minLength: 1 }) }),
    fc.record({ format: formatArbitrary }),
    fc.record({ following: fc.boolean() }),
    fc.record({ level: levelArbitrary }),
    fc
      .record({ startsAfter: timeArbitrary, startsBefore: timeArbitrary }, { requiredKeys: [] })
      .filter((range) => !(range.startsAfter > range.startsBefore)),
    fc
      .record(
        {
          currency: currencyArbitrary,
          minPriceMinor: priceArbitrary,
          maxPriceMinor: priceArbitrary,
        },
        { requiredKeys: ['currency'] },
      )
      .filter((range) => !(range.minPriceMinor > range.maxPriceMinor)),
  ]);
}

async function insertRandomClasses() {
  const teachers = await Promise.all(
    TEACHER_NAMES.map((displayName) => createTestTeacher({ displayName })),
  );
  const [viewer, ...followedTeachers] = teachers;
  for (const { id } of followedTeachers) await viewer.api.put(`/teachers/${id}/follow`).expect(204);
  const classArbitrary = fc.record({
    teacherIndex: fc.nat(teachers.length - 1),
    point: pointArbitrary,
    title: createTextArbitrary(TITLE_WORDS, 4),
    categoryName: fc.constantFrom('Hatha', 'Yin', 'Nidra'),
    format: formatArbitrary,
    level: fc.option(levelArbitrary),
    startsAt: timeArbitrary,
    priceMinor: priceArbitrary,
    currency: currencyArbitrary,
    status: fc.constantFrom('published', 'published', 'published', 'published', 'draft'),
  });
  const samples = fc.sample(classArbitrary, { seed: SEED, numRuns: CLASS_COUNT });
  const classes = await Promise.all(
    samples.map(async ({ teacherIndex, point, ...fields }) => ({
      ...fields,
      ...point,
      ...(await insertClassRow(teachers[teacherIndex], { ...fields, ...point })),
      teacherName: TEACHER_NAMES[teacherIndex],
      isFollowed: teachers[teacherIndex] !== viewer,
    })),
  );
  classes.sort((first, second) =>
    first.startsAt + first.id < second.startsAt + second.id ? -1 : 1,
  );
  return { classes, api: viewer.api };
}

/** Uses the spherical law of cosines, where the server uses the haversine formula. */
function getDistanceKm(from, to) {
  const [fromLat, toLat, lngDelta] = [from.lat, to.lat, to.lng - from.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return EARTH_RADIUS_KM * Math.acos(Math.min(1, cosine));
}

function matchesFilters(item, query) {
  const text = normalizeSearchText(`${item.title} ${item.teacherName}`);
  const terms = normalizeSearchText(query.searchText ?? '').split(' ');
  return (
    item.status === 'published' &&
    item.startsAt > TEST_START_TIME.toISOString() &&
    terms.every((term) => text.includes(term)) &&
    (!query.categoryIds || query.categoryIds.includes(item.categoryId)) &&
    (!query.following || item.isFollowed) &&
    (!query.format || item.format === query.format) &&
    (!query.level || item.level === query.level || item.level === 'all_levels') &&
    (!query.startsAfter || item.startsAt >= query.startsAfter) &&
    (!query.startsBefore || item.startsAt < query.startsBefore) &&
    (!query.currency || item.currency === query.currency || item.priceMinor === 0) &&
    item.priceMinor >= (query.minPriceMinor ?? 0) &&
    item.priceMinor <= (query.maxPriceMinor ?? Infinity)
  );
}

function isInsideRadius(item, query) {
  if (!query.radiusKm || query.format === 'online') return true;
  return item.format !== 'online' && getDistanceKm(item, query) <= query.radiusKm;
}

function isInsideBounds({ format, lat, lng }, { south, west, north, east }) {
  const isLngInside = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return format !== 'online' && lat >= south && lat <= north && isLngInside;
}

async function listIdsOfAllPages(api, query) {
  const ids = [];
  let cursor;
  do {
    const { body } = await api.get('/classes').query({ ...query, cursor });
    ids.push(...body.items.map((item) => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

describe('class search', () => {
  it('returns the same classes over all pages as a brute-force filter', async () => {
    const { classes, api } = await insertRandomClasses();
    const property = fc.asyncProperty(
      createFiltersArbitrary(classes),
      pointArbitrary,
      fc.constantFrom(undefined, undefined, 5, 25, 100, 100),
      fc.constantFrom(7, 20, 50),
      async (filters, origin, radiusKm, limit) => {
        const query = { ...filters, ...origin, radiusKm, limit };
        const expectedIds = classes
          .filter((item) => matchesFilters(item, query) && isInsideRadius(item, query))
          .map((item) => item.id);

        expect(await listIdsOfAllPages(api, query)).toEqual(expectedIds);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });

  it('counts the same classes on the map as a brute-force filter', async () => {
    const { classes, api } = await insertRandomClasses();
    const property = fc.asyncProperty(
      createFiltersArbitrary(classes),
      pointArbitrary,
      pointArbitrary,
      async (filters, westPoint, eastPoint) => {
        const query = {
          ...filters,
          south: Math.min(westPoint.lat, eastPoint.lat),
          north: Math.max(westPoint.lat, eastPoint.lat),
          west: westPoint.lng,
          east: eastPoint.lng,
        };
        const expectedClasses = classes.filter(
          (item) => matchesFilters(item, query) && isInsideBounds(item, query),
        );

        const response = await api.get('/map/markers').query(query);

        expect(response.body.totalCount).toBe(expectedClasses.length);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });
});
