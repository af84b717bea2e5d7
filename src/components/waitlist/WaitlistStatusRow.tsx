import { useState, type ReactElement } from 'react';
import {
  useLeaveWaitlistMutation,
  type ClassSummary,
  type WaitlistStatus,
} from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import type { SheetResult } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Column, Row } from '../common/Layout';
import { TextLink } from '../common/TextLink';
import { showToast } from '../common/Toast';
import { WaitlistTag } from './WaitlistTag';

const WAITING_TEXT = {
  heading: 'You’re on the waitlist',
  action: 'Leave',
  title: 'Leave the waitlist?',
  message: 'If you join again, you start at the end of the line.',
  confirmLabel: 'Yes, leave it',
  dismissLabel: 'Keep waiting',
};

const OFFER_TEXT = {
  heading: 'We’re holding a spot for you',
  action: 'Decline',
  title: 'Decline this spot?',
  message: 'It goes to the next student, and you leave the waitlist.',
  confirmLabel: 'Yes, decline it',
  dismissLabel: 'Keep the spot',
};

interface WaitlistStatusRowProps {
  yogaClass: ClassSummary;
  status: WaitlistStatus;
}

export function WaitlistStatusRow({ yogaClass, status }: WaitlistStatusRowProps): ReactElement {
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { heading, action, ...sheetText } = status.offerExpiresAt ? OFFER_TEXT : WAITING_TEXT;

  async function removeEntry(): Promise<SheetResult> {
    const { error } = await leaveWaitlist({ classId: yogaClass.id });
    if (error) return error;
    showToast('success', 'You left the waitlist');
  }

  return (
    <Row gap="md">
      <Column flex={1} gap="xs" align="flex-start">
        <AppText variant="label">{heading}</AppText>
        <WaitlistTag status={status} />
      </Column>
      <TextLink
        label={action}
        accessibilityLabel={`${action}: ${yogaClass.title}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        {...sheetText}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="hourglass-outline"
        onConfirm={removeEntry}
      />
    </Row>
  );
}
