import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { ClassSummary } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { formatClassStart, formatLocalStart } from '../../utils/classTime';
import { formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ClassCover } from './ClassCover';
import { APPEARANCE_BY_FORMAT } from './classFormats';

interface ClassSummaryRowProps {
  yogaClass: ClassSummary;
  /** Replaces the third line. */
  note?: string;
  trailing?: ReactNode;
}

export function ClassSummaryRow({ yogaClass, note, trailing }: ClassSummaryRowProps): ReactElement {
  const { teacher, format, priceMinor, currency } = yogaClass;
  const isOwnClass = useCurrentUser().id === teacher.id;
  const details = isOwnClass
    ? [APPEARANCE_BY_FORMAT[format].label, formatPrice(priceMinor, currency)]
    : [teacher.displayName];
  return (
    <Row gap="md">
      <ClassCover yogaClass={yogaClass} style={styles.cover} />
      <Column flex={1} gap="xxs">
        <AppText variant="footnoteStrong" color="brandForeground">
          {formatClassStart(yogaClass)}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {yogaClass.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
          {note ?? joinDetails(formatLocalStart(yogaClass), ...details)}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: { width: 64, height: 64, borderRadius: radii.thumbnail },
});
