import type { ReactElement, ReactNode } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { getClassCity } from '../../utils/classTime';
import { formatTotal } from '../../utils/money';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { getPaymentTag, TAG_BY_BOOKING_STATUS } from './bookingTags';
import { APPEARANCE_BY_METHOD } from './paymentMethods';

function ReceiptRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="lg">
      <AppText variant="paragraph" color="textSecondary">
        {label}
      </AppText>
      <Column flex={1} align="flex-end">
        {children}
      </Column>
    </Row>
  );
}

function getTotalLabel({ amountMinor, paymentStatus }: Booking): string {
  if (paymentStatus === 'pay_at_class') return 'Bring to class';
  return paymentStatus === 'paid' && amountMinor > 0 ? 'Total paid' : 'Total';
}

export function BookingReceipt({ booking }: { booking: Booking }): ReactElement {
  const { class: yogaClass, paymentMethod, amountMinor, currency } = booking;
  const paymentTag = getPaymentTag(booking);
  return (
    <Card>
      <ClassSummaryRow yogaClass={yogaClass} />
      <Divider />
      <ReceiptRow label="Where">
        <AppText variant="label" align="right">
          {yogaClass.format === 'online'
            ? 'Online'
            : (yogaClass.address ?? getClassCity(yogaClass))}
        </AppText>
      </ReceiptRow>
      <ReceiptRow label="Booking">
        <StatusTag {...TAG_BY_BOOKING_STATUS[booking.status]} />
      </ReceiptRow>
      {paymentMethod && paymentTag && (
        <ReceiptRow label={APPEARANCE_BY_METHOD[paymentMethod].title}>
          <StatusTag {...paymentTag} />
        </ReceiptRow>
      )}
      <Divider />
      <Row gap="sm" justify="space-between" wrap>
        <AppText variant="bodyStrong">{getTotalLabel(booking)}</AppText>
        <AppText variant="amount">{formatTotal(amountMinor, currency)}</AppText>
      </Row>
    </Card>
  );
}
