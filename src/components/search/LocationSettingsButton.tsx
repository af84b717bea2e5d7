import type { ReactElement } from 'react';
import { useAdapters } from '../../contexts/EnvironmentContext';
import { LabelButton } from '../common/LabelButton';

export function LocationSettingsButton(): ReactElement {
  const { locationProvider } = useAdapters();
  return (
    <LabelButton
      label="Open Settings"
      variant="tint"
      size="compact"
      onPress={locationProvider.openSettings}
    />
  );
}
