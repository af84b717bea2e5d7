import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/textFormat';
import { ChatButton } from '../chat/ChatButton';
import { APPEARANCE_BY_FORMAT } from '../classes/classFormats';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { UserAvatar } from '../common/UserAvatar';

export function ClassHeading({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const { title, categoryName, format, teacher, teacherYearsExperience } = yogaClass;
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
        <UserAvatar user={teacher} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{teacher.displayName}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {teacherYearsExperience > 0
              ? `Teaching for ${formatCount(teacherYearsExperience, 'year')}`
              : 'Teacher'}
          </AppText>
        </Column>
        <ChatButton otherMember={teacher} classId={yogaClass.id} />
      </Row>
    </Column>
  );
}
