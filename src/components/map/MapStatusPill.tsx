import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import type { QueryStatus } from '../common/QueryPlaceholder';
import { TextLink } from '../common/TextLink';

interface MapStatusPillProps {
  query: QueryStatus;
  /** Undefined until the query has data. */
  text: string | undefined;
}

/** The loading, error and result states of a query, in one line over the map. */
export function MapStatusPill({ query, text }: MapStatusPillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasFailed = query.error !== undefined && !query.isFetching;
  return (
    <Row gap="sm" aria-live="polite" style={styles.pill}>
      {text === undefined && !hasFailed && <ActivityIndicator color={colors.brand} />}
      <AppText variant="footnoteStrong">
        {hasFailed ? 'We couldn’t load classes' : (text ?? 'Finding classes…')}
      </AppText>
      {hasFailed && <TextLink label="Retry" onPress={query.refetch} />}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: sizes.controlPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
