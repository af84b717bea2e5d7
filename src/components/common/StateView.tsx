import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { CoverArt, type CoverArtName } from './CoverArt';
import { Disc } from './Disc';
import { EntranceView } from './EntranceView';
import { IconHalo, type IconHaloProps } from './IconHalo';
import { Column, Row } from './Layout';

interface StateViewProps {
  /** Art for an empty state, an icon for a failure. */
  illustration: CoverArtName | IconHaloProps;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function StateView({
  illustration,
  title,
  message,
  children,
}: StateViewProps): ReactElement {
  return (
    <EntranceView style={styles.container}>
      {typeof illustration === 'string' ? (
        <Disc size={144} color="surfaceMuted" style={styles.art}>
          <CoverArt name={illustration} />
        </Disc>
      ) : (
        <IconHalo {...illustration} />
      )}
      <Column gap="sm" align="center">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </Column>
      {children ? (
        <Row gap="md" justify="center" wrap>
          {children}
        </Row>
      ) : null}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  art: { overflow: 'hidden' },
  message: { maxWidth: 280 },
});
