import * as Leaflet from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

export const MAP_COLORS = {
  light: { water: '#B7DBE4', land: '#ECEEE7', street: '#FFFFFF', park: '#CFE5C6' },
  dark: { water: '#173F4A', land: '#222E2C', street: '#36443F', park: '#26402F' },
};

const ANTARCTICA_ID = '010';
const MIN_STREET_ZOOM = 11;
const STREET_PATH = 'M0 40h256M0 104h256M0 150h256M0 214h256M30 0v256M92 0v256M170 0v256M222 0v256';
const PARK_PATH = 'M170 150h52v64h-52z';
const AVENUE_PATH = 'M-8 264L264-8';

// TypeScript widens the string literals of an imported JSON file.
const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
const countries = feature(topology, topology.objects.countries).features.filter(
  ({ id }) => id !== ANTARCTICA_ID,
);

/** A ring that crosses the antimeridian would be drawn as a stripe around the world. */
function unwrapRing(ring: number[][]): void {
  if (!ring.some(([lng = 0]) => lng > 170)) return;
  for (const position of ring) {
    const [lng = 0] = position;
    if (lng < 0) position[0] = lng + 360;
  }
}

for (const { geometry } of countries) {
  if (geometry.type === 'MultiPolygon') geometry.coordinates.flat().forEach(unwrapRing);
}

/** Country outlines, covered at city zoom by a decorative street pattern. Nothing is downloaded. */
export function createBaseMapLayer(scheme: keyof typeof MAP_COLORS): Leaflet.Layer {
  const { land, street, park } = MAP_COLORS[scheme];
  const streetTile = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256" style="background:${land}" stroke="${street}">
    <path d="${PARK_PATH}" fill="${park}" stroke="none"/>
    <path d="${STREET_PATH}" stroke-width="2.5"/><path d="${AVENUE_PATH}" stroke-width="7"/></svg>`;
  return Leaflet.layerGroup([
    Leaflet.geoJSON(countries, {
      pane: 'tilePane',
      interactive: false,
      style: { fillColor: land, fillOpacity: 1, color: street, weight: 1 },
    }),
    Leaflet.tileLayer(`data:image/svg+xml,${encodeURIComponent(streetTile)}`, {
      pane: 'overlayPane',
      minZoom: MIN_STREET_ZOOM,
    }),
  ]);
}
