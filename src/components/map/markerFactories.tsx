import type { MapCluster, MapPin } from '../../services/api/generatedApi';
import type { GeoPoint, MapMarker } from '../../types/map';
import { formatPrice } from '../../utils/money';
import { formatCount } from '../../utils/textFormat';
import { HaloDisc } from './HaloDisc';
import { ClusterMarker, PriceMarker } from './MapMarkers';

const Z_INDEXES = { position: 0, classes: 1, selection: 2 };

/** Android draws a marker once, so its id changes whenever its appearance does. */
function createMarker(
  { lat, lng }: GeoPoint,
  fields: Omit<MapMarker, 'id' | keyof GeoPoint>,
): MapMarker {
  return { id: [lat, lng, fields.accessibilityLabel, fields.zIndex].join(), lat, lng, ...fields };
}

export function createPositionMarker(point: GeoPoint): MapMarker {
  return createMarker(point, {
    accessibilityLabel: 'Your location',
    element: <HaloDisc size={20} color="userPosition" />,
    zIndex: Z_INDEXES.position,
  });
}

export function createClusterMarker(cluster: MapCluster, onPress: () => void): MapMarker {
  return createMarker(cluster, {
    accessibilityLabel: `Zoom in to ${formatCount(cluster.classCount, 'class', 'classes')}`,
    element: <ClusterMarker classCount={cluster.classCount} />,
    zIndex: Z_INDEXES.classes,
    onPress,
  });
}

export function createPinMarker(
  pin: MapPin,
  selectedPin: MapPin | undefined,
  onPress: () => void,
): MapMarker {
  const isSelected = pin === selectedPin;
  return createMarker(pin, {
    accessibilityLabel: `${formatPrice(pin.priceMinor, pin.currency)}, ${formatCount(pin.classCount, 'class', 'classes')}`,
    element: <PriceMarker pin={pin} isSelected={isSelected} />,
    zIndex: isSelected ? Z_INDEXES.selection : Z_INDEXES.classes,
    onPress,
  });
}
