import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Enrollment } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { getPaymentTag, TAG_BY_BOOKING_STATUS } from '../bookings/bookingTags';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { ChatButton } from '../chat/ChatButton';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { UserAvatar } from '../common/UserAvatar';
import { EnrollmentActions } from './EnrollmentActions';
import { RemoveStudentButton } from './RemoveStudentButton';

export const EnrollmentRow = memo(function EnrollmentRow({
  enrollment,
  action,
}: {
  enrollment: Enrollment;
  action: 'chat' | 'remove';
}): ReactElement {
  const { student, status, paymentMethod } = enrollment;
  const paymentTag = getPaymentTag(enrollment);
  const isStatusShown =
    paymentTag === null || status === 'pending_payment' || status === 'cancelled';
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <UserAvatar user={student} />
      <Column flex={1} gap="md">
        <Row gap="sm">
          <Column flex={1} gap="xs">
            <Row gap="sm" wrap>
              <AppText variant="bodyStrong">{student.displayName}</AppText>
              {enrollment.isFirstTime && <StatusTag label="first time" tone="info" />}
            </Row>
            <Row gap="sm" wrap>
              {isStatusShown && <StatusTag {...TAG_BY_BOOKING_STATUS[status]} />}
              {paymentTag && <StatusTag {...paymentTag} />}
              <AppText variant="footnote" color="textSecondary">
                {paymentMethod ? APPEARANCE_BY_METHOD[paymentMethod].title : 'Free'}
              </AppText>
            </Row>
          </Column>
          {action === 'chat' ? (
            <ChatButton otherMember={student} classId={enrollment.classId} variant="icon" />
          ) : (
            <RemoveStudentButton key={enrollment.id} enrollment={enrollment} />
          )}
        </Row>
        <EnrollmentActions key={enrollment.id} enrollment={enrollment} />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: sizes.controlPadding } });
