import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { RevealErrorContext } from '../../contexts/RevealErrorContext';
import type { RequestError } from '../../services/api/errorMessages';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** iOS does not present a modal while another is still closing. ActionSheet animates for 200 ms. */
const HIDE_DURATION_MS = 350;
let closingSheetCount = 0;

export interface SheetProps {
  isVisible: boolean;
  /** Called when the user dismisses the sheet, or its action succeeds. */
  onClose: () => void;
}

/** What a sheet's action returns. An error keeps the sheet open, which shows it. */
export type SheetResult = RequestError | undefined;

interface BottomSheetProps extends SheetProps {
  title?: string;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  /** False when a child, such as a wheel, needs vertical drags itself. */
  isDraggable?: boolean;
  children: ReactNode;
}

/** Children are mounted only while it is open. It covers toasts, so it shows its errors inline. */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  footer,
  isDraggable = true,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet keeps the first `onClose` that it receives, and also calls it after `hide()`.
  const dismissHandlerRef = useRef<() => void>(undefined);

  useEffect(() => {
    dismissHandlerRef.current = isVisible ? onClose : undefined;
  }, [isVisible, onClose]);

  // A layout effect, so that it precedes the opening of another sheet in the same update.
  useLayoutEffect(() => {
    if (isVisible || !sheetRef.current?.isOpen()) return;
    sheetRef.current.hide();
    closingSheetCount++;
    setTimeout(() => closingSheetCount--, HIDE_DURATION_MS);
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) return;
    if (closingSheetCount === 0) {
      sheetRef.current?.show();
      return;
    }
    const timer = setTimeout(() => sheetRef.current?.show(), HIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isDraggable}
      headerAlwaysVisible
      disableElevation
      drawUnderStatusBar={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={() => dismissHandlerRef.current?.()}
    >
      {title !== undefined && (
        <Row gap="md" justify="space-between" style={styles.titleRow}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <IconButton
            icon="close"
            accessibilityLabel="Close sheet"
            variant="muted"
            onPress={onClose}
          />
        </Row>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <RevealErrorContext value={null}>{children}</RevealErrorContext>
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, height: 4, marginTop: spacing.sm, backgroundColor: colors.divider },
  titleRow: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
  content: {
    gap: spacing.lg,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
