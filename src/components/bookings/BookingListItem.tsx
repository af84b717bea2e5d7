import { memo, type ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { Booking } from '../../services/api/generatedApi';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getBookingNote } from './bookingNote';
import { BookingStatusRow } from './BookingStatusRow';
import { PastBookingActions } from './PastBookingActions';

export const BookingListItem = memo(function BookingListItem({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const navigation = useMainNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ClassDetail', { classId: booking.classId })}>
        <ClassSummaryRow
          yogaClass={booking.class}
          note={getBookingNote(booking)}
          trailing={<Icon name="chevron-forward" />}
        />
      </Touchable>
      <Divider />
      <BookingStatusRow booking={booking} />
      <PastBookingActions booking={booking} />
    </Card>
  );
});
