import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { radii, sizes } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { ReportButton } from '../safety/ReportButton';
import { OtherDatesSection } from '../series/OtherDatesSection';
import { CancellationSection } from './CancellationSection';
import { CapacityCard } from './CapacityCard';
import { ClassHeading } from './ClassHeading';
import { MeetingLinkCard } from './MeetingLinkCard';
import { PaymentMethodsSection } from './PaymentMethodsSection';
import { PreparationSection } from './PreparationSection';
import { ScheduleCard } from './ScheduleCard';
import { VenueSection } from './VenueSection';

export function ClassDetailBody({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const styles = useStyles();
  const { status, format, description, priceMinor, cancelReason, meetingUrl } = yogaClass;
  const isPublished = status === 'published';
  return (
    <Column gap="xl" style={styles.body}>
      <ClassHeading yogaClass={yogaClass} />
      <Column gap="md">
        {status === 'cancelled' && (
          <Notice
            tone="danger"
            title="This class was cancelled"
            message={cancelReason ?? undefined}
          />
        )}
        {yogaClass.bookingRefusal === 'blocked' && (
          <Notice tone="warning" title="You can’t book with this teacher" />
        )}
        {format === 'online' && isPublished && <MeetingLinkCard meetingUrl={meetingUrl} />}
        <ScheduleCard yogaClass={yogaClass} />
        {status !== 'cancelled' && <CapacityCard yogaClass={yogaClass} />}
      </Column>
      {description !== '' && (
        <Section title="About this class">
          <AppText variant="paragraph" color="textSecondary" selectable>
            {description}
          </AppText>
        </Section>
      )}
      <PreparationSection yogaClass={yogaClass} />
      <VenueSection yogaClass={yogaClass} />
      {yogaClass.seriesId && (
        <OtherDatesSection classId={yogaClass.id} seriesId={yogaClass.seriesId} />
      )}
      {isPublished && priceMinor > 0 && <PaymentMethodsSection yogaClass={yogaClass} />}
      {isPublished && <CancellationSection yogaClass={yogaClass} />}
      <ReportButton
        label="Report this class"
        variant="label"
        subjectType="class"
        subjectId={yogaClass.id}
        author={yogaClass.teacher}
        excerpt={yogaClass.title}
      />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  body: {
    marginTop: -radii.sheet,
    padding: sizes.screenPadding,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
