import type { ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useOpenConversationMutation, type UserSummary } from '../../services/api/generatedApi';
import { IconButton } from '../common/IconButton';
import { LabelButton } from '../common/LabelButton';
import { showErrorToast } from '../common/Toast';
import { useShowConversation } from './useShowConversation';

interface ChatButtonProps {
  otherMember: UserSummary;
  classId: string;
  variant?: 'label' | 'icon';
  grow?: number;
}

/** Opens the conversation with `otherMember` about a class. Renders nothing for the current user. */
export function ChatButton({
  otherMember,
  classId,
  variant = 'label',
  grow,
}: ChatButtonProps): ReactElement | null {
  const user = useCurrentUser();
  const showConversation = useShowConversation();
  const [openConversation, { isLoading }] = useOpenConversationMutation();
  if (otherMember.id === user.id) return null;

  async function handlePress(): Promise<void> {
    const result = await openConversation({ body: { otherMemberId: otherMember.id, classId } });
    if (result.error) showErrorToast('We couldn’t open this chat', result.error);
    else showConversation(result.data);
  }

  const buttonProps = {
    icon: 'chatbubble-outline',
    accessibilityLabel: `Chat with ${otherMember.displayName}`,
    onPress: handlePress,
  } as const;
  if (variant === 'icon') {
    return <IconButton {...buttonProps} variant="muted" isDisabled={isLoading} />;
  }
  return (
    <LabelButton
      {...buttonProps}
      label="Chat"
      variant="tint"
      size="compact"
      grow={grow}
      isLoading={isLoading}
    />
  );
}
