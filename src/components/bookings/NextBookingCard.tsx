import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { Booking } from '../../services/api/generatedApi';
import { formatClassStart, formatLocalStart } from '../../utils/classTime';
import { joinDetails } from '../../utils/textFormat';
import { ChatButton } from '../chat/ChatButton';
import { AttendButton } from '../classes/AttendButton';
import { ClassCover } from '../classes/ClassCover';
import { AppText } from '../common/AppText';
import { CoverCard } from '../common/CoverCard';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { BookingStatusRow } from './BookingStatusRow';

export function NextBookingCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useMainNavigation();
  const yogaClass = booking.class;
  const openClass = (): void => navigation.navigate('ClassDetail', { classId: yogaClass.id });
  const cover = (
    <Touchable aria-hidden onPress={openClass} style={StyleSheet.absoluteFill}>
      <ClassCover yogaClass={yogaClass} />
    </Touchable>
  );

  return (
    <CoverCard cover={cover}>
      <Touchable onPress={openClass}>
        <Column gap="xxs">
          <AppText variant="footnoteStrong" color="brandForeground">
            Next up · {formatClassStart(yogaClass)}
          </AppText>
          <AppText variant="bodyStrong">{yogaClass.title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {joinDetails(formatLocalStart(yogaClass), yogaClass.teacher.displayName)}
          </AppText>
        </Column>
      </Touchable>
      <BookingStatusRow booking={booking} />
      <Row gap="sm" wrap>
        <AttendButton yogaClass={yogaClass} meetingUrl={booking.meetingUrl} grow={1} />
        <ChatButton otherMember={yogaClass.teacher} classId={yogaClass.id} grow={1} />
      </Row>
    </CoverCard>
  );
}
