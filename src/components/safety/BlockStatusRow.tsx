import type { ReactElement } from 'react';
import type { UserSummary } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { ListRow } from '../common/ListRow';
import { UnblockButton } from './UnblockButton';

export function BlockStatusRow({ user }: { user: UserSummary }): ReactElement {
  return (
    <ListRow
      icon="ban-outline"
      tone="muted"
      title={`You blocked ${getFirstName(user.displayName)}`}
      trailing={<UnblockButton user={user} />}
    />
  );
}
