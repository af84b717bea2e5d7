import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';

/** A row of controls that scrolls sideways, from one edge of the screen to the other. */
export function ScrollRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding holds the chips' `hitSlop`.
  content: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: sizes.screenPadding },
});
