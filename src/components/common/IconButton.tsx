import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { CountBadge } from './CountBadge';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const PALETTE_BY_VARIANT = {
  header: { background: 'headerButton', foreground: 'onHeader' },
  floating: { background: 'surface', foreground: 'textPrimary' },
  filled: { background: 'brand', foreground: 'onBrand' },
  tint: { background: 'brandTint', foreground: 'brandForeground' },
  muted: { background: 'surfaceMuted', foreground: 'textSecondary' },
  plain: { background: 'transparent', foreground: 'brandForeground' },
  subtle: { background: 'transparent', foreground: 'textSecondary' },
  danger: { background: 'transparent', foreground: 'dangerForeground' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  variant: keyof typeof PALETTE_BY_VARIANT;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  variant,
  onPress,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { background, foreground } = PALETTE_BY_VARIANT[variant];
  return (
    <Touchable aria-label={accessibilityLabel} disabled={isDisabled} onPress={() => onPress()}>
      <Disc
        size={sizes.touchTarget}
        color={background}
        style={variant === 'floating' && styles.floating}
      >
        <Icon name={icon} size={22} color={isDisabled ? 'borderControl' : foreground} />
      </Disc>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  floating: { boxShadow: shadows.floating },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
