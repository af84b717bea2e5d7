import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassSummary } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { formatPrice } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { Touchable } from '../common/Touchable';
import { RatingLabel } from '../reviews/RatingLabel';
import { ClassCover } from './ClassCover';
import { APPEARANCE_BY_FORMAT } from './classFormats';
import { formatClassLocation, getClassListText, type ClassListVariant } from './classListText';
import { getSeatTag } from './seatTag';

interface ClassListItemProps {
  yogaClass: ClassSummary;
  variant: ClassListVariant;
}

/** Compares by value, because each response has new objects for the classes that it repeats. */
function arePropsEqual(previous: ClassListItemProps, next: ClassListItemProps): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

export const ClassListItem = memo(function ClassListItem({
  yogaClass,
  variant,
}: ClassListItemProps): ReactElement {
  const navigation = useMainNavigation();
  const origin = useSearchOrigin();
  const { id, title, format, enrolledCount, capacity, priceMinor, currency } = yogaClass;
  const { start, startDetail, subtitle } = getClassListText(yogaClass, variant);
  const seatTag = getSeatTag(yogaClass);

  return (
    <Touchable onPress={() => navigation.navigate('ClassDetail', { classId: id })}>
      <Card style={styles.card}>
        <ClassCover yogaClass={yogaClass} style={styles.cover} />
        <Column flex={1} gap="xs" justify="space-between">
          <Column>
            <AppText variant="footnote" color="textSecondary">
              <AppText variant="footnoteStrong" color="brandForeground">
                {start}
              </AppText>
              {` · ${startDetail}`}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <Row wrap style={styles.subtitle}>
              <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </AppText>
              {variant !== 'teacher' && <RatingLabel rating={yogaClass.teacherRating} />}
            </Row>
          </Column>
          <Row gap="sm" wrap>
            {format === 'online' ? (
              <IconLabel {...APPEARANCE_BY_FORMAT.online} />
            ) : (
              <IconLabel
                icon="location-outline"
                label={formatClassLocation(yogaClass, origin?.point)}
              />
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
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  cover: { width: 92, height: 92, borderRadius: radii.control },
  subtitle: { columnGap: spacing.sm },
  price: { marginLeft: 'auto' },
});
