import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { Teacher } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { LabelButton } from '../common/LabelButton';
import { Row } from '../common/Layout';
import { describeRating, formatAverage } from '../reviews/reviewFormat';
import { SafetyMenu } from '../safety/SafetyMenu';
import { UnblockButton } from '../safety/UnblockButton';
import { useIsBlocked } from '../safety/useIsBlocked';
import { FollowButton } from './FollowButton';

export function TeacherActions({ teacher }: { teacher: Teacher }): ReactElement {
  const navigation = useMainNavigation();
  const { id: teacherId, rating } = teacher;
  const isOwnProfile = useCurrentUser().id === teacherId;
  const isBlocked = useIsBlocked(teacherId);
  return (
    <Row gap="sm" wrap style={styles.actions}>
      <LabelButton
        label={
          rating
            ? joinDetails(formatAverage(rating), formatCount(rating.count, 'review'))
            : 'No reviews yet'
        }
        accessibilityLabel={rating ? describeRating(rating) : undefined}
        icon={rating ? 'star' : 'star-outline'}
        variant="tint"
        size="compact"
        grow={1}
        onPress={() => navigation.navigate('Reviews', { teacherId })}
      />
      {!isOwnProfile && (
        <Row gap="sm" style={styles.relationshipActions}>
          {isBlocked ? (
            <UnblockButton user={teacher} grow={1} />
          ) : (
            <FollowButton teacher={teacher} />
          )}
          <SafetyMenu user={teacher} variant="muted" />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  relationshipActions: { flexGrow: 1 },
});
