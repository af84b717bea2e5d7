import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightContext } from '../../contexts/FooterHeightContext';
import { sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

/** Holds a screen's main action, above the home bar or the keyboard. */
export function StickyFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportHeight = use(FooterHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    reportHeight?.(height);
    return () => reportHeight?.(0);
  }, [isFocused, height, reportHeight]);

  return (
    <KeyboardStickyView
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
