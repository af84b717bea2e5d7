import { useState, type ReactElement, type ReactNode } from 'react';
import { useSheetErrorToast } from '../../hooks/useSheetErrorToast';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { AppText } from './AppText';
import { BottomSheet, type SheetProps, type SheetResult } from './BottomSheet';
import { ErrorText } from './ErrorText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { LabelButton } from './LabelButton';
import { Column } from './Layout';

interface ConfirmSheetProps extends SheetProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => SheetResult | Promise<SheetResult>;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isVisible,
  onClose,
  icon,
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  isConfirmDisabled,
  children,
}: ConfirmSheetProps): ReactElement {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<RequestError>();
  const showToastIfDismissed = useSheetErrorToast(isVisible);

  function closeSheet(): void {
    setError(undefined);
    onClose();
  }

  async function confirmAction(): Promise<void> {
    setError(undefined);
    setIsSubmitting(true);
    const actionError = await onConfirm();
    setIsSubmitting(false);
    if (actionError) {
      setError(actionError);
      showToastIfDismissed(actionError);
    } else {
      onClose();
    }
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={closeSheet}>
      <Column gap="lg" align="center">
        <IconTile icon={icon} tone="danger" size={64} />
        <Column gap="sm">
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText variant="paragraph" color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
      </Column>
      {children}
      <ErrorText message={error && getErrorMessage(error)} />
      <Column gap="sm">
        <LabelButton
          label={confirmLabel}
          variant="danger"
          isDisabled={isConfirmDisabled}
          isLoading={isSubmitting}
          onPress={confirmAction}
        />
        <LabelButton
          label={dismissLabel}
          variant="outline"
          isDisabled={isSubmitting}
          onPress={closeSheet}
        />
      </Column>
    </BottomSheet>
  );
}
