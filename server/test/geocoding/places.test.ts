import { describe, expect, it } from 'vitest';
import { getAsStudent } from '../support/user-factories.js';

async function searchLabels(searchText) {
  const response = await getAsStudent('/places', { searchText });
  return response.body.items.map((place) => place.label);
}

describe('GET /places', () => {
  it('returns the id, name, label, point and time zone of a town', async () => {
    const response = await getAsStudent('/places', { searchText: 'Ubud' });

    expect(response.body.items[0]).toEqual({
      placeId: '1622846',
      name: 'Ubud',
      label: 'Ubud, Bali, Indonesia',
      lat: -8.5098,
      lng: 115.2654,
      timeZone: 'Asia/Makassar',
    });
  });

  it.each([
    ['München', 'Munich, Bavaria, Germany'],
    ['  LISBOA ', 'Lisbon, Portugal'],
    ['Sao Paulo', 'São Paulo, Brazil'],
    ['東京', 'Tokyo, Japan'],
    ['москва', 'Moscow, Russia'],
    ['st louis', 'St. Louis, Missouri, United States'],
    ['Porto', 'Porto, Portugal'],
    ['Lisb', 'Lisbon, Portugal'],
    ['new yo', 'New York City, New York, United States'],
    ['Portland', 'Portland, Oregon, United States'],
    ['Portland, ME', 'Portland, Maine, United States'],
    ['portland maine', 'Portland, Maine, United States'],
    ['Portland, Mai', 'Portland, Maine, United States'],
    ['London, Canada', 'London, Ontario, Canada'],
    ['Córdoba, España', 'Córdoba, Andalusia, Spain'],
    ['Bali', 'Denpasar, Bali, Indonesia'],
    ['Portugal', 'Lisbon, Portugal'],
    ['Kastanienallee 79, 10435 Berlin', 'Berlin, Germany'],
    ['Kastanienallee 79, 10435 Berl', 'Berlin, Germany'],
    ['Rua de São Paulo 12, 1200-109 Lisboa', 'Lisbon, Portugal'],
    ['12 London Road Oxford OX3 7PA', 'Oxford, England, United Kingdom'],
    ['20 Washington Ave, Portland, ME 04101, USA', 'Portland, Maine, United States'],
    ['Via Roma 1, 20121 Milano MI', 'Milan, Lombardy, Italy'],
    ['Av. Paulista 1000, São Paulo - SP', 'São Paulo, Brazil'],
    ['Newcastle NSW 2300', 'Newcastle, New South Wales, Australia'],
    ['神奈川県横浜市中区山下町1-2', 'Yokohama, Kanagawa, Japan'],
    ['Jl. Hanoman 44, Ubud, Bali 80571', 'Ubud, Bali, Indonesia'],
  ])('resolves %j to %s', async (searchText, expectedLabel) => {
    expect((await searchLabels(searchText))[0]).toBe(expectedLabel);
  });

  it('lists each town of an ambiguous name once', async () => {
    const labels = await searchLabels('Portland');

    expect(labels.filter((label) => label.startsWith('Portland'))).toEqual([
      'Portland, Oregon, United States',
      'Portland, Maine, United States',
    ]);
  });

  it('returns at most 8 candidates', async () => {
    expect(await searchLabels('San')).toHaveLength(8);
  });

  it.each(['', '%', '__', '12345', 'Qzxqzx'])('returns no candidate for %j', async (searchText) => {
    expect(await searchLabels(searchText)).toEqual([]);
  });

  it('returns a field error for a searchText of 101 characters', async () => {
    const response = await getAsStudent('/places', { searchText: 'a'.repeat(101) });

    expect(response.body.fieldErrors).toEqual({ searchText: 'too_long' });
  });
});

describe('GET /places/nearest', () => {
  it.each([
    ['Lisbon', { lat: 38.7436, lng: -9.1602 }],
    ['Berlin', { lat: 52.4997, lng: 13.4034 }],
    ['Potsdam', { lat: 52.4, lng: 13.04 }],
  ])('returns %s for a point inside it', async (expectedName, point) => {
    expect((await getAsStudent('/places/nearest', point)).body.place.name).toBe(expectedName);
  });

  it.each([
    { lat: 30, lng: -40 },
    { lat: 90, lng: 180 },
  ])('returns null for %j, far from any town', async (point) => {
    expect((await getAsStudent('/places/nearest', point)).body).toEqual({ place: null });
  });
});

describe('GET /time-zone', () => {
  it('returns the time zone of a point', async () => {
    const response = await getAsStudent('/time-zone', { lat: -8.6478, lng: 115.1385 });

    expect(response.body).toEqual({ timeZone: 'Asia/Makassar' });
  });

  it.each([
    [{ lat: 'too_large' }, { lat: 91, lng: 0 }],
    [{ lat: 'required' }, { lat: '', lng: 0 }],
    [{ lng: 'required' }, { lat: 0 }],
    [{ lng: 'invalid' }, { lat: 0, lng: 'east' }],
  ])('returns the field error %j', async (expectedFieldErrors, query) => {
    expect((await getAsStudent('/time-zone', query)).body.fieldErrors).toEqual(expectedFieldErrors);
  });
});
