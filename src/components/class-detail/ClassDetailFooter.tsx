import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { BookingSummary, ClassDetail } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatLocalDeadline } from '../../utils/classTime';
import { formatTotal } from '../../utils/money';
import { BookButton } from '../bookings/BookButton';
import { CancelBookingSheet } from '../bookings/CancelBookingSheet';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconLabel } from '../common/IconLabel';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { StickyFooter } from '../common/StickyFooter';
import { FinishPaymentButton } from '../payments/FinishPaymentButton';
import { WaitlistPanel } from '../waitlist/WaitlistPanel';

function PriceLabel({
  yogaClass: { priceMinor, currency },
}: {
  yogaClass: ClassDetail;
}): ReactElement {
  const isFree = priceMinor === 0;
  const price = formatTotal(priceMinor, currency);
  return (
    <Column accessible style={styles.price}>
      <Row gap="xs" align="baseline">
        <AppText variant="amount">{price}</AppText>
        {!isFree && !price.includes(currency) && (
          <AppText variant="micro" color="textSecondary">
            {currency}
          </AppText>
        )}
      </Row>
      <AppText variant="footnote" color="textSecondary">
        {isFree ? 'No payment needed' : 'No hidden fees'}
      </AppText>
    </Column>
  );
}

function MainAction({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const navigation = useMainNavigation();
  const params = { classId: yogaClass.id };
  if (yogaClass.status === 'draft') {
    return (
      <LabelButton
        label="Continue editing"
        onPress={() => navigation.navigate('EditClass', params)}
      />
    );
  }
  if (yogaClass.bookingRefusal === 'own_class') {
    return (
      <LabelButton
        label="Enrollments"
        onPress={() => navigation.navigate('Enrollments', params, { pop: true })}
      />
    );
  }
  const { myBooking } = yogaClass;
  if (myBooking) return <FinishPaymentButton bookingId={myBooking.id} />;
  return <BookButton yogaClass={yogaClass} />;
}

function BookedStatus({
  yogaClass,
  booking,
}: {
  yogaClass: ClassDetail;
  booking: BookingSummary;
}): ReactElement {
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  const hasEnded = yogaClass.status === 'completed';
  const closedNote = hasEnded ? 'This class has ended' : 'The time to cancel has passed';
  return (
    <Row gap="md">
      <Column flex={1}>
        <Row gap="xs">
          <Icon name="checkmark-circle" color="successForeground" />
          <AppText variant="heading" color="successForeground">
            {hasEnded ? 'You were booked' : 'You’re booked'}
          </AppText>
        </Row>
        <AppText variant="footnote" color="textSecondary">
          {booking.canCancel
            ? `Cancel by ${formatLocalDeadline(yogaClass.cancellationDeadline, yogaClass)}`
            : closedNote}
        </AppText>
      </Column>
      {booking.canCancel && (
        <LabelButton label="Cancel" variant="outline" onPress={() => setIsCancelVisible(true)} />
      )}
      <CancelBookingSheet
        booking={booking}
        isVisible={isCancelVisible}
        onClose={() => setIsCancelVisible(false)}
      />
    </Row>
  );
}

export function ClassDetailFooter({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <StickyFooter>
      {!isOnline && (
        <IconLabel
          icon="cloud-offline-outline"
          label={`You’re offline. ${yogaClass.canBook ? 'Connect to book.' : 'Showing saved details.'}`}
        />
      )}
      <WaitlistPanel yogaClass={yogaClass} />
      {yogaClass.myBooking && yogaClass.myBooking.status !== 'pending_payment' ? (
        <BookedStatus yogaClass={yogaClass} booking={yogaClass.myBooking} />
      ) : (
        <Row wrap style={styles.priceRow}>
          <PriceLabel yogaClass={yogaClass} />
          <View style={styles.action}>
            <MainAction yogaClass={yogaClass} />
          </View>
        </Row>
      )}
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  priceRow: { columnGap: spacing.md, rowGap: spacing.sm },
  price: { flexGrow: 1 },
  action: { flexGrow: 1, flexBasis: 146 },
});
