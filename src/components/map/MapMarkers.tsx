import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapPin } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { formatPrice } from '../../utils/money';
import { formatNumber } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { HaloDisc } from './HaloDisc';

const THOUSAND = 1000;

export function PriceMarker({
  pin,
  isSelected,
}: {
  pin: MapPin;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      {isSelected && <View style={styles.pointer} />}
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant={isSelected ? 'heading' : 'label'}
          color={isSelected ? 'onBrand' : 'textPrimary'}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.bold}
        >
          {formatPrice(pin.priceMinor, pin.currency)}
        </AppText>
      </View>
      {pin.classCount > 1 && <CountBadge count={pin.classCount} style={styles.badge} />}
    </View>
  );
}

export function ClusterMarker({ classCount }: { classCount: number }): ReactElement {
  const styles = useStyles();
  const isAbbreviated = classCount >= THOUSAND;
  return (
    <HaloDisc size={42} color="forestForeground">
      <AppText
        variant={isAbbreviated ? 'badge' : 'label'}
        color="surface"
        allowFontScaling={false}
        style={styles.bold}
      >
        {isAbbreviated
          ? `${formatNumber(Math.floor(classCount / THOUSAND))}k`
          : formatNumber(classCount)}
      </AppText>
    </HaloDisc>
  );
}

const useStyles = createStyleHook(({ colors, shadows, scheme }) => ({
  // Android draws a marker into a bitmap of its own size, so the padding holds the shadow and badge.
  target: { alignItems: 'center', padding: spacing.sm },
  pill: {
    paddingVertical: 5,
    paddingHorizontal: 11,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.borderControl : colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.marker,
  },
  selectedPill: {
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  pointer: {
    position: 'absolute',
    bottom: spacing.xs,
    width: 12,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.brand,
    transform: [{ rotate: '45deg' }],
  },
  bold: { fontWeight: '700' },
  badge: { position: 'absolute', top: 0, right: 0 },
}));
