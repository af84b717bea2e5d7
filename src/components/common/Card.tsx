import type { ReactElement } from 'react';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Column, type LayoutProps } from './Layout';

export function Card({ style, ...layoutProps }: LayoutProps): ReactElement {
  const styles = useStyles();
  return <Column gap="md" style={[styles.card, style]} {...layoutProps} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
