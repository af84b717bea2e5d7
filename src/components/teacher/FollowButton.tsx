import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  api,
  useFollowTeacherMutation,
  useUnfollowTeacherMutation,
  type Teacher,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { LabelButton } from '../common/LabelButton';
import { showErrorToast } from '../common/Toast';

const FOLLOW_APPEARANCE = { label: 'Follow', icon: 'heart-outline', variant: 'filled' } as const;
const FOLLOWING_APPEARANCE = { label: 'Following', icon: 'heart', variant: 'tint' } as const;

export function FollowButton({
  teacher: { id: teacherId, isFollowed },
}: {
  teacher: Teacher;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [followTeacher, followRequest] = useFollowTeacherMutation();
  const [unfollowTeacher, unfollowRequest] = useUnfollowTeacherMutation();

  async function toggleFollow(): Promise<void> {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getTeacher', { teacherId }, (cachedTeacher) => {
        cachedTeacher.isFollowed = !isFollowed;
      }),
    );
    const { error } = await (isFollowed ? unfollowTeacher : followTeacher)({ teacherId });
    if (!error) return;
    optimisticUpdate.undo();
    showErrorToast('We couldn’t save this', error);
  }

  return (
    <LabelButton
      {...(isFollowed ? FOLLOWING_APPEARANCE : FOLLOW_APPEARANCE)}
      size="compact"
      grow={1}
      isDisabled={!isOnline}
      isLoading={followRequest.isLoading || unfollowRequest.isLoading}
      onPress={toggleFollow}
    />
  );
}
