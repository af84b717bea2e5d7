import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { Card } from './Card';

interface CoverCardProps {
  /** Fills the top of the card. */
  cover: ReactNode;
  children: ReactNode;
}

export function CoverCard({ cover, children }: CoverCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.cover}>{cover}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: 124,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
});
