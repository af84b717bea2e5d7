import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Sits under a header. `detail` says what being offline means on this screen. */
export function OfflineBanner({ detail }: { detail?: string }): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="onInverse" />
      <AppText variant="footnoteStrong" color="onInverse">
        You’re offline. {detail}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    minHeight: 40,
    marginTop: spacing.md,
    marginHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
    paddingHorizontal: sizes.controlPadding,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
}));
