import { useState } from 'react';
import type { RequestError } from '../../services/api/errorMessages';
import type { SheetProps } from './BottomSheet';

interface Confirmation {
  openSheet: () => void;
  sheetProps: SheetProps & {
    isLoading: boolean;
    error?: RequestError;
    onConfirm: () => Promise<void>;
  };
}

/** The state of a ConfirmSheet that sends one request. The sheet stays open when it fails. */
export function useConfirmation(
  sendRequest: () => Promise<{ error?: RequestError }>,
  onSuccess?: () => void,
): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<RequestError>();

  function openSheet(): void {
    setError(undefined);
    setIsVisible(true);
  }

  async function confirmRequest(): Promise<void> {
    setIsLoading(true);
    const result = await sendRequest();
    setIsLoading(false);
    setError(result.error);
    if (result.error) return;
    setIsVisible(false);
    onSuccess?.();
  }

  const onClose = (): void => setIsVisible(false);
  return {
    openSheet,
    sheetProps: { isVisible, isLoading, error, onClose, onConfirm: confirmRequest },
  };
}
