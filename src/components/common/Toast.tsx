import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightContext } from '../../contexts/FooterHeightContext';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { forceLeftToRight } from '../../utils/textFormat';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4500;
const TAB_BAR_HEIGHT = 55;

const ICON_BY_KIND = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'notifications',
} as const;

export function showToast(
  kind: keyof typeof ICON_BY_KIND,
  title: string,
  description?: string,
  onPress?: () => void,
): void {
  showMessage({ type: kind, message: title, description, onPress });
  AccessibilityInfo.announceForAccessibility([title, description].filter(Boolean).join('. '));
}

/** `title` says what failed; the error's code says why. */
export function showErrorToast(title: string, error: RequestError): void {
  showToast('danger', title, getErrorMessage(error));
}

/** FlashMessage's own press handling does not reach a custom MessageComponent. */
function Toast({ message: options }: { message: MessageOptions }): ReactElement {
  const { type, message, description } = options;
  const styles = useStyles();
  const kind = type === 'success' || type === 'danger' ? type : 'info';

  function handlePress(): void {
    hideMessage();
    options.onPress?.();
  }

  return (
    <EntranceView>
      <Touchable onPress={handlePress} style={styles.toast}>
        <Icon name={ICON_BY_KIND[kind]} size={22} color="onInverse" />
        <Column flex={1}>
          <AppText variant="label" color="onInverse">
            {forceLeftToRight(message)}
          </AppText>
          {description ? (
            <AppText variant="footnote" color="onInverse" numberOfLines={4}>
              {forceLeftToRight(description)}
            </AppText>
          ) : null}
        </Column>
      </Touchable>
    </EntranceView>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const clearance = Math.max(TAB_BAR_HEIGHT, footerHeight - insets.bottom) + spacing.sm;
  const bottom = Math.max(insets.bottom, keyboardHeight) + clearance;
  return (
    <>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      <FlashMessage
        position={{ bottom, left: sizes.screenPadding, right: sizes.screenPadding }}
        animated={false}
        duration={TOAST_DURATION_MS}
        MessageComponent={Toast}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    paddingHorizontal: sizes.controlPadding,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
