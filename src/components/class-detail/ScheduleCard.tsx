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
  if (yogaClass.durationMin < minutesInDay)
    return formatInstant(yogaClass.startsAt, 'longDate', timeZone);
  return formatClassRange(yogaClass, 'shortDate', timeZone);
}

function formatClassRange(
  yogaClass: ClassDetail,
  style: 'shortDate' | 'time',
  timeZone: string,
): string {
  return [yogaClass.startsAt, getClassEnd(yogaClass)]
    .map((instant) => formatInstant(instant, style, timeZone))
    .join(' – ');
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
      <AppText variant="heading">{formatClassRange(yogaClass, 'time', timeZone)}</AppText>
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
