import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { GradientHeader } from './GradientHeader';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const BUTTON_BY_EXIT = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface StackHeaderProps {
  title: string;
  exit?: keyof typeof BUTTON_BY_EXIT;
  /** An IconButton on the right. */
  action?: ReactNode;
}

export function StackHeader({ title, exit = 'back', action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <GradientHeader style={styles.header}>
      <Row gap="sm">
        <View style={styles.button}>
          {navigation.canGoBack() && (
            <IconButton
              {...BUTTON_BY_EXIT[exit]}
              variant="header"
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.button}>{action}</View>
      </Row>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 11 },
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { flex: 1 },
});
