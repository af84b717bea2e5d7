import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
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
  onConfirm: () => void;
  isLoading?: boolean;
  error?: RequestError;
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
  isLoading,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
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
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <LabelButton label={dismissLabel} variant="outline" onPress={onClose} />
      </Column>
    </BottomSheet>
  );
}
