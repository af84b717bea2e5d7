import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { GradientHeader } from './GradientHeader';
import { Column, Row } from './Layout';

/** On a narrower screen, the longest title would wrap beside its button. */
const MIN_DISPLAY_TITLE_WIDTH = 350;

interface TabHeaderProps {
  title: string;
  /** Shown above the title. */
  overline?: ReactNode;
  action?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, overline, action, children }: TabHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <GradientHeader>
      <Row gap="md" style={styles.titleRow}>
        <Column flex={1}>
          {overline}
          <AppText
            role="heading"
            variant={width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        </Column>
        {action}
      </Row>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: sizes.touchTarget } });
