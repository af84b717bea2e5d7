import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { getClassCity, getClassEnd, hasOtherLocalTime } from '../../utils/classTime';
import { formatDuration, formatInstant, getTimeZoneCity } from '../../utils/dateFormat';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { AddToCalendarButton } from '../calendar/AddToCalendarButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Column, Row } from '../common/Layout';

function formatClassDates(yogaClass: ClassDetail, timeZone: string): string {
  const { startsAt, durationMin } = yogaClass;
  if (durationMin < minutesInDay) return formatInstant(startsAt, 'longDate', timeZone);
  const endDate = formatInstant(getClassEnd(yogaClass), 'shortDate', timeZone);
  return `${formatInstant(startsAt, 'shortDate', timeZone)} – ${endDate}`;
}

function formatClassTimes(yogaClass: ClassDetail, timeZone: string): string {
  const startTime = formatInstant(yogaClass.startsAt, 'time', timeZone);
  const endTime = formatInstant(getClassEnd(yogaClass), 'time', timeZone);
  if (yogaClass.durationMin < minutesInDay) return `${startTime} – ${endTime}`;
  return `Starts ${startTime}\nEnds ${endTime}`;
}

interface TimeZoneTileProps {
  yogaClass: ClassDetail;
  label: string;
  timeZone: string;
}

function TimeZoneTile({ yogaClass, label, timeZone }: TimeZoneTileProps): ReactElement {
  const styles = useStyles();
  const dates = formatClassDates(yogaClass, timeZone);
  return (
    <Column accessible gap="xxs" style={styles.tile}>
      <AppText variant="micro" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading">{formatClassTimes(yogaClass, timeZone)}</AppText>
      {dates !== formatClassDates(yogaClass, yogaClass.timeZone) && (
        <AppText variant="footnote" color="textSecondary">
          {dates}
        </AppText>
      )}
    </Column>
  );
}

export function ScheduleCard({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const deviceTimeZone = getDeviceTimeZone();
  return (
    <Card>
      <Row gap="sm" justify="space-between">
        <AppText variant="bodyStrong">{formatClassDates(yogaClass, yogaClass.timeZone)}</AppText>
        <IconLabel icon="time-outline" label={formatDuration(yogaClass.durationMin)} />
      </Row>
      <Row gap="sm" align="stretch" wrap>
        <TimeZoneTile
          yogaClass={yogaClass}
          label={`Class time · ${getClassCity(yogaClass)}`}
          timeZone={yogaClass.timeZone}
        />
        {hasOtherLocalTime(yogaClass) && (
          <TimeZoneTile
            yogaClass={yogaClass}
            label={`Your time · ${getTimeZoneCity(deviceTimeZone)}`}
            timeZone={deviceTimeZone}
          />
        )}
      </Row>
      {yogaClass.status === 'published' && (
        <AddToCalendarButton yogaClass={yogaClass} variant="text" />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
