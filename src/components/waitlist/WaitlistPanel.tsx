import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJoinWaitlistMutation, type ClassDetail } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { showErrorToast } from '../common/Toast';
import { WaitlistStatusRow } from './WaitlistStatusRow';

function JoinWaitlistRow({ classId }: { classId: string }): ReactElement {
  const isOnline = useIsOnline();
  const [joinWaitlist, { isLoading }] = useJoinWaitlistMutation();

  async function handlePress(): Promise<void> {
    const { error } = await joinWaitlist({ classId });
    if (error) showErrorToast('We didn’t add you to the waitlist', error);
  }

  return (
    <Row gap="md" justify="space-between">
      <AppText variant="footnote" color="textSecondary">
        If a spot opens, we hold it for the first in line.
      </AppText>
      <LabelButton
        label="Join waitlist"
        icon="hourglass-outline"
        size="compact"
        isDisabled={!isOnline}
        isLoading={isLoading}
        onPress={handlePress}
      />
    </Row>
  );
}

/** The top of Class Detail's footer, while the class is full for the user or a seat is offered. */
export function WaitlistPanel({ yogaClass }: { yogaClass: ClassDetail }): ReactElement | null {
  const { myWaitlistStatus: status, bookingRefusal } = yogaClass;
  if (!status && bookingRefusal !== 'class_full') return null;
  return (
    <Column gap="md" style={styles.panel}>
      {status ? (
        <WaitlistStatusRow yogaClass={yogaClass} status={status} />
      ) : (
        <JoinWaitlistRow classId={yogaClass.id} />
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { paddingBottom: spacing.sm } });
