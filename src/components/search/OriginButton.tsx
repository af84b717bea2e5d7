import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useGetNearestPlaceQuery } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Names the search origin in Discover's header. */
export function OriginButton({ onPress }: { onPress: () => void }): ReactElement {
  const origin = useSearchOrigin();
  const { data } = useGetNearestPlaceQuery(origin?.source === 'device' ? origin.point : skipToken);
  const label = origin
    ? `Near ${origin.cityName ?? data?.place?.name ?? 'you'}`
    : 'Choose a location';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Changes where to search"
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="location" size={14} color="onHeader" />
      <AppText
        variant="footnoteStrong"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={13} color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin lays a full-size touch target out as one line of text.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -13,
    zIndex: 1,
  },
});
