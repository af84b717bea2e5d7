import type { ReactElement } from 'react';
import { useSearchOrigin, type SearchOrigin } from '../../hooks/useSearchOrigin';
import { sizes } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { TEXT_BY_LOCATION_ERROR } from '../search/locationErrors';
import { LocationSettingsButton } from '../search/LocationSettingsButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestLocation } from '../../store/locationSlice';

function describeFallback(origin: SearchOrigin | null): string {
  if (!origin) return 'Showing the whole world.';
  return origin.cityName
    ? `Showing ${origin.cityName}, your home city.`
    : 'Showing your home city.';
}

/** Explains why the map is not centred on the device. A chosen city needs no explanation. */
export function LocationBanner({ onDismiss }: { onDismiss: () => void }): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const origin = useSearchOrigin();
  const { status, isLocating } = useAppSelector((state) => state.location);
  const isFallback = !origin || origin.source === 'home';
  if (!isFallback || (status !== 'denied' && status !== 'failed')) return null;

  const { title, advice } = TEXT_BY_LOCATION_ERROR[status];
  return (
    <Card role="alert" style={styles.banner}>
      <IconTile icon="location-outline" tone="warning" />
      <Column flex={1} gap="md">
        <Column>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {describeFallback(origin)} {advice}
          </AppText>
        </Column>
        <Row gap="sm" wrap>
          {status === 'denied' ? (
            <LocationSettingsButton />
          ) : (
            <LabelButton
              label="Try again"
              variant="tint"
              size="compact"
              isLoading={isLocating}
              onPress={() => dispatch(requestLocation())}
            />
          )}
          <LabelButton label="Not now" variant="text" size="compact" onPress={onDismiss} />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  banner: {
    flexDirection: 'row',
    marginHorizontal: sizes.screenPadding,
    boxShadow: shadows.floating,
  },
}));
