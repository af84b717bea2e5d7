import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassSummary } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { formatClassTime, formatLocalStart, getClassCity } from '../../utils/classTime';
import { formatDuration } from '../../utils/dateFormat';
import { formatPrice } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { Touchable } from '../common/Touchable';
import { ClassCover } from './ClassCover';
import { APPEARANCE_BY_FORMAT } from './classFormats';
import { getSeatTag } from './seatTag';

export const ClassListItem = memo(function ClassListItem({
  yogaClass,
}: {
  yogaClass: ClassSummary;
}): ReactElement {
  const navigation = useMainNavigation();
  const { id, title, teacher, format, durationMin, enrolledCount, capacity, priceMinor, currency } =
    yogaClass;
  const seatTag = getSeatTag(yogaClass);

  return (
    <Touchable onPress={() => navigation.push('ClassDetail', { classId: id })}>
      <Card style={styles.card}>
        <ClassCover yogaClass={yogaClass} style={styles.cover} />
        <Column flex={1} gap="xs" justify="space-between">
          <Column>
            <AppText variant="footnote" color="textSecondary">
              <AppText variant="footnoteStrong" color="brandForeground">
                {formatClassTime(yogaClass)}
              </AppText>
              {` · ${formatLocalStart(yogaClass) ?? formatDuration(durationMin)}`}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
              {teacher.displayName}
            </AppText>
          </Column>
          <Row wrap style={styles.facts}>
            {format === 'online' ? (
              <IconLabel {...APPEARANCE_BY_FORMAT.online} />
            ) : (
              <IconLabel icon="location-outline" label={getClassCity(yogaClass)} />
            )}
            {seatTag ? (
              <StatusTag {...seatTag} />
            ) : (
              <IconLabel icon="people-outline" label={`${enrolledCount}/${capacity}`} />
            )}
            <AppText
              variant="heading"
              color={priceMinor === 0 ? 'brandForeground' : 'textPrimary'}
              style={styles.price}
            >
              {formatPrice(priceMinor, currency)}
            </AppText>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  cover: { width: 92, height: 92, borderRadius: radii.control },
  facts: { columnGap: spacing.sm, rowGap: spacing.xxs },
  price: { marginLeft: 'auto' },
});
