import { memo, type ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { Review, UserSummary } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { UserAvatar } from '../common/UserAvatar';
import { ReportButton } from '../safety/ReportButton';
import { DeleteReplyLink } from './DeleteReplyLink';
import { RatingStars } from './RatingStars';
import { ReplyLink } from './ReplyLink';
import { ReviewReply } from './ReviewReply';

export const ReviewListItem = memo(function ReviewListItem({
  review,
  teacher,
}: {
  review: Review;
  teacher: UserSummary | undefined;
}): ReactElement {
  const { id, student, rating, text, reply, classTitle, createdAt } = review;
  const isTeacher = useCurrentUser().id === review.teacherId;
  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={student} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{student.displayName}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {joinDetails(formatInstant(createdAt, 'dayAndMonth'), classTitle)}
          </AppText>
        </Column>
        <ReportButton
          label={`Report review by ${student.displayName}`}
          variant="icon"
          subjectType="review"
          subjectId={id}
          author={student}
          excerpt={text}
        />
      </Row>
      <Column gap="sm">
        <RatingStars rating={rating} />
        {text !== '' && (
          <AppText variant="paragraph" selectable>
            {text}
          </AppText>
        )}
      </Column>
      <ReviewReply reply={reply}>
        {teacher && (
          <ReportButton
            label="Report reply"
            variant="icon"
            subjectType="review_reply"
            subjectId={id}
            author={teacher}
            excerpt={reply ?? undefined}
          />
        )}
      </ReviewReply>
      {isTeacher && (
        // The list reuses this component for other reviews, which must not inherit a draft.
        <Row key={id} gap="xxl" wrap>
          <ReplyLink review={review} />
          {reply !== null && <DeleteReplyLink reviewId={id} />}
        </Row>
      )}
    </Card>
  );
});
