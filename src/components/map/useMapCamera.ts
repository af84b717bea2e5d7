import { useState } from 'react';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import type { MapRegion } from '../../types/map';
import { WORLD_REGION } from '../../utils/geoPoint';
import { createCityRegion } from '../../utils/mapBounds';

function createOriginRegion(origin: SearchOrigin | null): MapRegion {
  return origin ? createCityRegion(origin.point) : WORLD_REGION;
}

/** The camera moves to each new origin, but does not follow the device as its position updates. */
export function useMapCamera(
  origin: SearchOrigin | null,
): [MapRegion, (region: MapRegion) => void] {
  const originKey = origin?.source === 'device' ? 'device' : JSON.stringify(origin);
  const [camera, setCamera] = useState({ originKey, region: createOriginRegion(origin) });
  if (camera.originKey !== originKey) setCamera({ originKey, region: createOriginRegion(origin) });
  return [camera.region, (region) => setCamera({ originKey, region })];
}
