import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useAdapters } from '../../contexts/EnvironmentContext';
import { useLazyGetTimeZoneQuery, type Place, type Venue } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import type { GeoPoint } from '../../types/map';
import { createGeoPoint, createStreetRegion, WORLD_REGION } from '../../utils/geoPoint';
import { ErrorText } from '../common/ErrorText';
import { IconLabel } from '../common/IconLabel';
import { Column } from '../common/Layout';
import { showErrorToast } from '../common/Toast';
import { FormTextField } from '../form/FormTextField';
import { PlaceSuggestions } from '../form/PlaceSuggestions';
import { VenuePin } from '../map/VenuePin';
import type { ClassFormValues } from './classFormSchema';
import { RecentVenues } from './RecentVenues';
import { useClassField } from './useClassField';

/** A pin that is moved further than this no longer belongs to the matched town. */
const MAX_TOWN_RADIUS_DEGREES = 0.3;

export function VenueFields(): ReactElement {
  const { MapView } = useAdapters();
  const { homeLat, homeLng } = useCurrentUser();
  const { control, getValues, setValue } = useFormContext<ClassFormValues>();
  const address = useClassField('address');
  const point = useClassField('point');
  const [fetchTimeZone] = useLazyGetTimeZoneQuery();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [region, setRegion] = useState(() => {
    const center = point.value ?? createGeoPoint(homeLat, homeLng);
    return center ? createStreetRegion(center) : WORLD_REGION;
  });

  function applyDefaultTimeZone(timeZone: string): void {
    if (!getValues('isTimeZoneSelected')) setValue('timeZone', timeZone);
  }

  function changeAddress(text: string): void {
    address.onChange(text);
    setIsSuggesting(true);
  }

  function selectVenue({ address: text, placeId, lat, lng, timeZone }: Venue): void {
    address.onChange(text);
    setValue('placeId', placeId);
    point.onChange({ lat, lng });
    applyDefaultTimeZone(timeZone);
    setRegion(createStreetRegion({ lat, lng }));
    setIsSuggesting(false);
  }

  function selectTown(place: Place): void {
    // Completes a partly typed town. A street address stays as typed.
    const isPartlyTyped = place.label.toLowerCase().startsWith(address.value.trim().toLowerCase());
    selectVenue({ ...place, address: isPartlyTyped ? place.label : address.value });
  }

  async function movePin(position: GeoPoint): Promise<void> {
    point.onChange(position);
    const offsetDegrees = Math.hypot(position.lat - region.lat, position.lng - region.lng);
    if (offsetDegrees > MAX_TOWN_RADIUS_DEGREES) setValue('placeId', null);
    const { data, error } = await fetchTimeZone(position);
    // The pin can have moved again during the request.
    if (!shallowEqual(getValues('point'), position)) return;
    if (error) showErrorToast('Check the time zone for this pin', error);
    else if (data) applyDefaultTimeZone(data.timeZone);
  }

  const pin = point.value && {
    ...point.value,
    id: 'venue',
    accessibilityLabel: 'Meeting point',
    element: <VenuePin />,
    onDragEnd: (position: GeoPoint) => void movePin(position),
  };

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="address"
        label="Address"
        icon="location-outline"
        placeholder="Studio, street, town"
        autoCorrect={false}
        textContentType="fullStreetAddress"
        onChangeText={changeAddress}
      />
      {address.value === '' && <RecentVenues onSelect={selectVenue} />}
      {isSuggesting && (
        <PlaceSuggestions
          text={address.value}
          noMatchHint="Add the town, or set the pin on the map."
          onSelect={selectTown}
        />
      )}
      <View style={styles.map}>
        <MapView region={region} markers={pin ? [pin] : []} isInteractive onPress={movePin} />
      </View>
      <ErrorText message={point.error} />
      {!point.error && (
        <IconLabel
          icon="move"
          label={
            pin
              ? 'Drag the pin to the exact meeting point.'
              : 'Type the address, or tap the map to set the pin.'
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radii.control, overflow: 'hidden' },
});
