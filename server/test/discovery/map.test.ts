import { beforeEach, describe, expect, it } from 'vitest';
import { refreshMapClusters } from '../../src/discovery/map-service.js';
import { repeatConcurrently } from '../support/concurrency.js';
import { insertClassRow } from '../support/row-factories.js';
import { server } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

const VENUE = { lat: 38.7223, lng: -9.1393 };
const NEARBY_VENUE = { lat: 38.725, lng: -9.135 };
const TOKYO = { lat: 35.68, lng: 139.69 };
const STREET_VIEW = { south: 38.715, west: -9.143, north: 38.73, east: -9.133 };
const CITY_VIEW = { south: 38.55, west: -9.25, north: 38.9, east: -9.03 };
const WORLD_VIEW = { south: -90, west: -180, north: 90, east: 180 };

let teacher;

beforeEach(async () => {
  teacher = await createTestTeacher();
});

async function getMarkers(query) {
  return (await teacher.api.get('/map/markers').query(query).expect(200)).body;
}

describe('GET /map/markers', () => {
  it('returns a price pin for the class inside the viewport', async () => {
    await insertClassRow(teacher, { ...VENUE, priceMinor: 1600 });
    await insertClassRow(teacher, TOKYO);

    expect(await getMarkers(STREET_VIEW)).toMatchObject({
      pins: [{ ...VENUE, classCount: 1, priceMinor: 1600, currency: 'EUR' }],
      clusters: [],
      totalCount: 1,
      isPartial: false,
    });
  });

  it.each([{ format: 'online' }, { status: 'draft' }, { startsAt: '2027-06-08T08:00:00Z' }])(
    'omits a class with %j',
    async (fields) => {
      await insertClassRow(teacher, fields);

      expect((await getMarkers(WORLD_VIEW)).totalCount).toBe(0);
    },
  );

  it("gives the classes of one point one pin, with the soonest one's price", async () => {
    await insertClassRow(teacher, { priceMinor: 900, startsAt: '2027-06-11T07:00:00Z' });
    await insertClassRow(teacher, { priceMinor: 1600, startsAt: '2027-06-10T07:00:00Z' });

    expect((await getMarkers(STREET_VIEW)).pins).toMatchObject([
      { classCount: 2, priceMinor: 1600 },
    ]);
  });

  it('gives points 2 m apart one pin', async () => {
    await insertClassRow(teacher, VENUE);
    await insertClassRow(teacher, { ...VENUE, lat: VENUE.lat + 0.00002 });

    expect((await getMarkers(STREET_VIEW)).pins).toMatchObject([{ classCount: 2 }]);
  });

  it('gives points 2 m apart on either side of a cell edge one pin', async () => {
    for (const lng of [-0.00001, 0.00001]) await insertClassRow(teacher, { lat: 51.478, lng });

    const { pins } = await getMarkers({ south: 51.47, west: -0.005, north: 51.485, east: 0.005 });

    expect(pins).toMatchObject([{ classCount: 2, bounds: { west: -0.00001, east: 0.00001 } }]);
  });

  it('clusters nearby venues in the world view', async () => {
    await insertClassRow(teacher, VENUE);
    await insertClassRow(teacher, NEARBY_VENUE);

    expect(await getMarkers(WORLD_VIEW)).toMatchObject({ pins: [], clusters: [{ classCount: 2 }] });
  });

  it("separates the venues of a cluster in a view of the cluster's bounds", async () => {
    await insertClassRow(teacher, VENUE);
    await insertClassRow(teacher, NEARBY_VENUE);
    const { clusters } = await getMarkers(WORLD_VIEW);

    expect((await getMarkers(clusters[0].bounds)).pins).toHaveLength(2);
  });

  it('covers both sides of the antimeridian when west is greater than east', async () => {
    for (const lng of [179.9, -179.9, 0]) await insertClassRow(teacher, { lat: -16.8, lng });

    const { pins } = await getMarkers({ south: -18, west: 179, north: -16, east: -179 });

    expect(pins.map((pin) => pin.lng).sort()).toEqual([-179.9, 179.9]);
  });

  it.each([
    [{ north: 'too_small' }, { ...WORLD_VIEW, south: 10, north: 9 }],
    [{ east: 'too_large' }, { ...WORLD_VIEW, east: 181 }],
    [{ west: 'required' }, { ...WORLD_VIEW, west: undefined }],
    [{ currency: 'required' }, { ...WORLD_VIEW, minPriceMinor: 1 }],
  ])('returns the field error %j', async (expectedFieldErrors, query) => {
    const response = await teacher.api.get('/map/markers').query(query).expect(400);

    expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
  });
});

describe('GET /map/markers with 510 classes in stored clusters and one published since', () => {
  beforeEach(async () => {
    await repeatConcurrently(510, () => insertClassRow(teacher, VENUE));
    await refreshMapClusters(server.pool);
    await insertClassRow(teacher, { ...NEARBY_VENUE, startsAt: '2027-07-01T07:00:00Z' });
  });

  it('returns the stored count for the world view', async () => {
    expect(await getMarkers(WORLD_VIEW)).toMatchObject({ totalCount: 510, isPartial: false });
  });

  it('counts each class once after two concurrent refreshes', async () => {
    await Promise.all([refreshMapClusters(server.pool), refreshMapClusters(server.pool)]);

    expect((await getMarkers(WORLD_VIEW)).totalCount).toBe(511);
  });

  it('includes the new class in the street view', async () => {
    expect((await getMarkers(STREET_VIEW)).totalCount).toBe(511);
  });

  it('covers every match in a filtered city view', async () => {
    const markers = await getMarkers({ ...CITY_VIEW, format: 'in_person' });

    expect(markers).toMatchObject({ totalCount: 511, isPartial: false });
  });

  it('covers the 500 soonest matches in a filtered world view', async () => {
    const markers = await getMarkers({ ...WORLD_VIEW, format: 'in_person' });

    expect(markers).toMatchObject({ pins: [{ classCount: 500 }], isPartial: true });
  });
});

describe('GET /map/classes', () => {
  it("lists the classes inside a pin's bounds", async () => {
    await insertClassRow(teacher, { ...VENUE, title: 'At the pin', priceMinor: 100 });
    await insertClassRow(teacher, NEARBY_VENUE);
    const { pins } = await getMarkers(STREET_VIEW);

    const { bounds } = pins.find((pin) => pin.priceMinor === 100);
    const response = await teacher.api.get('/map/classes').query(bounds);

    expect(response.body.items).toMatchObject([{ title: 'At the pin' }]);
  });
});
