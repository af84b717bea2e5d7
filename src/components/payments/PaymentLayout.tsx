import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatMinorAmount } from '../../utils/money';
import { getPaymentTag, TAG_BY_BOOKING_STATUS } from '../bookings/bookingTags';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Layout';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { StackHeader } from '../common/StackHeader';
import { StatusTag } from '../common/StatusTag';
import { StickyFooter } from '../common/StickyFooter';

interface PaymentLayoutProps {
  booking: Booking;
  illustration: ReactElement;
  title: string;
  message: string;
  /** The footer's buttons. */
  children: ReactNode;
}

/** The screen of a booking that is not confirmed. */
export function PaymentLayout({
  booking,
  illustration,
  title,
  message,
  children,
}: PaymentLayoutProps): ReactElement {
  const { paymentMethod, amountMinor, currency } = booking;
  return (
    <Screen>
      <StackHeader title={paymentMethod ? 'Payment' : 'Booking'} exit="close" />
      <OfflineBanner detail="This may be out of date." />
      <ScrollContent gap="xxl">
        <Column gap="xl" align="center" style={styles.status}>
          {illustration}
          <Column gap="sm">
            <AppText role="heading" aria-live="polite" variant="display" align="center">
              {title}
            </AppText>
            <AppText variant="paragraph" color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
        </Column>
        <Card>
          <ClassSummaryRow yogaClass={booking.class} />
          <Divider />
          <Row gap="sm" justify="space-between" wrap>
            <AppText variant="paragraph" color="textSecondary">
              {paymentMethod
                ? `${APPEARANCE_BY_METHOD[paymentMethod].title} · ${formatMinorAmount(amountMinor, currency)}`
                : 'Free'}
            </AppText>
            <StatusTag {...(getPaymentTag(booking) ?? TAG_BY_BOOKING_STATUS[booking.status])} />
          </Row>
        </Card>
      </ScrollContent>
      <StickyFooter>{children}</StickyFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.xxl } });
