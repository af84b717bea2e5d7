import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';

/** Fills a map's area in a build that cannot show one. */
export function MapUnavailable(): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      gap="xs"
      align="center"
      justify="center"
      style={[
        StyleSheet.absoluteFill,
        { padding: spacing.lg, backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon name="map-outline" size={28} />
      <AppText variant="bodyStrong" align="center">
        The map isn’t available
      </AppText>
      <AppText variant="footnote" color="textSecondary" align="center">
        This version of Tadasa was built without a Google Maps key.
      </AppText>
    </Column>
  );
}
