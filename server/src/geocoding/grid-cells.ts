import type { Coordinates } from './place-schemas.js';

// These values equal those of the SQL functions get_distance_km and get_grid_cell_id.
const EARTH_RADIUS_KM = 6371.0088;
const CELLS_PER_DEGREE = 2;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

const DEGREES_PER_RADIAN = 180 / Math.PI;

function listCellIndexes(minDegrees: number, maxDegrees: number): number[] {
  const firstIndex = Math.floor(minDegrees * CELLS_PER_DEGREE);
  const lastIndex = Math.floor(maxDegrees * CELLS_PER_DEGREE);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the `get_grid_cell_id` values of the cells that cover a circle. */
export function listGridCellIds({ lat, lng }: Coordinates, radiusKm: number): number[] {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const latRadius = radiusRadians * DEGREES_PER_RADIAN;
  const containsPole = Math.abs(lat) + latRadius >= 90;
  const lngRadius = containsPole
    ? 180
    : Math.asin(Math.sin(radiusRadians) / Math.cos(lat / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;

  const rowIndexes = listCellIndexes(lat + 90 - latRadius, lat + 90 + latRadius);
  // Columns wrap around at the antimeridian.
  const columnIndexes = new Set(
    listCellIndexes(lng + 180 - lngRadius, lng + 180 + lngRadius).map(
      (columnIndex) => (columnIndex + COLUMN_COUNT) % COLUMN_COUNT,
    ),
  );
  return rowIndexes.flatMap((rowIndex) =>
    Array.from(columnIndexes, (columnIndex) => rowIndex * COLUMN_COUNT + columnIndex),
  );
}
