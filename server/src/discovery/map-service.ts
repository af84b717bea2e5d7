import type { Pool } from 'pg';
import { runInTransaction, type Database } from '../database/queries.js';
import { createClassSearch } from './class-search-service.js';
import {
  listCellsOfAllMatches,
  listCellsOfSoonestMatches,
  listStoredClusters,
  replaceStoredClusters,
  sumClassCounts,
} from './map-repository.js';
import type { Bounds, MapMarkers, MapPin, MapQuery } from './map-schemas.js';
import { mergeNearbyCells } from './merge-nearby-cells.js';
import { listAttributeConditions, type ClassSearch } from './search-conditions.js';

const MAX_COLUMN_COUNT = 7;
const MAX_ROW_COUNT = 16;
/** Classes within this span (about 30 m) share a venue: no map zooms far enough to separate them. */
const VENUE_SPAN_DEGREES = 0.0003;

const WORLD_ZOOM_LEVEL = 2;
/** A view up to 0.6° wide. */
const CITY_ZOOM_LEVEL = 12;
/** A view up to 0.04° wide. */
const STREET_ZOOM_LEVEL = 16;

/** A view with fewer classes is grouped on each request, so it is never stale. */
const MIN_CLASS_COUNT_FOR_STORED_CLUSTERS = 500;
const MAX_CLASS_COUNT_BEYOND_CITY = 500;

/** About the width of one marker on a phone that shows `bounds`. */
function getMarkerDegrees({ south, west, north, east }: Bounds): number {
  const lngSpan = west > east ? east - west + 360 : east - west;
  return Math.max(
    lngSpan / MAX_COLUMN_COUNT,
    (north - south) / MAX_ROW_COUNT,
    VENUE_SPAN_DEGREES / 2,
  );
}

function isUnfiltered(search: ClassSearch): boolean {
  const hasDateRange = search.startsAfter !== undefined || search.startsBefore !== undefined;
  return !hasDateRange && listAttributeConditions(search).length === 0;
}

function isVenue({ bounds }: MapPin): boolean {
  return Math.max(bounds.north - bounds.south, bounds.east - bounds.west) <= VENUE_SPAN_DEGREES;
}

function convertCellsToMarkers(cells: MapPin[]): Omit<MapMarkers, 'isPartial'> {
  return {
    pins: cells.filter(isVenue),
    clusters: cells
      .filter((cell) => !isVenue(cell))
      .map(({ lat, lng, classCount, bounds }) => ({ lat, lng, classCount, bounds })),
    totalCount: sumClassCounts(cells),
  };
}

export async function getMapMarkers(
  database: Database,
  viewerId: string,
  query: MapQuery,
): Promise<MapMarkers> {
  if (query.format === 'online') return { pins: [], clusters: [], totalCount: 0, isPartial: false };

  const filters = await createClassSearch(database, { ...query, viewerId });
  const search = { ...filters, bounds: query };
  const markerDegrees = getMarkerDegrees(query);
  const zoomLevel = Math.floor(Math.log2(360 / markerDegrees));

  if (zoomLevel < STREET_ZOOM_LEVEL && isUnfiltered(filters)) {
    const clusters = await listStoredClusters(database, query, zoomLevel);
    const totalCount = sumClassCounts(clusters);
    if (totalCount >= MIN_CLASS_COUNT_FOR_STORED_CLUSTERS) {
      return {
        pins: [],
        clusters: mergeNearbyCells(clusters, markerDegrees),
        totalCount,
        isPartial: false,
      };
    }
  }

  const isBeyondCity = zoomLevel < CITY_ZOOM_LEVEL;
  const cells = isBeyondCity
    ? await listCellsOfSoonestMatches(database, search, zoomLevel, MAX_CLASS_COUNT_BEYOND_CITY)
    : await listCellsOfAllMatches(database, search, zoomLevel);
  const markers = convertCellsToMarkers(mergeNearbyCells(cells, markerDegrees));
  return {
    ...markers,
    isPartial: isBeyondCity && markers.totalCount === MAX_CLASS_COUNT_BEYOND_CITY,
  };
}

export async function refreshMapClusters(pool: Pool): Promise<void> {
  for (let zoomLevel = WORLD_ZOOM_LEVEL; zoomLevel < STREET_ZOOM_LEVEL; zoomLevel++) {
    await runInTransaction(pool, (transaction) =>
      replaceStoredClusters(transaction, zoomLevel, new Date()),
    );
  }
}
