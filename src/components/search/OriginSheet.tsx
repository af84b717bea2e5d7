import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useClassFilters } from '../../hooks/useClassFilters';
import type { Place } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestLocation } from '../../store/locationSlice';
import { citySelected } from '../../store/searchSlice';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { showToast } from '../common/Toast';
import { PlaceSuggestions } from '../form/PlaceSuggestions';
import { TextField } from '../form/TextField';
import { TEXT_BY_LOCATION_ERROR } from './locationErrors';
import { LocationSettingsButton } from './LocationSettingsButton';

const DEFAULT_RADIUS_KM = 25;

function OriginOptions({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.location.status);
  const [{ radiusKm }, changeFilters] = useClassFilters();
  const [cityText, setCityText] = useState('');

  function selectOrigin(city: Place | null): void {
    dispatch(citySelected(city));
    // Without a radius, a new origin would leave the results unchanged.
    changeFilters({ radiusKm: radiusKm ?? DEFAULT_RADIUS_KM });
    onClose();
  }

  async function selectDevice(): Promise<void> {
    selectOrigin(null);
    const result = await dispatch(requestLocation()).unwrap();
    if (result.status === 'located') return;
    const { title, advice } = TEXT_BY_LOCATION_ERROR[result.status];
    showToast('danger', title, advice);
  }

  return (
    <>
      <TextField
        label="Search for a city"
        icon="search"
        value={cityText}
        onChangeText={setCityText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <PlaceSuggestions
        text={cityText}
        noMatchHint="Try a larger town nearby."
        onSelect={selectOrigin}
      />
      <View>
        <ListRow
          icon="navigate-outline"
          title="Near me"
          description={
            status === 'denied' ? TEXT_BY_LOCATION_ERROR.denied.title : 'Use this phone’s location'
          }
          onPress={selectDevice}
        />
        {status === 'denied' && <LocationSettingsButton />}
      </View>
    </>
  );
}

export function OriginSheet({ isVisible, onClose }: SheetProps): ReactElement {
  return (
    <BottomSheet title="Where to?" isVisible={isVisible} onClose={onClose}>
      <OriginOptions onClose={onClose} />
    </BottomSheet>
  );
}
