import type { ReactElement } from 'react';
import type { BlockedUser } from '../../services/api/generatedApi';
import { formatPastDay } from '../../utils/pastTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { UserAvatar } from '../common/UserAvatar';
import { UnblockButton } from './UnblockButton';

export function BlockedUserCard({ user }: { user: BlockedUser }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={user} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{user.displayName}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatPastDay(user.blockedAt)}
          </AppText>
        </Column>
        <UnblockButton key={user.id} user={user} />
      </Row>
    </Card>
  );
}
