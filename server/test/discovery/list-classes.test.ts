import { beforeEach, describe, expect, it } from 'vitest';
import { insertClassRow } from '../support/row-factories.js';
import { TEST_START_TIME } from '../support/start-test-server.js';
import { server } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

const LISBON = { lat: 38.7223, lng: -9.1393 };

let teacher;

beforeEach(async () => {
  teacher = await createTestTeacher();
});

async function listTitles(query = {}) {
  const response = await teacher.api.get('/classes').query(query).expect(200);
  return response.body.items.map((item) => item.title);
}

describe('GET /classes', () => {
  it('sorts classes by start time', async () => {
    await insertClassRow(teacher, { title: 'Second', startsAt: '2027-06-11T07:00:00Z' });
    await insertClassRow(teacher, { title: 'First', startsAt: '2027-06-10T07:00:00Z' });

    expect(await listTitles()).toEqual(['First', 'Second']);
  });

  it.each([
    { status: 'draft' },
    { status: 'cancelled' },
    { status: 'completed' },
    { startsAt: TEST_START_TIME.toISOString() },
  ])('omits a class with %j', async (fields) => {
    await insertClassRow(teacher, fields);

    expect(await listTitles({ startsAfter: '2027-01-01T00:00:00Z' })).toEqual([]);
  });

  it('omits the meeting link', async () => {
    await insertClassRow(teacher, { format: 'online' });

    expect((await teacher.api.get('/classes')).body.items[0]).not.toHaveProperty('meetingUrl');
  });

  it('includes startsAfter and excludes startsBefore', async () => {
    const query = { startsAfter: '2027-06-10T00:00:00Z', startsBefore: '2027-06-11T00:00:00Z' };
    await insertClassRow(teacher, { title: 'At start', startsAt: query.startsAfter });
    await insertClassRow(teacher, { title: 'At end', startsAt: query.startsBefore });

    expect(await listTitles(query)).toEqual(['At start']);
  });

  it('accepts comma-separated categoryIds', async () => {
    const yinClass = await insertClassRow(teacher, { categoryName: 'Yin' });
    const nidraClass = await insertClassRow(teacher, { categoryName: 'Nidra' });
    await insertClassRow(teacher, { categoryName: 'Hatha' });

    const categoryIds = `${yinClass.categoryId},${nidraClass.categoryId}`;

    expect(await listTitles({ categoryIds })).toHaveLength(2);
  });

  it.each([
    [0, ['Euro', 'Free']],
    [1, ['Euro']],
  ])('with minPriceMinor %i in EUR lists %j', async (minPriceMinor, expectedTitles) => {
    await insertClassRow(teacher, { title: 'Free', priceMinor: 0, currency: 'JPY' });
    await insertClassRow(teacher, { title: 'Euro', priceMinor: 1800, currency: 'EUR' });
    await insertClassRow(teacher, { title: 'Yen', priceMinor: 1800, currency: 'JPY' });

    const titles = await listTitles({ currency: 'eur', minPriceMinor, maxPriceMinor: 1800 });

    expect(titles.sort()).toEqual(expectedTitles);
  });

  it.each([
    [{ format: 'invalid' }, { format: 'hybrid' }],
    [{ 'categoryIds.0': 'invalid' }, { categoryIds: 'yin' }],
    [{ searchText: 'too_long' }, { searchText: 'a'.repeat(101) }],
    [{ searchText: 'invalid' }, { searchText: 'a\0' }],
    [{ startsAfter: 'invalid' }, { startsAfter: 'tomorrow' }],
    [
      { startsBefore: 'too_small' },
      { startsAfter: '2027-06-11T00:00:00Z', startsBefore: '2027-06-10T00:00:00Z' },
    ],
    [{ currency: 'required' }, { maxPriceMinor: 100 }],
    [{ currency: 'invalid' }, { currency: 'EURO' }],
    [{ minPriceMinor: 'invalid' }, { currency: 'EUR', minPriceMinor: 1.5 }],
    [{ maxPriceMinor: 'too_small' }, { currency: 'EUR', minPriceMinor: 2, maxPriceMinor: 1 }],
    [{ lng: 'required' }, { lat: 0, radiusKm: 5 }],
    [{ radiusKm: 'too_small' }, { ...LISBON, radiusKm: 0 }],
    [{ radiusKm: 'too_large' }, { ...LISBON, radiusKm: 501 }],
    [{ cursor: 'invalid' }, { cursor: 'abc' }],
    [{ limit: 'too_large' }, { limit: 51 }],
  ])('returns the field error %j', async (expectedFieldErrors, query) => {
    const response = await teacher.api.get('/classes').query(query).expect(400);

    expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
  });
});

describe('GET /classes with a radius', () => {
  it.each([
    ['the antimeridian', { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }],
    ['longitude 180', { lat: -16.8, lng: 180 }, { lat: -16.8, lng: -180 }],
    ['the North Pole', { lat: 89.99, lng: 10 }, { lat: 89.99, lng: -170 }],
    ['the equator', { lat: -0.01, lng: -0.01 }, { lat: 0, lng: 0 }],
  ])('finds a class across %s', async (_name, classPoint, origin) => {
    await insertClassRow(teacher, classPoint);

    expect(await listTitles({ ...origin, radiusKm: 5 })).toHaveLength(1);
  });

  it.each([
    [274, 0],
    [275, 1],
  ])('within %i km of Lisbon finds %i classes in Porto', async (radiusKm, expectedCount) => {
    await insertClassRow(teacher, { lat: 41.1579, lng: -8.6291 });

    expect(await listTitles({ ...LISBON, radiusKm })).toHaveLength(expectedCount);
  });

  it('omits online classes', async () => {
    await insertClassRow(teacher, { format: 'online' });

    expect(await listTitles({ ...LISBON, radiusKm: 5 })).toEqual([]);
  });

  it('ignores the radius when the format is online', async () => {
    await insertClassRow(teacher, { format: 'online' });

    expect(await listTitles({ ...LISBON, radiusKm: 5, format: 'online' })).toHaveLength(1);
  });
});

describe('GET /classes after a class changes', () => {
  it('lists a draft once it is published', async () => {
    await insertClassRow(teacher, { status: 'draft' });

    await server.pool.query("UPDATE classes SET status = 'published'");

    expect(await listTitles()).toHaveLength(1);
  });

  it('omits a class once it is cancelled', async () => {
    await insertClassRow(teacher);

    await server.pool.query("UPDATE classes SET status = 'cancelled'");

    expect(await listTitles()).toEqual([]);
  });

  it.each([
    ["normalized_title = 'moonlight'", { searchText: 'Moonlight' }],
    ["format = 'retreat'", { format: 'retreat' }],
    ["starts_at = '2027-08-01T07:00Z'", { startsAfter: '2027-08-01T00:00:00Z' }],
    ['price_minor = 900', { currency: 'EUR', minPriceMinor: 900 }],
    ['lat = 41', { lat: 41, lng: LISBON.lng, radiusKm: 5 }],
  ])('finds it by the new value after SET %s', async (assignment, query) => {
    await insertClassRow(teacher);

    await server.pool.query(`UPDATE classes SET ${assignment}`);

    expect(await listTitles(query)).toHaveLength(1);
  });

  it('returns the current enrolledCount', async () => {
    await insertClassRow(teacher);

    await server.pool.query('UPDATE classes SET enrolled_count = 3');

    expect((await teacher.api.get('/classes')).body.items[0].enrolledCount).toBe(3);
  });
});
