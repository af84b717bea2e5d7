import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealErrorContext } from '../../contexts/RevealErrorContext';
import { sizes, spacing, type SpacingName } from '../../theme/metrics';
import { EntranceView } from './EntranceView';

/** Leaves room under the focused field for its error and a StickyFooter. */
const KEYBOARD_CLEARANCE = 150;
/** Leaves room above a revealed error for its field. */
const ERROR_CLEARANCE = 200;

interface ScrollContentProps extends KeyboardAwareScrollViewProps {
  gap?: SpacingName;
}

/** The padded body of a screen that is not a list. It keeps the focused field above the keyboard. */
export function ScrollContent({
  gap = 'xl',
  children,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isRevealPendingRef = useRef(false);

  // Effects run from the top of the screen down, so of one submit's errors the first is revealed.
  const revealError = useCallback((errorView: View) => {
    if (isRevealPendingRef.current) return;
    isRevealPendingRef.current = true;
    requestAnimationFrame(() => {
      isRevealPendingRef.current = false;
      if (!contentRef.current) return;
      errorView.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - ERROR_CLEARANCE) }),
      );
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} style={styles.container}>
        <EntranceView
          style={[styles.content, { gap: spacing[gap], paddingBottom: spacing.xl + insets.bottom }]}
        >
          <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
        </EntranceView>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: sizes.screenPadding },
});
