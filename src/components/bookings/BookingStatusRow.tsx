import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { formatTotal } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { TextLink } from '../common/TextLink';
import { FinishPaymentButton } from '../payments/FinishPaymentButton';
import { getPaymentTag, TAG_BY_BOOKING_STATUS } from './bookingTags';
import { CancelBookingSheet } from './CancelBookingSheet';

/** A booking's tags, then Cancel while that is allowed and the amount afterwards. */
export function BookingStatusRow({ booking }: { booking: Booking }): ReactElement {
  // The list reuses this component for other bookings, which must not inherit an open sheet.
  const [isCancelVisible, setIsCancelVisible] = useRecyclingState(false, [booking.id]);
  const paymentTag = getPaymentTag(booking);
  return (
    <>
      <Row gap="md">
        <Row flex={1} gap="sm" wrap>
          <StatusTag {...TAG_BY_BOOKING_STATUS[booking.status]} />
          {paymentTag && <StatusTag {...paymentTag} />}
        </Row>
        {booking.canCancel ? (
          <TextLink
            label="Cancel"
            accessibilityLabel={`Cancel ${booking.class.title}`}
            onPress={() => setIsCancelVisible(true)}
          />
        ) : (
          <AppText variant="label">{formatTotal(booking.amountMinor, booking.currency)}</AppText>
        )}
        <CancelBookingSheet
          booking={booking}
          isVisible={isCancelVisible}
          onClose={() => setIsCancelVisible(false)}
        />
      </Row>
      {booking.status === 'pending_payment' && (
        <FinishPaymentButton bookingId={booking.id} size="compact" />
      )}
    </>
  );
}
