import { differenceInDays } from 'date-fns';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useGetClassQuery, type Booking } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/metrics';
import { formatInstant, getDeviceDate, getRelativeDayName } from '../../utils/dateFormat';
import { getFirstName } from '../../utils/textFormat';
import { AddToCalendarButton } from '../calendar/AddToCalendarButton';
import { AttendButton } from '../classes/AttendButton';
import { AppText } from '../common/AppText';
import { Disc } from '../common/Disc';
import { EntranceView } from '../common/EntranceView';
import { GradientHeader } from '../common/GradientHeader';
import { Icon } from '../common/Icon';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { Screen } from '../common/Screen';
import { StickyFooter } from '../common/StickyFooter';
import { BookingReceipt } from './BookingReceipt';
import { CancellationTerms } from './CancellationTerms';

const RECEIPT_OVERLAP = 44;
/** Further ahead, a weekday alone could mean either of two dates. */
const MAX_WEEKDAY_DISTANCE_DAYS = 5;

function describeDay(startsAt: string): string {
  const dayName = getRelativeDayName(getDeviceDate(startsAt));
  const isThisWeek = differenceInDays(startsAt, new Date()) <= MAX_WEEKDAY_DISTANCE_DAYS;
  return (
    dayName?.toLowerCase() ??
    `on ${formatInstant(startsAt, isThisWeek ? 'weekday' : 'dayAndMonth')}`
  );
}

export function BookingConfirmation({ booking }: { booking: Booking }): ReactElement {
  const navigation = useMainNavigation();
  const user = useCurrentUser();
  const { currentData: yogaClass } = useGetClassQuery({ classId: booking.classId });
  const hasEnded = booking.class.status === 'completed';
  const period = hasEnded ? 'past' : 'upcoming';
  return (
    <Screen>
      <ScrollView bounces={false}>
        <GradientHeader>
          <Column gap="lg" align="center" style={styles.greeting}>
            <Disc size={104} color="headerButton">
              <Disc size={72} color="headerSelection">
                <Icon name="checkmark" size={44} color="onHeaderSelection" />
              </Disc>
            </Disc>
            <Column gap="xs">
              <AppText role="heading" variant="display" color="onHeader" align="center">
                {hasEnded ? 'You were booked' : 'You’re booked'}
              </AppText>
              <AppText variant="paragraph" color="onHeader" align="center">
                {hasEnded
                  ? 'This class has ended.'
                  : `See you ${describeDay(booking.class.startsAt)}, ${getFirstName(user.displayName)}.`}
              </AppText>
            </Column>
          </Column>
        </GradientHeader>
        <EntranceView style={styles.details}>
          <BookingReceipt booking={booking} />
          {!hasEnded && (
            <>
              <Row gap="md" wrap>
                {yogaClass && <AddToCalendarButton yogaClass={yogaClass} variant="tint" grow={1} />}
                <AttendButton yogaClass={booking.class} meetingUrl={booking.meetingUrl} grow={1} />
              </Row>
              <CancellationTerms
                yogaClass={booking.class}
                paymentMethod={booking.paymentMethod}
                deadline={booking.canCancel ? booking.cancellationDeadline : null}
              />
            </>
          )}
        </EntranceView>
      </ScrollView>
      <StickyFooter>
        <LabelButton
          label="View my bookings"
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'MySpace', params: { role: 'student', period } })
          }
        />
        <LabelButton
          label="Back to Discover"
          variant="text"
          onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
        />
      </StickyFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingTop: spacing.lg, paddingBottom: RECEIPT_OVERLAP + spacing.xs },
  details: {
    gap: spacing.md,
    marginTop: -RECEIPT_OVERLAP,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.xl,
  },
});
