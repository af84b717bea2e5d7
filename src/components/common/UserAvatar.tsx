import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UserSummary } from '../../services/api/generatedApi';
import { selectByHash } from '../../utils/selectByHash';
import { getInitials } from '../../utils/textFormat';
import { AppText } from './AppText';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { ServerPhoto } from './ServerPhoto';

const TONES = ['brand', 'forest', 'accent', 'warning', 'info'] as const;
const INITIALS_SIZE_RATIO = 0.36;
const MIN_SERIF_SIZE = 64;

interface UserAvatarProps {
  user: UserSummary;
  size?: number;
}

export function UserAvatar({ user, size = 44 }: UserAvatarProps): ReactElement {
  const tone = selectByHash(user.id, TONES);
  const initials = getInitials(user.displayName);
  return (
    <Disc size={size} color={`${tone}Tint`} style={styles.avatar}>
      {initials === '' ? (
        <Icon name="person-outline" size={size / 2} color={`${tone}Foreground`} />
      ) : (
        <AppText
          aria-hidden
          variant={size >= MIN_SERIF_SIZE ? 'title' : 'bodyStrong'}
          color={`${tone}Foreground`}
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {initials}
        </AppText>
      )}
      {user.photoUrl !== null && <ServerPhoto path={user.photoUrl} />}
    </Disc>
  );
}

const styles = StyleSheet.create({ avatar: { overflow: 'hidden' } });
