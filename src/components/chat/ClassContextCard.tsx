import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassSummary } from '../../services/api/generatedApi';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatLocalStart } from '../../utils/classTime';
import { formatDateAndTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import { ClassCover } from '../classes/ClassCover';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export function ClassContextCard({ yogaClass }: { yogaClass: ClassSummary }): ReactElement {
  const navigation = useMainNavigation();
  const { id, title, status, startsAt, timeZone } = yogaClass;
  return (
    <Touchable
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
      style={styles.container}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <ClassCover yogaClass={yogaClass} style={styles.cover} />
          <Column flex={1}>
            <AppText variant="label" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
              {status === 'cancelled'
                ? 'This class was cancelled'
                : joinDetails(formatDateAndTime(startsAt, timeZone), formatLocalStart(yogaClass))}
            </AppText>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md, marginHorizontal: sizes.screenPadding },
  card: { padding: 10 },
  cover: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
});
