import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Teacher } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/metrics';
import { createStatistic } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Disc } from '../common/Disc';
import { GradientHeader } from '../common/GradientHeader';
import { Column } from '../common/Layout';
import { StatisticsRow } from '../common/StatisticsRow';
import { UserAvatar } from '../common/UserAvatar';
import { HomeCityLabel } from '../profile/HomeCityLabel';
import { TeacherActions } from './TeacherActions';

const CARD_OVERLAP = 36;

export function TeacherHeader({ teacher }: { teacher: Teacher }): ReactElement {
  return (
    <View>
      <GradientHeader style={styles.header}>
        <Column gap="xxs" align="center">
          <Disc size={96} color="headerButton">
            <UserAvatar user={teacher} size={88} />
          </Disc>
          <AppText
            role="heading"
            variant="display"
            color="onHeader"
            align="center"
            style={styles.name}
          >
            {teacher.displayName}
          </AppText>
          <HomeCityLabel homeCity={teacher.homeCity} />
        </Column>
      </GradientHeader>
      <Card style={styles.statistics}>
        <StatisticsRow
          valueVariant="title"
          statistics={[
            createStatistic(teacher.yearsExperience, 'year teaching', 'years teaching'),
            createStatistic(teacher.classesTaughtCount, 'class taught', 'classes taught'),
            createStatistic(teacher.studentsServedCount, 'student served', 'students served'),
          ]}
        />
      </Card>
      <TeacherActions teacher={teacher} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the padding of the PagedList that this header scrolls in.
  header: {
    marginTop: -spacing.lg,
    marginHorizontal: -sizes.screenPadding,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  name: { maxWidth: '100%', marginTop: spacing.xs },
  statistics: {
    marginTop: -CARD_OVERLAP,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
