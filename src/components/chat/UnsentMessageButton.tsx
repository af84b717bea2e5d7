import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { failedMessagesRetried, messageDequeued } from '../../store/sendQueueSlice';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface UnsentMessageButtonProps {
  tempId: string;
  status: 'failed' | 'refused';
}

/** Retries a failed message, or deletes a refused one. */
export function UnsentMessageButton({ tempId, status }: UnsentMessageButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (status === 'failed') {
    return (
      <IconButton
        icon="refresh"
        accessibilityLabel="Retry sending"
        variant="danger"
        onPress={() => dispatch(failedMessagesRetried())}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete unsent message"
        variant="danger"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="trash-outline"
        title="Delete this message?"
        message="It wasn’t sent, so only you can see it."
        confirmLabel="Delete message"
        dismissLabel="Keep it"
        onConfirm={() => void dispatch(messageDequeued(tempId))}
      />
    </>
  );
}
