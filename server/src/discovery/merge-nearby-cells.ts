import type { MapCluster } from './map-schemas.js';

function combineCells<Cell extends MapCluster>(first: Cell, second: Cell): Cell {
  const classCount = first.classCount + second.classCount;
  const secondShare = second.classCount / classCount;
  return {
    ...first,
    classCount,
    lat: first.lat + (second.lat - first.lat) * secondShare,
    lng: first.lng + (second.lng - first.lng) * secondShare,
    bounds: {
      south: Math.min(first.bounds.south, second.bounds.south),
      west: Math.min(first.bounds.west, second.bounds.west),
      north: Math.max(first.bounds.north, second.bounds.north),
      east: Math.max(first.bounds.east, second.bounds.east),
    },
  };
}

/** Merges cells whose markers would overlap across a cell's edge. The earlier cell's price stays. */
export function mergeNearbyCells<Cell extends MapCluster>(
  cells: Cell[],
  minLngDistance: number,
): Cell[] {
  const mergedCells: Cell[] = [];
  for (const cell of cells) {
    // The Mercator projection stretches latitudes away from the equator.
    const minLatDistance = minLngDistance * Math.cos((cell.lat * Math.PI) / 180);
    const neighborIndex = mergedCells.findIndex(
      ({ lat, lng }) =>
        Math.abs(lat - cell.lat) < minLatDistance && Math.abs(lng - cell.lng) < minLngDistance,
    );
    const neighbor = mergedCells[neighborIndex];
    if (neighbor) mergedCells[neighborIndex] = combineCells(neighbor, cell);
    else mergedCells.push(cell);
  }
  return mergedCells;
}
