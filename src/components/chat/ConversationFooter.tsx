import type { ReactElement } from 'react';
import type { Conversation } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { ListRow } from '../common/ListRow';
import { StickyFooter } from '../common/StickyFooter';
import { BlockStatusRow } from '../safety/BlockStatusRow';
import { useIsBlocked } from '../safety/useIsBlocked';
import { MessageComposer } from './MessageComposer';

export function ConversationFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, otherMember, canSendMessage } = conversation;
  const isBlocked = useIsBlocked(otherMember.id);
  if (canSendMessage) {
    return (
      <MessageComposer
        conversationId={id}
        otherMemberName={getFirstName(otherMember.displayName)}
      />
    );
  }
  return (
    <StickyFooter>
      {isBlocked ? (
        <BlockStatusRow user={otherMember} />
      ) : (
        <ListRow icon="lock-closed-outline" tone="muted" title="You can’t message this person" />
      )}
    </StickyFooter>
  );
}
