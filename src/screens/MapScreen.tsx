import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/common/IconButton';
import { Column, Row } from '../components/common/Layout';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { ScreenStatusBar } from '../components/common/ScreenStatusBar';
import { LocationBanner } from '../components/map/LocationBanner';
import { MapSearchControls } from '../components/map/MapSearchControls';
import { MapStatusPill } from '../components/map/MapStatusPill';
import {
  createClusterMarker,
  createPinMarker,
  createPositionMarker,
} from '../components/map/markerFactories';
import { PinClassCards } from '../components/map/PinClassCards';
import { useMapCamera } from '../components/map/useMapCamera';
import { useAdapters } from '../contexts/EnvironmentContext';
import { useFilterArgs } from '../hooks/useClassFilters';
import { useIsLocationPromptDue, useSearchOrigin } from '../hooks/useSearchOrigin';
import { useGetMapMarkersQuery, type Bounds, type MapMarkers } from '../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { requestLocation } from '../store/locationSlice';
import { citySelected } from '../store/searchSlice';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { FilterArgs } from '../utils/classFilters';
import { convertToBounds, createCityRegion, createEnclosingRegion } from '../utils/mapBounds';
import { formatCount } from '../utils/textFormat';

function describeMarkers({ totalCount, isPartial }: MapMarkers, { format }: FilterArgs): string {
  if (format === 'online') return 'Online classes are in Discover';
  if (totalCount === 0) return 'No classes here. Zoom out or widen filters.';
  const countText = formatCount(totalCount, 'class', 'classes');
  return isPartial ? `The soonest ${countText}. Zoom in for all.` : `${countText} in this area`;
}

export function MapScreen(): ReactElement {
  const { MapView } = useAdapters();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const origin = useSearchOrigin();
  const devicePoint = useAppSelector((state) => state.location.point);
  const isLocationPromptDue = useIsLocationPromptDue();
  const [cameraRegion, moveCamera] = useMapCamera(origin);
  const [visibleRegion, setVisibleRegion] = useState(cameraRegion);
  const [selectedBounds, setSelectedBounds] = useState<Bounds | null>(null);
  const [isBannerDismissed, setIsBannerDismissed] = useState(false);

  const filterArgs = useFilterArgs();
  const query = useGetMapMarkersQuery({ ...filterArgs, ...convertToBounds(visibleRegion) });
  // `data` keeps the previous area's markers on the map while the next ones load.
  const { pins = [], clusters = [] } = query.data ?? {};
  const selectedPin = pins.find(
    ({ bounds }) => bounds.south === selectedBounds?.south && bounds.west === selectedBounds.west,
  );

  useEffect(() => {
    if (isLocationPromptDue) void dispatch(requestLocation());
  }, [isLocationPromptDue, dispatch]);

  function selectPin(bounds: Bounds | null): void {
    Keyboard.dismiss();
    setSelectedBounds(bounds);
  }

  function centerOnDevice(): void {
    setIsBannerDismissed(false);
    dispatch(citySelected(null));
    void dispatch(requestLocation());
    if (devicePoint) moveCamera(createCityRegion(devicePoint));
  }

  return (
    <Screen>
      <ScreenStatusBar content={scheme === 'dark' ? 'light' : 'dark'} />
      <MapView
        region={cameraRegion}
        markers={[
          ...(devicePoint ? [createPositionMarker(devicePoint)] : []),
          ...clusters.map((cluster) =>
            createClusterMarker(cluster, () => moveCamera(createEnclosingRegion(cluster.bounds))),
          ),
          ...pins.map((pin) => createPinMarker(pin, selectedPin, () => selectPin(pin.bounds))),
        ]}
        isInteractive
        onPress={() => selectPin(null)}
        onRegionChange={setVisibleRegion}
      />
      <View style={[styles.topControls, { paddingTop: insets.top + spacing.sm }]}>
        <MapSearchControls />
        {!isBannerDismissed && <LocationBanner onDismiss={() => setIsBannerDismissed(true)} />}
        <OfflineBanner detail="The map can’t load new classes." />
      </View>
      <Column gap="sm" style={styles.bottomControls}>
        <Row gap="sm" style={styles.statusRow}>
          <View style={styles.status}>
            {!selectedPin && (
              <MapStatusPill
                query={query}
                text={query.currentData && describeMarkers(query.currentData, filterArgs)}
              />
            )}
          </View>
          {origin?.source === 'home' ? (
            <IconButton
              icon="home-outline"
              accessibilityLabel="Show my home city"
              variant="floating"
              onPress={() => moveCamera(createCityRegion(origin.point))}
            />
          ) : (
            <IconButton
              icon="locate"
              accessibilityLabel="Show my location"
              variant="floating"
              onPress={centerOnDevice}
            />
          )}
        </Row>
        {selectedPin && (
          <PinClassCards
            key={JSON.stringify(selectedBounds)}
            pin={selectedPin}
            filterArgs={filterArgs}
          />
        )}
      </Column>
    </Screen>
  );
}

// Touches between the controls reach the map.
const styles = StyleSheet.create({
  topControls: { flex: 1, pointerEvents: 'box-none' },
  bottomControls: { paddingBottom: spacing.md, pointerEvents: 'box-none' },
  statusRow: { paddingHorizontal: sizes.screenPadding, pointerEvents: 'box-none' },
  status: { flex: 1, marginLeft: sizes.touchTarget + spacing.sm, pointerEvents: 'box-none' },
});
