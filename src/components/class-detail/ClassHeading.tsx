import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassDetail } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/textFormat';
import { ChatButton } from '../chat/ChatButton';
import { APPEARANCE_BY_FORMAT } from '../classes/classFormats';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { RatingLabel } from '../reviews/RatingLabel';
import { describeRating } from '../reviews/reviewFormat';

export function ClassHeading({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const navigation = useMainNavigation();
  const { title, categoryName, format, teacher, teacherRating, teacherYearsExperience } = yogaClass;
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <StatusTag label={categoryName} tone="brand" />
        <StatusTag {...APPEARANCE_BY_FORMAT[format]} tone="forest" />
      </Row>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <Row gap="md">
        <Touchable
          aria-label={`View ${teacher.displayName}’s profile`}
          accessibilityHint={teacherRating ? describeRating(teacherRating) : undefined}
          onPress={() => navigation.navigate('TeacherProfile', { teacherId: teacher.id })}
          style={styles.teacher}
        >
          <UserAvatar user={teacher} />
          <Column flex={1}>
            <Row gap="xxs">
              <AppText variant="bodyStrong" numberOfLines={2}>
                {teacher.displayName}
              </AppText>
              <Icon name="chevron-forward" size={16} />
            </Row>
            <Row wrap style={styles.details}>
              <RatingLabel rating={teacherRating} />
              <AppText variant="footnote" color="textSecondary">
                {teacherYearsExperience > 0
                  ? `Teaching for ${formatCount(teacherYearsExperience, 'year')}`
                  : 'Teacher'}
              </AppText>
            </Row>
          </Column>
        </Touchable>
        <ChatButton otherMember={teacher} classId={yogaClass.id} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.sm },
  teacher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
